import { TIERS } from '@cemetery/core/records/schemas';
import type { FieldsOf, Tier } from '@cemetery/core/records/types';
import { TIER_NAMES } from '@cemetery/core/rules/access';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm, messageOf, tell } from '@/lib/dialogs';
import { showToast } from '@/lib/toasts';
import { localBilling, tierOfPlans, type PlanId } from '@/services/billing';
import { deviceMemos } from '@/services/database';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

export type PlanAction = { buy: PlanId } | { stepDown: Tier } | 'restore';

export const PLAN_NAMES: Record<PlanId, string> = {
  solo_yearly: 'Solo, yearly',
  solo_lifetime: 'Solo, lifetime',
  pro: 'Pro',
};

function approve(planId: PlanId): Promise<boolean> {
  return confirm({
    title: `Choose ${PLAN_NAMES[planId]}?`,
    message: 'No payment is taken.',
    action: 'Confirm',
  });
}

function higher(a: Tier, b: Tier): Tier {
  return TIERS.indexOf(a) > TIERS.indexOf(b) ? a : b;
}

/** Only these actions change a cemetery's tier; what Billing holds on a new phone never does. */
export function usePlanAction(): UseMutationResult<void, Error, PlanAction> {
  const { replica } = useCemetery();
  const save = useSave();
  const billing = localBilling(deviceMemos, replica.copy.account, approve);

  /** A purchase or a restore only ever adds to what the cemetery has. */
  function grant(tier: Tier, plans: PlanId[]): Partial<FieldsOf<'cemetery'>> {
    const lifetime = plans.includes('solo_lifetime') && { lifetimeSolo: true };
    return { tier: higher(replica.ledger.cemetery.tier, tier), ...lifetime };
  }

  async function decide(action: PlanAction): Promise<Partial<FieldsOf<'cemetery'>> | null> {
    if (action === 'restore') {
      const plans = await billing.restore();
      if (plans.length > 0) return grant(await billing.getTier(), plans);
      await tell(
        'Nothing to restore',
        'No plan was bought on this device. The cemetery keeps its plan.',
      );
      return null;
    }
    if ('buy' in action) {
      const plans = [action.buy];
      return (await billing.purchase(action.buy)) ? grant(tierOfPlans(plans), plans) : null;
    }
    const { tier, lifetimeSolo } = replica.ledger.cemetery;
    const next = higher(action.stepDown, lifetimeSolo ? 'solo' : 'standard');
    const losses = [
      tier === 'pro' && 'Volunteers will only be able to read, and the public page will go off.',
      next === 'standard' &&
        'With more than one section or 200 plots, you can edit records but not add any.',
    ];
    const message = ['Every record stays readable.', ...losses].filter(Boolean).join(' ');
    if (
      !(await confirm({
        title: `Step down to ${TIER_NAMES[next]}?`,
        message,
        action: 'Step down',
        danger: true,
      }))
    )
      return null;
    await billing.cancel(next === 'solo' ? ['pro'] : ['pro', 'solo_yearly']);
    return { tier: next };
  }

  return useMutation({
    mutationFn: async (action: PlanAction) => {
      const set = await decide(action);
      if (!set?.tier) return;
      const plan = TIER_NAMES[set.tier];
      const edits = [{ entity: 'cemetery' as const, id: replica.copy.cemeteryId, set }];
      if (await save({ title: `Change the plan to ${plan}`, edits }))
        showToast({ message: `You are on the ${plan} plan` });
    },
    onError: (error) => void tell('The plan was not changed', messageOf(error)),
  });
}
