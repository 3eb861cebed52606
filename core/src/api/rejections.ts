import { z } from 'zod';
import { OP_KINDS, type Change } from '../ops/op';
import { idField } from '../records/fields';
import { REFUSAL_STATUS, type RefusalCode } from '../rules/refusal';
import { doneSchema, endpoint, inCemetery } from './endpoint';

/** A `RejectedSave` with its author, so `replica.retry` takes it, which also takes it off this list. */
const memberRejectionSchema = z.object({
  saveId: z.string(),
  userId: z.string(),
  userName: z.string(),
  at: z.string(),
  kind: z.enum(OP_KINDS),
  title: z.string(),
  refusal: z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: z.string(),
  }),
  /** Empty if the save was malformed, and so can't be tried again. */
  changes: z.array(z.custom<Change>()),
});
export type MemberRejection = z.infer<typeof memberRejectionSchema>;

export const listRejections = endpoint({
  method: 'GET',
  path: '/rejections',
  summary:
    'Every member’s rejected saves that nobody has retried or dismissed, the keeper’s own included, oldest first (keeper, any plan).',
  request: inCemetery,
  reply: z.object({
    saves: z.array(memberRejectionSchema),
    /** Later saves wait until some of these have been seen to. */
    more: z.boolean(),
  }),
});

export const dismissRejection = endpoint({
  method: 'POST',
  path: '/rejections/dismiss',
  summary: 'Take a rejected save off the keeper’s list (the keeper, or the save’s author).',
  request: inCemetery.extend({ saveId: idField }),
  reply: doneSchema,
});
