import { newId } from '@cemetery/core/ids';
import { changedFields } from '@cemetery/core/ops/draft';
import type { Verdict } from '@cemetery/core/ops/judge';
import type { Step } from '@cemetery/core/ops/step';
import { BLANK, makeRecord } from '@cemetery/core/records/blank';
import type { Ledger } from '@cemetery/core/records/ledger';
import { addRecord, forEachRecord } from '@cemetery/core/records/recordSet';
import type { RecordSet } from '@cemetery/core/records/types';
import type { Refusal } from '@cemetery/core/rules/refusal';
import type { Caller } from '../accounts/sessions';
import { insertRows } from '../database/bulk';
import type { Db, Tables } from '../database/tables';
import { holdLoadedPhotos } from '../photos/holdings';
import { writeRecords } from '../records/recordTables';
import type { ReceivedOp } from './receivedOp';

/** A new record is one entry; an edit is one for each field, from the value that the server held. */
function differences({ entity, before, after }: Step): [string | null, unknown, unknown][] {
  const { id, ...fields } = after;
  const changed = changedFields(before ?? BLANK[entity], fields);
  if (!before) return [[null, null, changed]];
  return Object.entries(changed).map(([field, value]) => [
    field,
    (before as Record<string, unknown>)[field],
    value,
  ]);
}

/** Gathers all that one push writes, to store it in bulk. The ledger follows at once. */
export class Journal {
  private readonly receivedAt = new Date().toISOString();
  private readonly records: RecordSet = {};
  private readonly ops: Tables['ops'][] = [];
  private readonly changes: Tables['changes'][] = [];
  private readonly rejected: Tables['rejectedOps'][] = [];
  private readonly retried: string[] = [];
  private readonly loadedKeys: string[] = [];

  constructor(
    private readonly ledger: Ledger,
    private readonly revision: number,
    private readonly caller: Caller,
  ) {}

  accept(op: ReceivedOp, { steps, writes, notices }: Verdict & { refusal: null }): void {
    for (const fields of notices)
      addRecord(writes, 'notice', makeRecord('notice', newId(), fields));
    this.ledger.putAll(writes);
    forEachRecord(writes, (entity, record) => addRecord(this.records, entity, record));
    for (const step of steps) {
      if (step.entity === 'photo' && step.change.new.storageKey)
        this.loadedKeys.push(step.change.new.storageKey);
      for (const [field, oldValue, newValue] of differences(step)) {
        this.changes.push({
          cemeteryId: this.ledger.cemeteryId,
          revision: this.revision,
          position: this.changes.length,
          opId: op.id,
          userId: this.caller.userId,
          at: op.at,
          entity: step.entity,
          entityId: step.after.id,
          field,
          oldValue: JSON.stringify(oldValue),
          newValue: JSON.stringify(newValue),
        });
      }
    }
    this.note(op, JSON.stringify(writes).length, null);
  }

  reject(op: ReceivedOp, refusal: Refusal): void {
    const body = JSON.stringify(op.sent);
    const { cemeteryId } = this.ledger;
    this.rejected.push({ cemeteryId, opId: op.id, saveId: op.saveId, body, seenTo: 0 });
    this.note(op, body.length, refusal);
  }

  private note(op: ReceivedOp, size: number, refusal: Refusal | null): void {
    const { id, saveId, kind, title, at, retryOf } = op;
    // A retry that fails takes the place of the save that it tried again.
    if (retryOf) this.retried.push(retryOf);
    this.ops.push({
      cemeteryId: this.ledger.cemeteryId,
      id,
      saveId,
      revision: this.revision,
      position: this.ops.length,
      userId: this.caller.userId,
      userName: this.caller.userName,
      kind,
      title,
      at,
      receivedAt: this.receivedAt,
      size,
      refusalCode: refusal?.code ?? null,
      refusalMessage: refusal?.message ?? null,
    });
  }

  /** Gives the rejected saves that were tried again. */
  async store(trx: Db): Promise<string[]> {
    const { cemeteryId } = this.ledger;
    await writeRecords(trx, cemeteryId, this.revision, this.records);
    await insertRows(trx, 'ops', this.ops);
    await insertRows(trx, 'changes', this.changes);
    await insertRows(trx, 'rejectedOps', this.rejected);
    await holdLoadedPhotos(trx, this.caller.userId, cemeteryId, this.loadedKeys);
    return this.retried;
  }
}
