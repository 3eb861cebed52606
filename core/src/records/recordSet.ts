import { ENTITIES } from './schemas';
import type { Entity, RecordOf, RecordSet } from './types';

export function addRecord<E extends Entity>(set: RecordSet, entity: E, record: RecordOf<E>): void {
  ((set[entity] ??= []) as RecordOf<E>[]).push(record);
}

export function forEachRecord(
  set: RecordSet,
  visit: (entity: Entity, record: RecordOf<Entity>) => void,
): void {
  for (const entity of ENTITIES) for (const record of set[entity] ?? []) visit(entity, record);
}

export function isDeleted(record: RecordOf<Entity>): boolean {
  return 'deletedAt' in record && record.deletedAt !== null;
}
