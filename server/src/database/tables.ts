import type { OpKind } from '@cemetery/core/ops/op';
import type { Entity, Role, Tier } from '@cemetery/core/records/types';
import type { RefusalCode } from '@cemetery/core/rules/refusal';
import type { Kysely } from 'kysely';

/** SQLite can't bind booleans. */
type Flag = 0 | 1;

/**
 * Names are snake_case in the database, and times are ISO text. The tables of records are read and
 * written through records/recordTables.ts.
 */
export interface Tables {
  server: { id: string; epoch: string };
  users: {
    id: string;
    name: string;
    /** Null once the account is deleted. */
    email: string | null;
    passwordHash: string;
    createdAt: string;
  };
  sessionTokens: {
    tokenHash: string;
    refreshHash: string;
    sessionId: string;
    userId: string;
    issuedAt: string;
    used: Flag;
  };
  passwordResets: { tokenHash: string; userId: string; expiresAt: string };
  cemeteries: { id: string; counter: number; createdAt: string };
  cemeteryDetails: { cemeteryId: string; name: string; town: string; tier: Tier };
  members: {
    cemeteryId: string;
    userId: string;
    role: Role;
    confirmed: Flag;
    lastSyncedAt: string | null;
  };
  formerMembers: { cemeteryId: string; userId: string };
  invitations: {
    id: string;
    cemeteryId: string;
    tokenHash: string;
    email: string;
    role: Role;
    invitedBy: string;
    expiresAt: string;
  };
  ops: {
    cemeteryId: string;
    id: string;
    saveId: string;
    revision: number;
    position: number;
    userId: string;
    userName: string;
    kind: OpKind;
    title: string;
    at: string;
    receivedAt: string;
    /** Characters of JSON that the op wrote or, if it was rejected, that are kept of it. */
    size: number;
    refusalCode: RefusalCode | null;
    refusalMessage: string | null;
  };
  rejectedOps: { cemeteryId: string; opId: string; saveId: string; body: string; seenTo: Flag };
  changes: {
    cemeteryId: string;
    revision: number;
    position: number;
    opId: string;
    userId: string;
    at: string;
    entity: Entity;
    entityId: string;
    field: string | null;
    oldValue: string;
    newValue: string;
  };
  heldPhotos: { cemeteryId: string; storageKey: string };
}

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
