import type { Entity, RecordOf } from '../records/types';
import type { ChangeOf } from './op';

/** A change beside the record as it was and as it would be. */
export interface StepOf<E extends Entity> {
  entity: E;
  change: ChangeOf<E>;
  /** Undefined for a new record; blank for a cell that nobody had touched. */
  before: RecordOf<E> | undefined;
  after: RecordOf<E>;
}

export type Step = { [E in Entity]: StepOf<E> }[Entity];

export function stepsOf<E extends Entity>(steps: readonly Step[], entity: E): StepOf<E>[] {
  return steps.filter((step) => step.entity === entity) as StepOf<E>[];
}
