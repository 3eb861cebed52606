import { BLANK } from '../records/blank';
import type { Ledger } from '../records/ledger';
import { forEachRecord } from '../records/recordSet';
import type { Entity, FieldsOf, RecordSet } from '../records/types';
import { holdingsChecksum } from '../rules/ground';
import type { Change, OpKind, Proposal } from './op';

type Values = Record<string, unknown>;

/** Sets fields of a record, creating the record if there is none. */
export type Edit = { [E in Entity]: { entity: E; id: string; set: Partial<FieldsOf<E>> } }[Entity];

/** What a user means to save. `propose` turns it into changes. */
export interface Draft {
  title: string;
  kind?: OpKind;
  edits: Edit[];
}

/** Equality for field values: scalars, dates and lists of ids. */
function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const within = (x: Values, y: Values): boolean =>
    Object.keys(x).every((key) => x[key] === y[key]);
  return within(a as Values, b as Values) && within(b as Values, a as Values);
}

/**
 * The entries of `values` that differ from `base`. A form saves only what differs from what it
 * opened with, or it would undo whatever another phone changed meanwhile.
 */
export function changedFields<T extends object>(base: object, values: T): Partial<T> {
  const changed: Values = {};
  for (const [field, value] of Object.entries(values)) {
    if (value !== undefined && !sameValue((base as Values)[field], value)) changed[field] = value;
  }
  return changed as Partial<T>;
}

export function pickFields(source: object, fields: object): Values {
  return Object.fromEntries(Object.keys(fields).map((field) => [field, (source as Values)[field]]));
}

function changeOf(ledger: Ledger, { entity, id, set }: Edit): Change | null {
  const current = entity === 'cell' ? ledger.cell(id) : ledger.stored(entity, id);
  const changed: Values = changedFields(current ?? BLANK[entity], set);
  if (!current) return { entity, id, old: null, new: changed } as Change;
  if (Object.keys(changed).length === 0) return null;
  const change = { entity, id, old: pickFields(current, changed), new: changed } as Change;
  if (entity === 'section' && changed.deletedAt) change.holdings = holdingsChecksum(ledger, id);
  return change;
}

export function propose(ledger: Ledger, { title, kind = 'edit', edits }: Draft): Proposal {
  const merged = new Map<string, Edit>();
  for (const edit of edits) {
    const key = edit.entity + edit.id;
    const earlier = merged.get(key);
    merged.set(key, earlier ? ({ ...edit, set: { ...earlier.set, ...edit.set } } as Edit) : edit);
  }
  return {
    title,
    kind,
    changes: [...merged.values()].flatMap((edit) => changeOf(ledger, edit) ?? []),
  };
}

/** Edits that write these records whole. */
export function editsOf(records: RecordSet): Edit[] {
  const edits: Edit[] = [];
  forEachRecord(records, (entity, { id, ...set }) => edits.push({ entity, id, set } as Edit));
  return edits;
}
