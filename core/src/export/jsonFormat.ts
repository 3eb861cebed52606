/** The JSON export's format. A change to it needs a new version, and a reader for every old one. */
import { z } from 'zod';
import { timeField } from '../records/fields';
import { FIELD_SCHEMAS, idSchemaOf } from '../records/schemas';
import type { Entity, RecordOf } from '../records/types';

export const FORMAT_NAME = 'cemetery-plot-records';
export const FORMAT_VERSION = 1;

/** The name of each list in the file, and the kind of record that it holds. */
export const LISTS = {
  sections: 'section',
  cells: 'cell',
  deeds: 'owner',
  transfers: 'transfer',
  burials: 'burial',
  photos: 'photo',
  notices: 'notice',
} as const satisfies Record<string, Entity>;

export type ListName = keyof typeof LISTS;
export const LIST_NAMES = Object.keys(LISTS) as ListName[];

/** A cemetery's id and plan belong to its account, so they don't travel. */
export const cemeteryDetailsSchema = FIELD_SCHEMAS.cemetery.omit({
  tier: true,
  lifetimeSolo: true,
});

export type RecordsFile = {
  format: typeof FORMAT_NAME;
  version: typeof FORMAT_VERSION;
  exportedAt: string;
  cemetery: z.infer<typeof cemeteryDetailsSchema>;
} & { [L in ListName]: RecordOf<(typeof LISTS)[L]>[] };

function listSchema(entity: Entity): z.ZodArray {
  return z.array(z.strictObject({ id: idSchemaOf(entity), ...FIELD_SCHEMAS[entity].shape }));
}

export const recordsFileSchema = z.strictObject({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  exportedAt: timeField,
  cemetery: cemeteryDetailsSchema,
  ...Object.fromEntries(LIST_NAMES.map((list) => [list, listSchema(LISTS[list])])),
}) as unknown as z.ZodType<RecordsFile>;
