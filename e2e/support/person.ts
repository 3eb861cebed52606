import { cellIdAt, newId, newSectionId } from '@cemetery/core/ids';
import { editsOf, type Edit } from '@cemetery/core/ops/draft';
import type { OpKind } from '@cemetery/core/ops/op';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { FieldsOf, Tier } from '@cemetery/core/records/types';
import { ensureCopy } from '@cemetery/core/store/copies';
import { SqlReplicaStore } from '@cemetery/core/store/sqlReplicaStore';
import { ApiClient } from '@cemetery/core/sync/apiClient';
import { SyncEngine } from '@cemetery/core/sync/engine';
import { signInReplySchema } from '@cemetery/core/sync/protocol';
import { Replica } from '@cemetery/core/sync/replica';
import { httpTransport } from '@cemetery/core/sync/transport';
import { openPhoneDatabase } from '../../core/test/support/sqlite';

/** A made-up user, with a client of their own outside the browser. */
export interface Person {
  serverUrl: string;
  name: string;
  email: string;
  password: string;
  api: ApiClient;
}

export async function register(serverUrl: string, name = 'Test Keeper'): Promise<Person> {
  const data = { name, email: `${newId()}@example.org`, password: 'a long test password' };
  const connection = { baseURL: serverUrl, proxy: false as const };
  let tokens: { token: string; refreshToken: string } = await new ApiClient(connection).request(
    signInReplySchema,
    { method: 'POST', url: '/auth/register', data },
  );
  const api = new ApiClient(connection, {
    read: () => tokens,
    write: async (renewed) => void (tokens = renewed),
  });
  return { serverUrl, ...data, api };
}

/** A cemetery on the server, seen from a phone that runs in Node: to set records up and read them back. */
export class RemoteCemetery {
  private constructor(
    readonly keeper: Person,
    readonly replica: Replica,
    private readonly engine: SyncEngine,
  ) {}

  static async open(person: Person, id: string): Promise<RemoteCemetery> {
    const { database } = await openPhoneDatabase();
    const copy = await ensureCopy(database, person.email, {
      id,
      name: '',
      town: '',
      role: 'keeper',
    });
    const replica = await Replica.open(new SqlReplicaStore(database, copy.id), copy);
    return new RemoteCemetery(person, replica, new SyncEngine(replica, httpTransport(person.api)));
  }

  static async create(
    keeper: Person,
    tier: Tier = 'pro',
    name = 'Maple Hill',
  ): Promise<RemoteCemetery> {
    const cemetery = await RemoteCemetery.open(keeper, newId());
    await cemetery.save([{ entity: 'cemetery', id: cemetery.id, set: { name, tier } }]);
    return cemetery;
  }

  get id(): string {
    return this.replica.copy.cemeteryId;
  }

  /** The records as the server has them now. */
  async read(): Promise<Ledger> {
    const outcome = await this.engine.sync();
    if (outcome.state !== 'synced') throw new Error(outcome.message);
    return this.replica.ledger;
  }

  async save(edits: Edit[], kind: OpKind = 'edit'): Promise<void> {
    await this.replica.save({ title: 'Set up', kind, edits });
    await this.read();
    const [rejected] = await this.replica.rejectedSaves();
    if (rejected) throw new Error(rejected.refusal.message);
  }

  /** Copies in the records of a generated cemetery. */
  load(source: Ledger): Promise<void> {
    return this.save(editsOf({ ...source.toRecordSet(), cemetery: [] }), 'load');
  }

  /** Gives the function from a row and a column to that cell's id. */
  async addSection(
    fields: Partial<FieldsOf<'section'>> = {},
  ): Promise<(row: number, col: number) => string> {
    const id = newSectionId();
    const sortOrder = this.replica.ledger.sections.length;
    await this.save([
      { entity: 'section', id, set: { name: 'North', rows: 5, cols: 10, sortOrder, ...fields } },
    ]);
    return (row, col) => cellIdAt(id, row, col);
  }

  async addBurial(set: Partial<FieldsOf<'burial'>> & { fullName: string }): Promise<string> {
    const id = newId();
    await this.save([
      { entity: 'burial', id, set: { surname: set.fullName.split(' ').at(-1), ...set } },
    ]);
    return id;
  }

  async addDeed(set: Partial<FieldsOf<'owner'>>, cellIds: string[]): Promise<string> {
    const ownerId = newId();
    const sales = cellIds.map((id): Edit => ({ entity: 'cell', id, set: { ownerId } }));
    await this.save([{ entity: 'owner', id: ownerId, set }, ...sales]);
    return ownerId;
  }
}
