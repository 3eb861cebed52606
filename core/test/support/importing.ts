import { encodeDate } from '../../src/dates/partialDate';
import { doubtfulPlots, planImport } from '../../src/import/plan';
import { readRows } from '../../src/import/readRows';
import { guessSettings } from '../../src/import/settings';
import { readSheet } from '../../src/import/sheet';
import { apply, emptyCemetery } from './cemetery';

export function bytesOf(file: string | Uint8Array) {
  return typeof file === 'string' ? new TextEncoder().encode(file) : file;
}

/** Imports a file with the guessed settings, through the same checks as any other save. */
export function importFile(file, { ledger = emptyCemetery(), anyway = [], ...choices } = {}) {
  const sheet = readSheet(bytesOf(file));
  const settings = { ...guessSettings(ledger, sheet), ...choices };
  const rows = readRows(sheet, settings);
  const plan = planImport(ledger, rows, new Set(anyway));
  const saved = apply(ledger, plan.draft);
  const burials = plan.draft.edits
    .filter(({ entity }) => entity === 'burial')
    .map(({ id }) => ledger.live('burial', id));
  return {
    ...plan,
    ledger,
    sheet,
    settings,
    saved,
    burials,
    names: burials.map((burial) => burial.fullName),
    labels: plan.rows.map((row) => row.label),
    dates: burials.map(({ birth, death, burialDate }) =>
      [birth, death, burialDate].map((date) => (date ? encodeDate(date) : '')).join('|'),
    ),
    doubtful: () => doubtfulPlots(ledger, plan.rows),
  };
}
