import type { HistoryEntry } from '../api/history';
import type { Change } from '../ops/op';

export interface PastSave extends Pick<
  HistoryEntry,
  'id' | 'saveId' | 'title' | 'userName' | 'at' | 'receivedAt'
> {
  changes: Change[];
}

/** Gathers History's entries, one for each field, back into the saves that people made. */
export function savesOf(entries: readonly HistoryEntry[]): PastSave[] {
  const saves: PastSave[] = [];
  for (const { entity, recordId: id, field, old, new: value, ...heading } of entries) {
    let save = saves.at(-1);
    if (save?.saveId !== heading.saveId) saves.push((save = { ...heading, changes: [] }));
    const change = (
      field === null
        ? { entity, id, old: null, new: value }
        : { entity, id, old: { [field]: old }, new: { [field]: value } }
    ) as Change;
    const last = save.changes.at(-1);
    if (last?.id === id && last.entity === entity && last.old && change.old) {
      Object.assign(last.old, change.old);
      Object.assign(last.new, change.new);
    } else save.changes.push(change);
  }
  return saves;
}
