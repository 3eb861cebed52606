import { LIMITS } from '@cemetery/core/limits';
import { describeIssue, OP_KINDS, opSchema, TITLE_LENGTH, type Op } from '@cemetery/core/ops/op';
import { idField, textField, timeField } from '@cemetery/core/records/fields';
import { ENTITIES } from '@cemetery/core/records/schemas';
import type { RecordKey } from '@cemetery/core/records/types';
import { refuse, type Refusal } from '@cemetery/core/rules/refusal';
import { z } from 'zod';

/** An op as it arrived. Of a malformed one, enough is read to keep it and to correct its phone. */
export type ReceivedOp = Omit<Op, 'changes'> & { touches: RecordKey[]; sent: unknown } & (
    { op: Op; fault?: undefined } | { op?: undefined; fault: Refusal }
  );

const keySchema = z.object({ entity: z.enum(ENTITIES), id: idField });
const salvageSchema = z.object({
  saveId: idField.optional().catch(undefined),
  at: timeField.catch(() => new Date().toISOString()),
  kind: z.enum(OP_KINDS).catch('edit'),
  title: textField(TITLE_LENGTH).catch(''),
  changes: z.array(z.unknown()).catch([]),
});

export function receiveOp(sent: { id: string }): ReceivedOp {
  const { data: op, error } = opSchema.safeParse(sent);
  if (op) return { ...op, op, sent, touches: op.changes };
  const { changes, saveId = sent.id, ...heading } = salvageSchema.parse(sent);
  return {
    ...heading,
    id: sent.id,
    saveId,
    sent,
    touches: changes
      .slice(0, LIMITS.changesPerOp)
      .flatMap((change) => keySchema.safeParse(change).data ?? []),
    // An unknown key is quoted in the message, and PostgreSQL can't store NUL.
    fault: refuse(describeIssue(error).replaceAll('\0', '').slice(0, TITLE_LENGTH), 'invalid'),
  };
}
