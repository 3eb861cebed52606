/**
 * Decides whether a save may apply, and what it would write. The phone asks before it queues a
 * save, and the server asks again against what other phones have sent meanwhile.
 */
import { makeRecord, REQUIRED_FIELDS } from '../records/blank';
import type { Ledger } from '../records/ledger';
import { addRecord } from '../records/recordSet';
import type { RecordSet, Role } from '../records/types';
import { refuse, type Refusal } from '../rules/refusal';
import { checkAbilities, checkStandardLimits } from './checkAccess';
import { checkRules } from './checkRules';
import { changedFields } from './draft';
import type { Change, OpKind, Proposal } from './op';
import { noticeDoubleSales, unplaceStrandedBurials, type NoticeFields } from './races';
import type { Step } from './step';

export type Verdict =
  | { refusal: Refusal }
  | {
      refusal: null;
      steps: Step[];
      /** Every record the save touches, as it would then stand. */
      writes: RecordSet;
      notices: NoticeFields[];
    };

function stepFor(ledger: Ledger, change: Change): Step {
  const { entity, id } = change;
  const before = entity === 'cell' ? ledger.cell(id) : ledger.stored(entity, id);
  const after = before ? { ...before, ...change.new } : makeRecord(entity, id, change.new);
  return { entity, change, before, after } as Step;
}

function checkStep(ledger: Ledger, { entity, change, before }: Step, kind: OpKind): Refusal | null {
  if (entity === 'cemetery' && change.id !== ledger.cemeteryId) {
    return refuse('id: That is another cemetery’s id.', 'invalid');
  }
  if (before) {
    const stale =
      kind === 'undo' && Object.keys(changedFields(before, change.old ?? {})).length > 0;
    return stale
      ? refuse('Those records have been changed since, so this can no longer be undone.')
      : null;
  }
  if (change.old) return refuse('It changes a record that was never saved.');
  const absent = REQUIRED_FIELDS[entity].find((field) => !(field in change.new));
  return absent ? refuse(`${absent}: A new ${entity} needs this field.`, 'invalid') : null;
}

/** Runs `read` with the steps applied, then puts the ledger back. */
function withSteps<T>(ledger: Ledger, steps: readonly Step[], read: () => T): T {
  const stored = steps.map(({ entity, after }) => ledger.stored(entity, after.id));
  try {
    for (const { entity, after } of steps) ledger.put(entity, after.id, after);
    return read();
  } finally {
    steps.forEach(({ entity, after }, index) => ledger.put(entity, after.id, stored[index]));
  }
}

/** Leaves the ledger as it found it. */
export function judge(ledger: Ledger, proposal: Proposal, role: Role): Verdict {
  const { kind, changes } = proposal;
  if (new Set(changes.map(({ entity, id }) => entity + id)).size < changes.length) {
    return { refusal: refuse('changes: A record is named twice.', 'invalid') };
  }
  const steps = changes.map((change) => stepFor(ledger, change));
  let early = checkAbilities(ledger, proposal, role);
  for (const step of steps) early ??= checkStep(ledger, step, kind);
  if (early) return { refusal: early };

  return withSteps<Verdict>(ledger, steps, () => {
    const refusal = checkStandardLimits(ledger, steps) ?? checkRules(ledger, steps, kind);
    if (refusal) return { refusal };
    const notices = [...unplaceStrandedBurials(ledger, steps), ...noticeDoubleSales(ledger, steps)];
    const writes: RecordSet = {};
    for (const { entity, after } of steps) addRecord(writes, entity, after);
    return { refusal: null, steps, writes, notices };
  });
}
