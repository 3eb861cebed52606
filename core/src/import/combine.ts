import type { Change, Proposal } from '../ops/op';

/** An import and the saves made from its summary as one save, so that they are undone whole. */
export function combine(saves: readonly Proposal[]): Proposal {
  const changes = new Map<string, Change>();
  for (const change of saves.flatMap((save) => save.changes)) {
    const key = change.entity + change.id;
    const earlier = changes.get(key) ?? change;
    const old = earlier.old && { ...change.old, ...earlier.old };
    changes.set(key, { ...change, old, new: { ...earlier.new, ...change.new } } as Change);
  }
  return { kind: 'import', title: saves[0]?.title ?? '', changes: [...changes.values()] };
}
