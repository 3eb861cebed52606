import type { Ledger } from '../records/ledger';
import type { Role } from '../records/types';
import { accessRefusal, standardLimitRefusal, usageOf, type Ability } from '../rules/access';
import { refuse, type Refusal } from '../rules/refusal';
import type { Change, Proposal } from './op';
import type { Step } from './step';

function abilityFor(change: Change): Ability {
  switch (change.entity) {
    case 'cemetery':
      return 'settings';
    case 'section':
      return 'sections';
    case 'owner':
    case 'transfer':
      return 'deeds';
    case 'cell':
      return 'ownerId' in change.new ? 'deeds' : 'edit';
    default:
      return 'edit';
  }
}

function isServersToWrite(change: Change): boolean {
  if (change.entity === 'photo') return 'storageKey' in change.new;
  return (
    change.entity === 'notice' && Object.keys(change.new).some((field) => field !== 'deletedAt')
  );
}

export function checkAbilities(
  ledger: Ledger,
  { kind, changes }: Proposal,
  role: Role,
): Refusal | null {
  const abilities = new Set(changes.map(abilityFor));
  if (kind === 'import' || kind === 'load') abilities.add('import');
  for (const ability of abilities) {
    const refusal = accessRefusal(ability, role, ledger.cemetery.tier);
    if (refusal) return refusal;
  }
  return kind !== 'load' && changes.some(isServersToWrite)
    ? refuse('Only the server writes notices and photo keys.', 'invalid')
    : null;
}

/** Restoring is no addition: it works on every tier. */
function isAddition(step: Step): boolean {
  switch (step.entity) {
    case 'section':
      return (
        !step.before || step.after.rows > step.before.rows || step.after.cols > step.before.cols
      );
    case 'cell':
      return step.before?.kind !== 'plot' && step.after.kind === 'plot';
    case 'burial':
    case 'owner':
      return !step.before;
    default:
      return false;
  }
}

/** Call with the steps applied. */
export function checkStandardLimits(ledger: Ledger, steps: readonly Step[]): Refusal | null {
  if (ledger.cemetery.tier !== 'standard' || !steps.some(isAddition)) return null;
  return standardLimitRefusal(usageOf(ledger));
}
