import type { Draft, Edit } from '@cemetery/core/ops/draft';
import type { Role } from '@cemetery/core/records/types';
import { ensureCopy } from '@cemetery/core/store/copies';
import type { Database } from '@cemetery/core/store/database';
import { SqlReplicaStore } from '@cemetery/core/store/sqlReplicaStore';
import { ApiClient } from '@cemetery/core/sync/apiClient';
import { SyncEngine } from '@cemetery/core/sync/engine';
import { Replica } from '@cemetery/core/sync/replica';
import { httpTransport } from '@cemetery/core/sync/transport';
import type { CreateAxiosDefaults } from 'axios';
import { openPhoneDatabase } from '../../../core/test/support/sqlite';
import type { Client } from './client';

/** The app's real store, replica and engine. Pass an earlier phone's database to restart it. */
export async function openPhone(
  client: Client,
  cemeteryId: string,
  options: { role?: Role; database?: Database; http?: CreateAxiosDefaults } = {},
) {
  const database = options.database ?? (await openPhoneDatabase()).database;
  const summary = { id: cemeteryId, name: '', town: '', role: options.role ?? 'keeper' };
  const copy = await ensureCopy(database, client.user.id, summary);
  const replica = await Replica.open(new SqlReplicaStore(database, copy.id), copy);
  const api = new ApiClient(
    { baseURL: client.url, proxy: false, ...options.http },
    {
      read: () => client.session!,
      write: async (tokens) => void (client.session = { ...client.session!, ...tokens }),
    },
  );
  const engine = new SyncEngine(replica, httpTransport(api));
  return {
    database,
    replica,
    api,
    sync: () => engine.sync(),
    save: (draft: Draft | Edit[]) =>
      replica.save(Array.isArray(draft) ? { title: 'Test', edits: draft } : draft),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
