import type { Tier } from '@cemetery/core/records/types';
import { TIER_NAMES } from '@cemetery/core/rules/access';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLedger, useRole } from '@/hooks/useLedger';
import { PLAN_NAMES, usePlanAction } from '@/hooks/usePlans';
import type { PlanId } from '@/services/billing';

const SUMMARIES: Record<Tier, string> = {
  standard: 'One section of up to 200 plots, with burials, photos, search and the register PDF.',
  solo: 'Any number of sections and plots, spreadsheet import and export, and deed PDFs.',
  pro: 'All of Solo, with a public search page, three volunteer seats and the history of edits.',
};

function PlanCard({
  tier,
  current,
  children,
}: {
  tier: Tier;
  current: Tier;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {TIER_NAMES[tier]}
        </Text>
        {tier === current && <Badge text={`Current plan: ${TIER_NAMES[tier]}`} look="olive" />}
      </View>
      <Text>{SUMMARIES[tier]}</Text>
      {children}
    </Card>
  );
}

export function PlansScreen({ reason }: { reason?: string }): ReactElement {
  const { tier, lifetimeSolo } = useLedger().cemetery;
  const keeper = useRole() === 'keeper';
  const { mutate: act, isSuccess } = usePlanAction();
  const buy = (plan: PlanId): ReactNode =>
    keeper && <Button label={`Buy ${PLAN_NAMES[plan]}`} onPress={() => act({ buy: plan })} />;
  const stepDown = (to: Tier): ReactNode =>
    keeper && (
      <Button
        label={`Step down to ${TIER_NAMES[to]}`}
        kind="secondary"
        onPress={() => act({ stepDown: to })}
      />
    );
  return (
    <Screen title="Plans">
      {reason && !isSuccess ? <Callout>{reason}</Callout> : null}
      <Text>
        No payment is taken.{' '}
        {keeper
          ? 'Your records stay readable on every plan.'
          : 'Only the keeper can change the plan.'}
      </Text>
      <PlanCard tier="standard" current={tier}>
        {tier !== 'standard' && !lifetimeSolo && stepDown('standard')}
      </PlanCard>
      <PlanCard tier="solo" current={tier}>
        {lifetimeSolo && <Text tone="quiet">Bought for life.</Text>}
        {tier === 'standard' && buy('solo_yearly')}
        {!lifetimeSolo && buy('solo_lifetime')}
        {tier === 'pro' && stepDown('solo')}
      </PlanCard>
      <PlanCard tier="pro" current={tier}>
        {tier !== 'pro' && buy('pro')}
      </PlanCard>
      {keeper && <Button label="Restore purchases" kind="plain" onPress={() => act('restore')} />}
    </Screen>
  );
}
