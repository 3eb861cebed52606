import { newId } from '@cemetery/core/ids';
import { generateCemetery, SAMPLE_SHAPE } from '@cemetery/core/sample/generate';
import {
  ensureCopy,
  listCopies,
  SAMPLE_ACCOUNT,
  wipeCopy,
  type Copy,
} from '@cemetery/core/store/copies';
import { Memos } from '@cemetery/core/store/memos';
import { SqlReplicaStore } from '@cemetery/core/store/sqlReplicaStore';
import { cemeteryListSchema, type CemeterySummary } from '@cemetery/core/sync/protocol';
import { Replica } from '@cemetery/core/sync/replica';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queryClient';
import { accountOf, currentSession } from '@/lib/session';
import { Signal } from '@/lib/signal';
import { database, deviceMemos } from '@/services/database';
import { PhotoFolder } from '@/services/photoFolder';

const SAMPLE_SEED = 1887;
const LAST_SECTION_MEMO = 'last-section';

export const CEMETERIES_KEY = 'cemeteries';

export interface OpenCemetery {
  replica: Replica;
  memos: Memos;
  /** The section that the map showed last. */
  lastSectionId?: string;
}

/** The cemetery on screen. */
export const currentCemetery = new Signal<OpenCemetery | null>(null);

/** A copy has one replica at most, or two would disagree about its queue. */
const opened = new Map<number, Promise<OpenCemetery>>();

function account(): string {
  const session = currentSession.get();
  return session ? accountOf(session) : SAMPLE_ACCOUNT;
}

function lastOpenedMemo(): string {
  return `last-opened:${account()}`;
}

async function load(copy: Copy): Promise<OpenCemetery> {
  const memos = new Memos(database, copy.id);
  const lastSectionId = (await memos.read<string>(LAST_SECTION_MEMO)) ?? undefined;
  const replica = await Replica.open(new SqlReplicaStore(database, copy.id), copy);
  return { replica, memos, lastSectionId };
}

function open(copy: Copy): Promise<OpenCemetery> {
  let cemetery = opened.get(copy.id);
  if (!cemetery) {
    cemetery = load(copy);
    opened.set(copy.id, cemetery);
    cemetery.catch(() => opened.delete(copy.id));
  }
  return cemetery;
}

async function show(copy: Copy): Promise<void> {
  const cemetery = await open(copy);
  await deviceMemos.write(lastOpenedMemo(), copy.id);
  currentCemetery.set(cemetery);
}

/** The signed-in account's cemeteries on this device. */
async function list(): Promise<(Copy & { waiting: number })[]> {
  return currentSession.get() ? listCopies(database, account()) : [];
}

async function erase(copyId: number): Promise<void> {
  await new PhotoFolder(copyId).wipe();
  await wipeCopy(database, copyId);
  opened.delete(copyId);
}

export const CemeteryRepository = {
  open,
  show,
  list,

  /** Learns of cemeteries made or joined on other devices. */
  async refreshList(): Promise<void> {
    const owner = account();
    const { cemeteries } = await api().request(cemeteryListSchema, {
      url: '/cemeteries',
      timeout: 8000,
    });
    for (const cemetery of cemeteries) await ensureCopy(database, owner, cemetery);
  },

  /** Shows the cemetery that this account last had open, if any. */
  async resume(): Promise<void> {
    const lastId = await deviceMemos.read<number>(lastOpenedMemo());
    const isLast = ({ id }: Copy): boolean => id === lastId;
    const copy =
      (await list()).find(isLast) ?? (await listCopies(database, SAMPLE_ACCOUNT)).find(isLast);
    currentCemetery.set(copy ? await open(copy) : null);
  },

  rememberSection(cemetery: OpenCemetery, sectionId: string): void {
    if (cemetery.lastSectionId === sectionId) return;
    cemetery.lastSectionId = sectionId;
    // If this can't be stored, the map merely opens on another section.
    cemetery.memos.write(LAST_SECTION_MEMO, sectionId).catch(() => undefined);
  },

  async leave(): Promise<void> {
    await deviceMemos.write(lastOpenedMemo(), null);
    currentCemetery.set(null);
  },

  async create(fields: { name: string; town: string }): Promise<void> {
    const id = newId();
    const copy = await ensureCopy(database, account(), { id, ...fields, role: 'keeper' });
    const { replica } = await open(copy);
    await replica.save({
      title: `Create ${fields.name}`,
      edits: [{ entity: 'cemetery', id, set: fields }],
    });
    await show(copy);
  },

  async showJoined(cemetery: CemeterySummary): Promise<void> {
    await show(await ensureCopy(database, account(), cemetery));
  },

  async resetSample(): Promise<void> {
    for (const { id } of await listCopies(database, SAMPLE_ACCOUNT)) await erase(id);
    await CemeteryRepository.showSample();
  },

  async showSample(): Promise<void> {
    const ledger = generateCemetery(SAMPLE_SEED, SAMPLE_SHAPE);
    const copy = await ensureCopy(database, SAMPLE_ACCOUNT, { ...ledger.cemetery, role: 'keeper' });
    if (!copy.ready) {
      await new SqlReplicaStore(database, copy.id).commit({
        records: ledger.toRecordSet(),
        copy: { ready: true },
      });
    }
    await show({ ...copy, ready: true });
  },

  async wipe(copyId: number): Promise<void> {
    if (currentCemetery.get()?.replica.copy.id === copyId) currentCemetery.set(null);
    await erase(copyId);
    // The list may have been read while the copy was still there.
    void queryClient.resetQueries({ queryKey: [CEMETERIES_KEY] });
  },
};
