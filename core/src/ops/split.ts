import { newId } from '../ids';
import { LIMITS } from '../limits';
import { TITLE_LENGTH, type Change, type Op, type Proposal } from './op';

/** Small enough to get through on a weak signal, and under the request limit in any script. */
export const OP_CHARACTERS = 400_000;

/** Orders changes so that each part of a save is sound once the earlier parts have applied. */
function phaseOf(change: Change): number {
  switch (change.entity) {
    case 'cemetery':
      return 0;
    case 'section': {
      const { old, new: next } = change;
      const shrinks =
        (next.rows ?? Infinity) < (old?.rows ?? 0) || (next.cols ?? Infinity) < (old?.cols ?? 0);
      return old && (next.deletedAt || shrinks) ? 6 : 1;
    }
    case 'owner':
      return change.old && change.new.deletedAt ? 5 : 1;
    case 'photo':
      return 1;
    case 'burial':
      return change.old && change.new.deletedAt ? 2 : 4;
    case 'cell':
      return 3;
    default:
      return 4;
  }
}

/** Changes that must travel together: the cells of one join, or else a change alone. */
function bundle(changes: Change[]): Change[][] {
  const bundles = new Map<string | Change, Change[]>();
  for (const change of [...changes].sort((a, b) => phaseOf(a) - phaseOf(b))) {
    const key = (change.entity === 'cell' && (change.new.groupId ?? change.old?.groupId)) || change;
    const members = bundles.get(key);
    if (members) members.push(change);
    else bundles.set(key, [change]);
  }
  return [...bundles.values()];
}

export function splitIntoOps({ kind, title, changes }: Proposal, retryOf?: string): Op[] {
  const save = {
    saveId: newId(),
    retryOf,
    at: new Date().toISOString(),
    kind,
    title: title.slice(0, TITLE_LENGTH),
  };
  const ops: Op[] = [];
  let characters = 0;
  for (const members of bundle(changes)) {
    const size = JSON.stringify(members).length;
    const last = ops[ops.length - 1];
    if (
      last &&
      last.changes.length + members.length <= LIMITS.changesPerOp &&
      characters + size <= OP_CHARACTERS
    ) {
      last.changes.push(...members);
      characters += size;
    } else {
      ops.push({ id: newId(), ...save, changes: members });
      characters = size;
    }
  }
  return ops;
}
