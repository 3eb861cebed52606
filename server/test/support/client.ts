import { cellIdAt, newId, newSectionId } from '@cemetery/core/ids';
import { propose, type Draft, type Edit } from '@cemetery/core/ops/draft';
import type { Proposal } from '@cemetery/core/ops/op';
import { splitIntoOps } from '@cemetery/core/ops/split';
import { Ledger } from '@cemetery/core/records/ledger';
import type { Tier } from '@cemetery/core/records/types';
import type { PushReply, SignInReply } from '@cemetery/core/sync/protocol';

export const PASSWORD = 'yew tree lane';

/** Plain HTTP against a server, as one account or as nobody. */
export class Client {
  constructor(
    readonly url: string,
    public session?: SignInReply,
  ) {}

  get user() {
    return this.session!.user;
  }

  async send(method: string, path: string, body?: unknown, extra: Record<string, string> = {}) {
    const headers = { ...extra };
    if (this.session) headers.authorization = `Bearer ${this.session.token}`;
    const raw = body === undefined || body instanceof FormData;
    if (!raw) headers['content-type'] = 'application/json';
    const response = await fetch(this.url + path, {
      method,
      headers,
      body: raw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: JSON.parse(isJson ? bytes.toString() : 'null'),
    };
  }

  get(path: string, query?: Record<string, string>) {
    return this.send('GET', query ? `${path}?${new URLSearchParams(query)}` : path);
  }

  post(path: string, body?: unknown) {
    return this.send('POST', path, body);
  }

  /** The body of a request that has to succeed. */
  async ok(path: string, body: unknown) {
    const reply = await this.post(path, body);
    if (reply.status !== 200) throw new Error(`${path}: ${reply.status} ${reply.bytes}`);
    return reply.body;
  }

  pushOps(cemeteryId: string, ops: unknown[]): Promise<PushReply> {
    return this.ok('/ops', { cemeteryId, ops });
  }

  /** Everything that the server holds. */
  async pull(cemeteryId: string) {
    const ledger = new Ledger(cemeteryId);
    for (let since = '', more = true; more;) {
      const { status, body } = await this.get('/sync', { cemeteryId, since });
      if (status !== 200) throw new Error(`/sync: ${status} ${body.message}`);
      ledger.putAll(body.records);
      ({ cursor: since, more } = body);
    }
    return ledger;
  }

  /** Saves a draft against the server's records as they stand. Throws if it is rejected. */
  async save(cemeteryId: string, draft: Draft | Edit[], seen?: Ledger) {
    const ops = opsOf(seen ?? (await this.pull(cemeteryId)), draft);
    for (const op of ops) {
      const [result] = (await this.pushOps(cemeteryId, [op])).results;
      if (result?.status !== 200) throw new Error(result?.message);
    }
    return ops;
  }

  /** A new cemetery with one section, North. `at(row, col)` is a cell's id. */
  async found({ tier = 'pro' as Tier, name = 'Test Hill', rows = 5, cols = 10 } = {}) {
    const cemeteryId = newId();
    const sectionId = newSectionId();
    const edits: Edit[] = [
      { entity: 'cemetery', id: cemeteryId, set: { name, tier } },
      { entity: 'section', id: sectionId, set: { name: 'North', rows, cols } },
    ];
    await this.save(cemeteryId, edits, new Ledger(cemeteryId));
    const at = (row: number, col: number) => cellIdAt(sectionId, row, col);
    return { cemeteryId, sectionId, at };
  }

  /** Invites a new account, which accepts. */
  async addVolunteer(cemeteryId: string, name = 'Vera Volunteer') {
    const volunteer = await signUp(this.url, name);
    const { token } = await this.ok('/team/invite', { cemeteryId, email: volunteer.user.email });
    await volunteer.ok('/invitations/accept', { token });
    return volunteer;
  }

  uploadPhoto(cemeteryId: string, photoId: string, bytes: Uint8Array) {
    const form = new FormData();
    form.set('cemeteryId', cemeteryId);
    form.set('photoId', photoId);
    form.set(
      'photo',
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }),
      'headstone.jpg',
    );
    return this.post('/photos', form);
  }
}

export function opsOf(seen: Ledger, input: Draft | Proposal | Edit[], retryOf?: string) {
  const draft = Array.isArray(input) ? { title: 'Test', edits: input } : input;
  return splitIntoOps('edits' in draft ? propose(seen, draft) : draft, retryOf);
}

export function burial(fullName: string, cellId: string | null = null, id = newId()): Edit {
  return { entity: 'burial', id, set: { fullName, cellId } };
}

export async function signUp(url: string, name = 'Kay Keeper', email = `${newId()}@example.org`) {
  const session = await new Client(url).ok('/auth/register', { name, email, password: PASSWORD });
  return new Client(url, session);
}
