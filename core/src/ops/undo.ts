import type { Change, Proposal } from './op';

/** The save that takes another back. A record that it made becomes a tombstone. */
export function undoOf({ title, changes }: Proposal): Proposal {
  const deletedAt = new Date().toISOString();
  const invert = ({ entity, id, old, new: values }: Change): Change =>
    (old
      ? { entity, id, old: values, new: old }
      : { entity, id, old: { deletedAt: null, ...values }, new: { deletedAt } }) as Change;
  return { kind: 'undo', title: `Undo: ${title}`, changes: changes.map(invert) };
}
