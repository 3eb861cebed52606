/** Each field's name and values as a keeper would say them. */
import { formatDate, type PartialDate } from '../dates/partialDate';
import { cellLabel, listCells } from '../grid/labels';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import type { Entity, FieldsOf } from '../records/types';
import { formatPrice } from '../text/money';
import { choiceInWords, yesOrNo } from '../text/phrases';

export interface FieldWords<Value> {
  label: string;
  /** Empty for a blank value. */
  say(value: Value, ledger: Ledger): string;
}

/** Null for bookkeeping that nobody typed. */
type WordsOf<E extends Entity> = { [F in keyof FieldsOf<E>]: FieldWords<FieldsOf<E>[F]> | null };

function text(label: string): FieldWords<string | number> {
  return { label, say: String };
}

function choice(label: string): FieldWords<string | null> {
  return { label, say: (value) => choiceInWords(value ?? '') };
}

function flag(label: string): FieldWords<boolean | string | null> {
  return { label, say: (value) => yesOrNo(Boolean(value)) };
}

function date(label: string): FieldWords<PartialDate | null> {
  return { label, say: (value) => formatDate(value) };
}

function deed(label: string): FieldWords<string | null> {
  return { label, say: (id, ledger) => (id ? deedTitle(ledger.stored('owner', id)) : '') };
}

function plots(label: string): FieldWords<string[]> {
  return { label, say: (ids, ledger) => listCells(ledger, ids) };
}

const deletedAt = flag('Deleted');

export const FIELD_WORDS: { [E in Entity]: WordsOf<E> } = {
  cemetery: {
    name: text('Name'),
    town: text('Town'),
    tier: choice('Plan'),
    lifetimeSolo: flag('Lifetime Solo'),
    currency: text('Currency'),
    deedWording: text('Wording of deeds'),
  },
  section: {
    name: text('Name'),
    rows: text('Rows'),
    cols: text('Plots per row'),
    sortOrder: { label: 'Place in the list', say: (order) => String(order + 1) },
    rowStyle: choice('Rows go by'),
    firstRow: text('First row'),
    firstPlot: text('First plot'),
    corner: choice('Counting starts at'),
    deletedAt,
  },
  cell: {
    kind: choice('Ground'),
    groupId: flag('Joined'),
    capacity: choice('Capacity'),
    reserved: flag('Reserved'),
    ownerId: deed('Owner'),
    reference: text('Old ledger reference'),
    notes: text('Notes'),
  },
  owner: {
    name: text('Name'),
    contact: text('Contact'),
    deedNumber: text('Deed number'),
    purchaseDate: date('Purchase date'),
    priceCents: {
      label: 'Price paid',
      say: (cents, ledger) => formatPrice(cents, ledger.cemetery.currency),
    },
    releasedCellIds: plots('Plots given up'),
    deletedAt,
  },
  burial: {
    fullName: text('Name'),
    surname: text('Filed under'),
    otherNames: text('Other names'),
    cellId: { label: 'Grave', say: (id, ledger) => (id ? cellLabel(ledger, id) : 'Unplaced') },
    locationNote: text('Location note'),
    birth: date('Born'),
    death: date('Died'),
    burialDate: date('Buried'),
    remains: choice('Remains'),
    veteran: flag('Veteran'),
    funeralHome: text('Funeral home'),
    officiant: text('Officiant'),
    inscription: text('Inscription'),
    notes: text('Notes'),
    photoId: { label: 'Photo', say: (id) => (id ? `Picture ${id.slice(-4)}` : '') },
    photoPublic: flag('Photo shown publicly'),
    deletedAt,
  },
  transfer: {
    cellIds: plots('Plots'),
    fromOwnerId: deed('From'),
    toOwnerId: deed('To'),
    kind: choice('Kind'),
    date: date('Date'),
    note: text('Note'),
    recordedAt: null,
    deletedAt,
  },
  photo: { width: null, height: null, storageKey: flag('On the server'), deletedAt },
  notice: {
    kind: null,
    message: text('Message'),
    cellId: null,
    burialId: null,
    deletedAt: flag('Ticked off'),
  },
};
