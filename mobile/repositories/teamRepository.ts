import { deleteCemetery } from '@cemetery/core/api/accounts';
import { call } from '@cemetery/core/api/endpoint';
import {
  acceptInvitation,
  cancelInvitation,
  confirmVolunteer,
  getTeam,
  inviteVolunteer,
  offerHandover,
  previewInvitation,
  revokeVolunteer,
  type SentInvitation,
  type Team,
} from '@cemetery/core/api/team';
import type { Role } from '@cemetery/core/records/types';
import type { InvitationLink } from '@cemetery/core/text/invitationLink';
import type { z } from 'zod';
import { anonymousApi, api, apiFor } from '@/lib/api';
import { currentSession } from '@/lib/session';
import { CemeteryRepository, type OpenCemetery } from './cemeteryRepository';
import { SyncRepository } from './syncRepository';

export type InvitationPreview = z.infer<typeof previewInvitation.reply>;
export type SharedInvitation = SentInvitation & { link: string };
export type TeamChange = { withdraw: string } | { revoke: string } | { confirm: string };

/** The server may not have heard of the cemetery, its name or its plan until a sync. */
async function syncedConnection({
  replica,
}: OpenCemetery): Promise<{ client: ReturnType<typeof api>; cemeteryId: string }> {
  await SyncRepository.requireSynced();
  return { client: apiFor(replica.copy.account), cemeteryId: replica.copy.cemeteryId };
}

export const TeamRepository = {
  async read(cemetery: OpenCemetery): Promise<Team> {
    const { client, cemeteryId } = await syncedConnection(cemetery);
    return call(client, getTeam, { cemeteryId });
  },

  async invite(cemetery: OpenCemetery, role: Role, email: string): Promise<SharedInvitation> {
    const { client, cemeteryId } = await syncedConnection(cemetery);
    const serverAddress = currentSession.get()?.serverAddress ?? '';
    const route = role === 'keeper' ? offerHandover : inviteVolunteer;
    const sent = await call(client, route, { cemeteryId, email });
    return { ...sent, link: sent.link ?? serverAddress + sent.path };
  },

  change({ replica }: OpenCemetery, change: TeamChange): Promise<unknown> {
    const { account, cemeteryId } = replica.copy;
    const client = apiFor(account);
    if ('withdraw' in change)
      return call(client, cancelInvitation, { cemeteryId, invitationId: change.withdraw });
    return 'revoke' in change
      ? call(client, revokeVolunteer, { cemeteryId, userId: change.revoke })
      : call(client, confirmVolunteer, { cemeteryId, userId: change.confirm });
  },

  preview({ serverAddress, token }: InvitationLink): Promise<InvitationPreview> {
    return call(anonymousApi(serverAddress), previewInvitation, { token });
  },

  async join(token: string): Promise<void> {
    await CemeteryRepository.showJoined(await call(api(), acceptInvitation, { token }));
  },

  /** Ends the cemetery for every member. */
  async deleteCemetery(cemetery: OpenCemetery, name: string): Promise<void> {
    const { client, cemeteryId } = await syncedConnection(cemetery);
    await call(client, deleteCemetery, { cemeteryId, name });
    await CemeteryRepository.wipe(cemetery.replica.copy.id);
  },
};
