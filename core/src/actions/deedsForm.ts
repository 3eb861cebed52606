/** The values of the deed form and of Set owner, and what they mean. */
import { z } from 'zod';
import { dateEntryOf, dateEntrySchema, readDateEntry } from '../dates/dateEntry';
import type { NumericOrder } from '../dates/parseDate';
import type { Plot } from '../grid/plots';
import { BLANK } from '../records/blank';
import { longText } from '../records/fields';
import { FIELD_SCHEMAS } from '../records/schemas';
import { parsePrice, plainPrice } from '../text/money';
import { cellsLeaving, type DeedFields, type OwnerChange } from './deeds';

const deedShape = FIELD_SCHEMAS.owner
  .pick({ name: true, contact: true, deedNumber: true })
  .extend({ purchaseDate: dateEntrySchema, price: z.string() })
  .strip();

export type DeedEntry = z.infer<typeof deedShape>;

export function deedEntryOf(fields: Partial<DeedFields>): DeedEntry {
  const { name, contact, deedNumber, purchaseDate, priceCents } = { ...BLANK.owner, ...fields };
  return {
    name,
    contact,
    deedNumber,
    purchaseDate: dateEntryOf(purchaseDate),
    price: plainPrice(priceCents),
  };
}

export function deedFieldsOf(entry: DeedEntry, order: NumericOrder): DeedFields {
  return {
    name: entry.name.trim(),
    contact: entry.contact.trim(),
    deedNumber: entry.deedNumber.trim(),
    purchaseDate: readDateEntry(entry.purchaseDate, order).date,
    priceCents: parsePrice(entry.price).cents,
  };
}

function report(
  context: z.RefinementCtx,
  faults: Record<string, string | null | false | undefined>,
): void {
  for (const [field, message] of Object.entries(faults)) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
}

export function deedEntrySchema(order: NumericOrder): z.ZodType<DeedEntry> {
  return deedShape.superRefine(({ purchaseDate, price }, context) =>
    report(context, {
      purchaseDate: readDateEntry(purchaseDate, order).problem,
      price: parsePrice(price).fault,
    }),
  );
}

/** The deed's fields count only while `to` is a new deed. */
export interface OwnerEntry extends DeedEntry {
  to: 'new' | 'existing' | 'nobody';
  existingId: string | null;
  kind: 'transfer' | 'correction' | null;
  date: DeedEntry['purchaseDate'];
  note: string;
  releaseReservations: boolean;
}

export function blankOwnerEntry(deedNumber: string): OwnerEntry {
  return {
    ...deedEntryOf({ deedNumber }),
    to: 'new',
    existingId: null,
    kind: null,
    date: dateEntryOf(null),
    note: '',
    releaseReservations: true,
  };
}

/** The deeds that would lose a plot. */
export function holdersReplaced(plots: readonly Plot[], { to, existingId }: OwnerEntry): string[] {
  return [...cellsLeaving(plots, to === 'existing' ? existingId : null).keys()];
}

export function ownerEntrySchema(
  plots: readonly Plot[],
  order: NumericOrder,
): z.ZodType<OwnerEntry> {
  return z.custom<OwnerEntry>().superRefine((entry, context) => {
    if (entry.to === 'new') {
      for (const { path, message } of deedEntrySchema(order).safeParse(entry).error?.issues ?? [])
        context.addIssue({ code: 'custom', path, message });
    }
    const { to, existingId } = entry;
    const unchanged = plots.every(({ cells }) =>
      cells.every(({ ownerId }) => ownerId === existingId),
    );
    report(context, {
      existingId:
        to === 'existing' &&
        (existingId
          ? unchanged && 'That deed is the owner already. Choose another.'
          : 'Choose a deed.'),
    });
    if (holdersReplaced(plots, entry).length === 0) return;
    report(context, {
      kind: !entry.kind && 'Say whether this is a transfer or a correction.',
      date: entry.kind === 'transfer' && readDateEntry(entry.date, order).problem,
      note: longText.safeParse(entry.note).error?.issues[0]?.message,
    });
  });
}

export function ownerChangeOf(
  plots: readonly Plot[],
  entry: OwnerEntry,
  order: NumericOrder,
): OwnerChange {
  const { to, kind, note, releaseReservations } = entry;
  const date = kind === 'transfer' ? readDateEntry(entry.date, order).date : null;
  return {
    plots,
    to: to === 'new' ? deedFieldsOf(entry, order) : to === 'existing' ? entry.existingId : null,
    handover: kind && { kind, date, note: note.trim() },
    releaseReservations: to !== 'nobody' && releaseReservations,
  };
}
