/** Prints what importing a CSV file into an empty cemetery would do. See docs/import.md. */
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { encodeDate } from '@cemetery/core/dates/partialDate';
import { newId, positionOf } from '@cemetery/core/ids';
import { planImport, type ImportPlan, type PlannedRow } from '@cemetery/core/import/plan';
import { readRows } from '@cemetery/core/import/readRows';
import { columnsFault, guessSettings, planFault } from '@cemetery/core/import/settings';
import { checkFileSize, readSheet } from '@cemetery/core/import/sheet';
import { propose } from '@cemetery/core/ops/draft';
import { judge } from '@cemetery/core/ops/judge';
import { makeRecord } from '@cemetery/core/records/blank';
import { Ledger } from '@cemetery/core/records/ledger';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--after OTHER]';

function importFile(ledger: Ledger, file: string): ImportPlan {
  // npm runs scripts from the project's root, wherever it was started.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  checkFileSize(statSync(path).size);
  const sheet = readSheet(readFileSync(path));
  const settings = guessSettings(ledger, sheet);
  const plan = planImport(ledger, readRows(sheet, settings));
  const fault = columnsFault(settings.roles) ?? planFault(ledger, plan);
  if (fault) throw new Error(fault);
  const verdict = judge(ledger, propose(ledger, plan.draft), 'keeper');
  if (verdict.refusal) throw new Error(verdict.refusal.message);
  ledger.putAll(verdict.writes);
  return plan;
}

function describeBurial(
  ledger: Ledger,
  { row: { person }, cellIds: [cellId] }: PlannedRow,
): object {
  const position = cellId ? positionOf(cellId) : null;
  return {
    fullName: person.fullName,
    surname: person.surname,
    birth: person.birth && encodeDate(person.birth),
    death: person.death && encodeDate(person.death),
    burialDate: person.burialDate && encodeDate(person.burialDate),
    section: (position && ledger.live('section', position.sectionId)?.name) ?? null,
    row: position?.row ?? null,
    plot: position?.col ?? null,
  };
}

function preview(): object {
  const { values, positionals } = parseArgs({
    options: { after: { type: 'string' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);

  const id = newId();
  const cemetery = makeRecord('cemetery', id, { name: 'Preview', tier: 'solo' });
  const ledger = Ledger.from(id, { cemetery: [cemetery] });
  if (values.after) importFile(ledger, values.after);
  const { rows, counts } = importFile(ledger, file);
  const { added, skipped, reserved, error: errors } = counts;
  const burials = rows.flatMap((row) =>
    row.outcome === 'added' ? describeBurial(ledger, row) : [],
  );
  return { added, skipped, reserved, errors, burials };
}

// `| head` closes the pipe early, which is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  console.log(JSON.stringify(preview(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
