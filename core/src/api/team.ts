import { z } from 'zod';
import { idField } from '../records/fields';
import { cemeteryListSchema, emailField } from '../sync/protocol';
import { doneSchema, endpoint, inCemetery, tokenField } from './endpoint';

const summarySchema = cemeteryListSchema.shape.cemeteries.element;
/** An invitation to be the keeper is a handover. */
const roleField = summarySchema.shape.role;

const volunteerSchema = z.object({
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  /** False after a restore from backup, until the keeper confirms them. They can't sync meanwhile. */
  confirmed: z.boolean(),
  lastSyncedAt: z.string().nullable(),
});
export type Volunteer = z.infer<typeof volunteerSchema>;

const invitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleField,
  expiresAt: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const teamSchema = z.object({
  /** Volunteers and open invitations to volunteer. */
  seatsUsed: z.int(),
  seats: z.int(),
  volunteers: z.array(volunteerSchema),
  /** The open ones, a handover included. */
  invitations: z.array(invitationSchema),
});
export type Team = z.infer<typeof teamSchema>;

const sentInvitationSchema = invitationSchema.extend({
  /** The server keeps only its hash, so this is the one chance to share the link. */
  token: z.string(),
  /** "/join/TOKEN", to follow the server's address where `link` is null. */
  path: z.string(),
  /** The whole link, where the server knows its public address. */
  link: z.string().nullable(),
  mail: z.enum(['sent', 'failed', 'off']),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const getTeam = endpoint({
  method: 'GET',
  path: '/team',
  summary: 'Seats, volunteers and open invitations (keeper, any plan).',
  request: inCemetery,
  reply: teamSchema,
});

export const inviteVolunteer = endpoint({
  method: 'POST',
  path: '/team/invite',
  summary:
    'Invite a volunteer (keeper, Pro), in place of any open invitation to that address. 409 `seat-limit` or `already-member`.',
  request: inCemetery.extend({ email: emailField }),
  reply: sentInvitationSchema,
});

export const offerHandover = endpoint({
  method: 'POST',
  path: '/team/handover',
  summary:
    'Offer the cemetery to a successor (keeper, any plan), in place of any open offer. Once it is accepted, the former keeper stays as a volunteer.',
  request: inCemetery.extend({ email: emailField }),
  reply: sentInvitationSchema,
});

export const cancelInvitation = endpoint({
  method: 'POST',
  path: '/team/cancel',
  summary: 'Withdraw an invitation or a handover (keeper, any plan).',
  request: inCemetery.extend({ invitationId: idField }),
  reply: doneSchema,
});

export const revokeVolunteer = endpoint({
  method: 'POST',
  path: '/team/revoke',
  summary: 'End a volunteer’s access (keeper, any plan). Their next sync wipes their copy.',
  request: inCemetery.extend({ userId: idField }),
  reply: doneSchema,
});

export const confirmVolunteer = endpoint({
  method: 'POST',
  path: '/team/confirm',
  summary: 'Let a volunteer in again after a restore from backup (keeper, any plan).',
  request: inCemetery.extend({ userId: idField }),
  reply: doneSchema,
});

export const previewInvitation = endpoint({
  method: 'POST',
  path: '/invitations/preview',
  summary: 'What a link offers. Needs no sign-in. 410 `link-expired`.',
  request: z.object({ token: tokenField }),
  reply: z.object({
    cemeteryName: z.string(),
    invitedBy: z.string(),
    email: z.string(),
    role: roleField,
  }),
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/invitations/accept',
  summary: 'Use a link as the signed-in account. 410 `link-expired`; 409 `already-member`.',
  request: z.object({ token: tokenField }),
  reply: summarySchema,
});
