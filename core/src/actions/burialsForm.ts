/** The burial form's values, and how they become a burial's fields. */
import { z } from 'zod';
import { dateEntryOf, dateEntrySchema, readDateEntry } from '../dates/dateEntry';
import type { NumericOrder } from '../dates/parseDate';
import { dateOrderFaults } from '../dates/partialDate';
import type { Ledger } from '../records/ledger';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Burial, FieldsOf } from '../records/types';
import { surnameOf } from '../text/surname';
import { choiceOf, type PhotoChoice } from './photos';

export const BURIAL_DATES = ['birth', 'death', 'burialDate'] as const;

const entrySchema = FIELD_SCHEMAS.burial.omit({ photoId: true, deletedAt: true }).extend({
  /** Null while it follows the name. */
  surname: FIELD_SCHEMAS.burial.shape.surname.nullable(),
  birth: dateEntrySchema,
  death: dateEntrySchema,
  burialDate: dateEntrySchema,
  photo: z.custom<PhotoChoice | null>(),
});

export type BurialEntry = z.infer<typeof entrySchema>;
export type BurialFields = Omit<FieldsOf<'burial'>, 'deletedAt'>;

export function burialEntryOf(ledger: Ledger, burial: Burial): BurialEntry {
  const { id, photoId, deletedAt, ...fields } = burial;
  const { fullName, surname } = burial;
  return {
    ...fields,
    surname: !surname || surname === surnameOf(fullName) ? null : surname,
    birth: dateEntryOf(burial.birth),
    death: dateEntryOf(burial.death),
    burialDate: dateEntryOf(burial.burialDate),
    photo: choiceOf(ledger, photoId),
  };
}

export function burialFieldsOf(
  { photo, ...entry }: BurialEntry,
  order: NumericOrder,
): BurialFields {
  const fullName = entry.fullName.trim();
  return {
    ...entry,
    fullName,
    surname: entry.surname?.trim() || surnameOf(fullName),
    otherNames: entry.otherNames.trim(),
    locationNote: entry.locationNote.trim(),
    funeralHome: entry.funeralHome.trim(),
    officiant: entry.officiant.trim(),
    birth: readDateEntry(entry.birth, order).date,
    death: readDateEntry(entry.death, order).date,
    burialDate: readDateEntry(entry.burialDate, order).date,
    photoId: photo?.id ?? null,
    photoPublic: photo !== null && entry.photoPublic,
  };
}

export function burialEntrySchema(order: NumericOrder): z.ZodType<BurialEntry> {
  return entrySchema.superRefine((entry, context) => {
    const faults: Partial<Record<string, string>> = dateOrderFaults(burialFieldsOf(entry, order));
    for (const field of BURIAL_DATES) {
      const message = readDateEntry(entry[field], order).problem ?? faults[field];
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
