import { z } from 'zod';
import { partialDateSchema } from '../dates/partialDate';
import { LIMITS } from '../limits';
import {
  cellIdField,
  idField,
  longText,
  nameField,
  sectionIdField,
  shortText,
  timeField,
} from './fields';

export const TIERS = ['standard', 'solo', 'pro'] as const;
export const CELL_KINDS = ['plot', 'path', 'tree', 'unusable'] as const;
export const CAPACITIES = ['single', 'double', 'cremation', 'family'] as const;
export const CORNERS = ['top-left', 'top-right', 'bottom-left', 'bottom-right'] as const;

const date = partialDateSchema.nullable();
const deletedAt = timeField.nullable();
const cellIds = z.array(cellIdField).max(LIMITS.sectionSide ** 2);

function wholeNumber(least: number, most: number): z.ZodInt {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
}

/** The fields of each kind of record, apart from its id. */
export const FIELD_SCHEMAS = {
  cemetery: z.strictObject({
    name: nameField(LIMITS.cemeteryName),
    town: shortText,
    tier: z.enum(TIERS),
    /** Leaving Pro falls back to Solo when this is set. */
    lifetimeSolo: z.boolean(),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.'),
    /** Empty for the usual wording. */
    deedWording: longText,
  }),
  section: z.strictObject({
    name: nameField(),
    rows: wholeNumber(1, LIMITS.sectionSide),
    cols: wholeNumber(1, LIMITS.sectionSide),
    sortOrder: z.int32(),
    rowStyle: z.enum(['numbers', 'letters']),
    /** With letters, 1 is A. */
    firstRow: wholeNumber(0, 99_999),
    firstPlot: wholeNumber(0, 99_999),
    corner: z.enum(CORNERS),
    deletedAt,
  }),
  /** One square of the grid. A plot is one cell, or several that share a `groupId`. */
  cell: z.strictObject({
    kind: z.enum(CELL_KINDS),
    groupId: idField.nullable(),
    capacity: z.enum(CAPACITIES),
    reserved: z.boolean(),
    ownerId: idField.nullable(),
    /** The plot's number in the old ledger. */
    reference: shortText,
    notes: longText,
  }),
  /** One deed. A person with two deeds has two records. */
  owner: z.strictObject({
    name: nameField(),
    contact: longText,
    deedNumber: shortText,
    purchaseDate: date,
    priceCents: z.int().min(0).max(LIMITS.priceCents).nullable(),
    /** What the deed covered when it was deleted, so that a restore can give it back. */
    releasedCellIds: cellIds,
    deletedAt,
  }),
  burial: z.strictObject({
    /** Null while the burial is unplaced. */
    cellId: cellIdField.nullable(),
    locationNote: shortText,
    fullName: nameField(),
    surname: shortText,
    otherNames: shortText,
    birth: date,
    death: date,
    burialDate: date,
    remains: z.enum(['casket', 'cremains']).nullable(),
    veteran: z.boolean(),
    funeralHome: shortText,
    officiant: shortText,
    inscription: longText,
    notes: longText,
    photoId: idField.nullable(),
    photoPublic: z.boolean(),
    deletedAt,
  }),
  transfer: z.strictObject({
    cellIds,
    fromOwnerId: idField.nullable(),
    toOwnerId: idField.nullable(),
    /** A correction says that the earlier holder was entered by mistake. */
    kind: z.enum(['transfer', 'correction']),
    date,
    note: longText,
    recordedAt: timeField,
    deletedAt,
  }),
  photo: z.strictObject({
    width: z.int32().min(1),
    height: z.int32().min(1),
    /** Set by the server once it holds the picture. */
    storageKey: z
      .string()
      .regex(/^[0-9a-f]{64}$/)
      .nullable(),
    deletedAt,
  }),
  /** Written by the server when two phones' saves collide; deleted once someone has seen to it. */
  notice: z.strictObject({
    kind: z.enum(['sold-twice', 'unplaced']),
    message: longText,
    cellId: cellIdField.nullable(),
    burialId: idField.nullable(),
    deletedAt,
  }),
};

export type Entity = keyof typeof FIELD_SCHEMAS;
export const ENTITIES = Object.keys(FIELD_SCHEMAS) as Entity[];

export function idSchemaOf(entity: Entity): z.ZodString {
  return entity === 'section' ? sectionIdField : entity === 'cell' ? cellIdField : idField;
}
