import { z } from 'zod';
import { idField } from '../records/fields';
import { ENTITIES } from '../records/schemas';
import { endpoint, inCemetery } from './endpoint';

export const HISTORY_RECORDS = 2_000;

const historyEntrySchema = z.object({
  /** Unique in the cemetery. */
  id: z.string(),
  /** Shared by the entries of one save, as are `title`, `userName` and `at`. */
  saveId: z.string(),
  title: z.string(),
  userName: z.string(),
  /** By the phone's clock. */
  at: z.string(),
  /** By the server's clock. Entries are in this order. */
  receivedAt: z.string(),
  entity: z.enum(ENTITIES),
  recordId: z.string(),
  /** Null for a new record: `old` is then null and `new` holds its filled-in fields. */
  field: z.string().nullable(),
  /** What the server held, so that a value which another phone overwrote shows here. */
  old: z.unknown(),
  new: z.unknown(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** A POST because a joined plot has more ids than fit in an address. */
export const getHistory = endpoint({
  method: 'POST',
  path: '/history',
  summary: 'Changes to the cemetery, or to the given records, newest first (Pro).',
  request: inCemetery.extend({
    recordIds: z.array(idField).min(1).max(HISTORY_RECORDS).optional(),
    /** The `next` of the page before. */
    before: z
      .string()
      .regex(/^\d{1,9}\.\d{1,9}$/, 'Expected the `next` of an earlier page.')
      .optional(),
    limit: z.int().min(1).max(200).default(50),
  }),
  reply: z.object({ entries: z.array(historyEntrySchema), next: z.string().nullable() }),
});
