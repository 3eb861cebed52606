import { judge, type Verdict } from '@cemetery/core/ops/judge';
import type { Ledger } from '@cemetery/core/records/ledger';
import { addRecord } from '@cemetery/core/records/recordSet';
import type { RecordKey, Role } from '@cemetery/core/records/types';
import { REFUSAL_STATUS, refuse, type Refusal } from '@cemetery/core/rules/refusal';
import type { PushReply, pushRequestSchema } from '@cemetery/core/sync/protocol';
import type { z } from 'zod';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../database/tables';
import { readServer, type Cemeteries } from '../records/cemeteries';
import { admitMember, notAMember, refuseFormerMember, requireMember } from '../team/membership';
import { requireEpoch } from './cursor';
import { Journal } from './journal';
import { receiveOp, type ReceivedOp } from './receivedOp';
import { markSeenTo, rejectedSaveIds } from './rejections';

/** Each op's refusal, or null where it applied. */
type Outcomes = Map<string, Refusal | null>;

function namesCemetery({ touches }: ReceivedOp): boolean {
  return touches.some(({ entity }) => entity === 'cemetery');
}

function isFounded(ledger: Ledger): boolean {
  return ledger.count('cemetery') > 0;
}

async function storedOutcomes(trx: Db, cemeteryId: string, ids: string[]): Promise<Outcomes> {
  const rows = await trx
    .selectFrom('ops')
    .select(['id', 'refusalCode', 'refusalMessage'])
    .where('cemeteryId', '=', cemeteryId)
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      row.refusalCode && refuse(row.refusalMessage ?? '', row.refusalCode),
    ]),
  );
}

function verdictOn(ledger: Ledger, received: ReceivedOp, role: Role, doomed: Set<string>): Verdict {
  if (received.fault) return { refusal: received.fault };
  if (doomed.has(received.saveId))
    return { refusal: refuse('An earlier part of this save was turned down.') };
  if (!isFounded(ledger) && !namesCemetery(received))
    return { refusal: refuse('Its cemetery was never saved.') };
  return judge(ledger, received.op, role);
}

function replyTo(ops: ReceivedOp[], outcomes: Outcomes, ledger: Ledger, epoch: string): PushReply {
  const reply: PushReply = { epoch, results: [], corrections: {}, missing: [] };
  const touched = new Map<string, RecordKey>();
  for (const { id, touches } of ops) {
    const refusal = outcomes.get(id);
    reply.results.push({ id, status: refusal ? REFUSAL_STATUS[refusal.code] : 200, ...refusal });
    if (refusal) for (const key of touches) touched.set(key.entity + key.id, key);
  }
  for (const { entity, id } of touched.values()) {
    const record = ledger.stored(entity, id);
    if (record) addRecord(reply.corrections, entity, record);
    else reply.missing.push({ entity, id });
  }
  return reply;
}

/** Applies ops in order. Each one's result is stored with its effects, so a repeat does nothing twice. */
export function push(
  cemeteries: Cemeteries,
  caller: Caller,
  request: z.infer<typeof pushRequestSchema>,
): Promise<PushReply> {
  const { cemeteryId } = request;
  const { userId } = caller;
  const ops = request.ops.map(receiveOp);
  const founding = ops.some((received) => {
    const changes = received.op?.changes;
    return (
      changes?.some(({ entity, old }) => entity === 'cemetery' && !old) ?? namesCemetery(received)
    );
  });

  return cemeteries.lock(
    cemeteryId,
    async (trx, locked) => {
      const { epoch } = await readServer(trx);
      requireEpoch(request.epoch, epoch);
      if (locked?.revision === 1) {
        await refuseFormerMember(trx, userId, cemeteryId);
        await admitMember(trx, userId, cemeteryId, 'keeper');
      }
      const member = await requireMember(trx, userId, cemeteryId);
      if (!locked) throw notAMember();
      if (ops.length === 0) return { epoch, results: [], corrections: {}, missing: [] };

      const ledger = await locked.ledger();
      const outcomes = await storedOutcomes(
        trx,
        cemeteryId,
        ops.map(({ id }) => id),
      );
      const doomed = await rejectedSaveIds(
        trx,
        cemeteryId,
        ops.map(({ saveId }) => saveId),
      );
      const journal = new Journal(ledger, locked.revision, caller);
      for (const received of ops) {
        if (outcomes.has(received.id)) continue;
        const verdict = verdictOn(ledger, received, member.role, doomed);
        outcomes.set(received.id, verdict.refusal);
        if (verdict.refusal) {
          doomed.add(received.saveId);
          journal.reject(received, verdict.refusal);
        } else journal.accept(received, verdict);
      }

      if (isFounded(ledger)) await markSeenTo(trx, member, await journal.store(trx));
      else await trx.deleteFrom('cemeteries').where('id', '=', cemeteryId).execute();
      return replyTo(ops, outcomes, ledger, epoch);
    },
    founding,
  );
}
