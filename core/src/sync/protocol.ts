/** What phone and server say to each other to sign in and to keep a cemetery's records in step. */
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Op } from '../ops/op';
import { idField, nameField } from '../records/fields';
import { ENTITIES } from '../records/schemas';
import type { RecordSet } from '../records/types';
import { REFUSAL_STATUS, type RefusalCode } from '../rules/refusal';

/** Every failure that the server itself sends has this body. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });

/** The failures that a phone acts on, rather than just showing. */
export const PROBLEM_CODES = {
  /** 403. The only reply on which a phone wipes its copy. */
  revoked: 'membership-revoked',
  /** 409. The server was restored from a backup. */
  epochChanged: 'epoch-changed',
} as const;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address, such as name@example.org.'));
export const newPasswordField = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const loginSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password.').max(200),
});
export const registrationSchema = z.object({
  name: nameField(),
  email: emailField,
  password: newPasswordField,
});

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInReplySchema = tokensSchema.extend({
  user: z.object({ id: z.string(), name: z.string(), email: z.string() }),
  /** Stays the same when the server changes address or is restored. */
  serverId: z.string(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

const roleSchema = z.enum(['keeper', 'volunteer']);

export const cemeteryListSchema = z.object({
  cemeteries: z.array(
    z.object({ id: z.string(), name: z.string(), town: z.string(), role: roleSchema }),
  ),
});
export type CemeterySummary = z.infer<typeof cemeteryListSchema>['cemeteries'][number];

/** The server has checked each record, so a phone only makes sure that the reply is the server's. */
const recordSetSchema = z.custom<RecordSet>((value) => typeof value === 'object' && value !== null);

/** The epoch that the phone last saw, if any. A different one gets `epochChanged`. */
const knownEpoch = z.string().max(100).optional();

/** Ops are checked one by one, so that a malformed op is rejected alone. */
export const pushRequestSchema = z.object({
  cemeteryId: idField,
  epoch: knownEpoch,
  ops: z.array(z.looseObject({ id: idField })).max(LIMITS.opsPerPush),
});
export interface PushRequest {
  cemeteryId: string;
  epoch?: string;
  ops: Op[];
}

export const pushReplySchema = z.object({
  epoch: z.string(),
  /** One for each op, in order: status 200, or 4xx with the reason. */
  results: z.array(
    z.object({
      id: z.string(),
      status: z.int(),
      code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]).optional(),
      message: z.string().optional(),
    }),
  ),
  /** The server's copy, after the whole push, of the records that the rejected ops touched. */
  corrections: recordSetSchema,
  /** Records that the rejected ops touched and the server doesn't have. */
  missing: z.array(z.object({ entity: z.enum(ENTITIES), id: z.string() })),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullRequestSchema = z.object({
  cemeteryId: idField,
  since: z.string().max(200).optional(),
  epoch: knownEpoch,
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullPageSchema = z.object({
  epoch: z.string(),
  cursor: z.string(),
  more: z.boolean(),
  role: roleSchema,
  records: recordSetSchema,
});
export type PullPage = z.infer<typeof pullPageSchema>;
