import { call } from '@cemetery/core/api/endpoint';
import { getPublishing, publish, unpublish, type Publishing } from '@cemetery/core/api/publishing';
import { api } from '@/lib/api';
import { currentSession } from '@/lib/session';
import type { OpenCemetery } from './cemeteryRepository';
import { PhotoRepository } from './photoRepository';
import { SyncRepository } from './syncRepository';

async function request(endpoint: typeof publish, { replica }: OpenCemetery): Promise<Publishing> {
  const { cemeteryId } = replica.copy;
  const { address, publication } = await call(api(), endpoint, { cemeteryId });
  const server = address.startsWith('/') ? (currentSession.get()?.serverAddress ?? '') : '';
  return { address: server.replace(/\/$/, '') + address, publication };
}

export const PublishingRepository = {
  /** Syncs first, since the server may not have heard of the cemetery or its plan yet. */
  async read(cemetery: OpenCemetery): Promise<Publishing> {
    await SyncRepository.syncNow();
    return request(getPublishing, cemetery);
  },

  async publish(cemetery: OpenCemetery): Promise<Publishing> {
    const outcome = await SyncRepository.syncNow();
    if (outcome.state !== 'synced') throw new Error(`Nothing was published. ${outcome.message}`);
    await PhotoRepository.uploadWaiting(cemetery);
    return request(publish, cemetery);
  },

  unpublish(cemetery: OpenCemetery): Promise<Publishing> {
    return request(unpublish, cemetery);
  },
};
