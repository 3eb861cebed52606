import { cellLabel } from '../grid/labels';
import type { Change } from '../ops/op';
import { makeRecord } from '../records/blank';
import { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import { FIELD_WORDS, type FieldWords } from './fieldWords';

const BLANK_VALUE = '(blank)';

export interface FieldLine {
  label: string;
  /** Null in a new record. */
  before: string | null;
  after: string;
}

export interface WordedChange {
  record: string;
  lines: FieldLine[];
}

function recordName(ledger: Ledger, { entity, id, old, new: values }: Change): string {
  const headed = (kind: string, name?: string): string =>
    [old ? kind : `New ${kind.toLowerCase()}`, name].filter(Boolean).join(': ');
  switch (entity) {
    case 'cell':
      return `Plot ${cellLabel(ledger, id)}`;
    case 'burial':
      return headed('Burial', values.fullName ?? ledger.stored(entity, id)?.fullName);
    case 'section':
      return headed('Section', ledger.stored(entity, id)?.name);
    case 'owner':
      return headed('Deed', deedTitle(ledger.stored(entity, id)));
    case 'cemetery':
      return headed('Cemetery');
    case 'transfer':
      return headed('Transfer');
    case 'photo':
      return headed('Headstone photo');
    case 'notice':
      return ledger.stored(entity, id)?.message ?? headed('Notice');
  }
}

export function wordChange(ledger: Ledger, change: Change): WordedChange {
  const fields: Record<string, FieldWords<unknown> | null> = FIELD_WORDS[change.entity];
  const old: Record<string, unknown> | null = change.old;
  const values: Record<string, unknown> = change.new;
  const lines = Object.entries(fields).flatMap(([field, words]): FieldLine[] => {
    if (!words || values[field] === undefined) return [];
    const say = (value: unknown): string => words.say(value, ledger) || BLANK_VALUE;
    const before = old?.[field] === undefined ? null : say(old[field]);
    return [{ label: words.label, before, after: say(values[field]) }];
  });
  return { record: recordName(ledger, change), lines };
}

/** A ledger to word rejected changes by. It also knows the sections, deeds and people never saved. */
export function withUnsaved(ledger: Ledger, changes: readonly Change[]): Ledger {
  const names = Ledger.from(ledger.cemeteryId, {
    cemetery: [ledger.cemetery],
    section: ledger.allStored('section'),
    owner: ledger.allStored('owner'),
  });
  for (const { entity, id, old, new: values } of changes) {
    const known = ledger.stored(entity, id) ?? (old ? undefined : makeRecord(entity, id, values));
    if (known) names.put(entity, id, known);
  }
  return names;
}
