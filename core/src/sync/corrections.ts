import type { Op } from '../ops/op';
import { makeRecord } from '../records/blank';
import { addRecord, forEachRecord } from '../records/recordSet';
import type { Entity, RecordKey, RecordOf, RecordSet } from '../records/types';
import type { PushReply } from './protocol';

/**
 * What a phone should hold after a rejection: the server's copy of the records, with the ops that
 * are still waiting laid over it, so that a sale not yet sent never turns green.
 */
export function correctedRecords(
  { corrections, missing }: PushReply,
  stillWaiting: readonly Op[],
): { records: RecordSet; remove: RecordKey[] } {
  const slots = new Map<string, RecordKey & { record?: RecordOf<Entity> }>();
  for (const key of missing) slots.set(key.entity + key.id, { ...key });
  forEachRecord(corrections, (entity, record) =>
    slots.set(entity + record.id, { entity, id: record.id, record }),
  );

  for (const { entity, id, old, new: values } of stillWaiting.flatMap((op) => op.changes)) {
    const slot = slots.get(entity + id);
    if (!slot) continue;
    const base = slot.record ?? (entity === 'cell' || !old ? makeRecord(entity, id) : undefined);
    if (base) slot.record = { ...base, ...values } as RecordOf<Entity>;
  }

  const records: RecordSet = {};
  const remove: RecordKey[] = [];
  for (const { entity, id, record } of slots.values()) {
    if (record) addRecord(records, entity, record);
    else if (entity !== 'cemetery') remove.push({ entity, id });
  }
  return { records, remove };
}
