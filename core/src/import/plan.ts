/** Works out what an import would do to a cemetery. The preview and the save are this one plan. */
import { formatLifespan } from '../dates/partialDate';
import { cellsOfPlot, plotAt, plotIdOf, plotLabel } from '../grid/plots';
import { newId } from '../ids';
import { LIMITS } from '../limits';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import { capacityFor } from '../rules/capacity';
import { countOf } from '../text/phrases';
import { Duplicates } from './duplicates';
import { Grounds, type Growth } from './grounds';
import { shortened, type ImportRow, type Person } from './readRows';

export type Outcome = 'added' | 'skipped' | 'reserved' | 'error';

export interface PlannedRow {
  row: ImportRow;
  outcome: Outcome;
  /** Why the row is skipped or in error. */
  reason: string;
  /** The cells that the row names, its own first; none when it is unplaced. */
  cellIds: string[];
  /** Its own cell's label. */
  label: string;
  flags: string[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  counts: Record<Outcome, number>;
  sections: Growth[];
  draft: Draft;
}

type NewBurial = Person & { cellId: string | null };

/** The plots' notes as an import leaves them, each line added once. */
class Reservations {
  private readonly notes = new Map<string, string>();

  constructor(private readonly ledger: Ledger) {}

  notesOf(cellId: string): string {
    return this.notes.get(cellId) ?? this.ledger.cell(cellId).notes;
  }

  has(cellId: string, note: string): boolean {
    const isHeld = this.notes.has(cellId) || !isFree(this.ledger, cellId);
    return isHeld && `\n${this.notesOf(cellId)}\n`.includes(`\n${note}\n`);
  }

  /** False when the plot's notes have no room for it. */
  add(cellId: string, note: string): boolean {
    const notes = [this.notesOf(cellId), note].filter(Boolean).join('\n');
    if (notes.length > LIMITS.longText) return false;
    this.notes.set(cellId, notes);
    return true;
  }

  edits(): Edit[] {
    return Array.from(this.notes).flatMap(([cellId, notes]): Edit[] => [
      ...cellsOfPlot(this.ledger, cellId).map(({ id }): Edit => ({
        entity: 'cell',
        id,
        set: { reserved: true },
      })),
      { entity: 'cell', id: cellId, set: { notes } },
    ]);
  }
}

/** Ground that isn't drawn yet counts too: it would be green as soon as it was. */
function isFree(ledger: Ledger, cellId: string): boolean {
  return (plotAt(ledger, cellId)?.status ?? 'available') === 'available';
}

function reservationNote({ person, place, placeWording }: ImportRow): string {
  const name = person.fullName.replace(/^reserved\b(?:\s+for\b)?\W*|\s*\(reserved\)/i, '');
  const details = [formatLifespan(person), person.otherNames, person.locationNote];
  const heading = [name ? `Reserved for ${name}` : 'Reserved', ...details];
  const wording = place?.exact ? '' : placeWording;
  return [heading.filter(Boolean).join(', '), wording, person.inscription, person.notes]
    .filter(Boolean)
    .join('\n');
}

function burialOf({ person, place, placeWording }: ImportRow, cellId: string | null): NewBurial {
  if (cellId && place?.exact) return { ...person, cellId };
  const whole = [placeWording, person.locationNote].filter(Boolean).join(', ');
  const locationNote = shortened(whole);
  const overflow = locationNote === whole ? '' : `\nPlace: ${whole}`;
  const notes = (person.notes + overflow).trim().slice(0, LIMITS.longText);
  return { ...person, cellId, locationNote, notes };
}

function capacityEdits(ledger: Ledger, burials: readonly NewBurial[]): Edit[] {
  const plots = new Map<string, Pick<Person, 'remains'>[]>();
  for (const burial of burials) {
    if (!burial.cellId) continue;
    const id = plotIdOf(ledger, burial.cellId);
    if (!plots.has(id)) plots.set(id, plotAt(ledger, id)?.burials ?? []);
    plots.get(id)?.push(burial);
  }
  return Array.from(plots).flatMap(([id, lying]): Edit[] => {
    const { capacity: present } = ledger.cell(id);
    const capacity = capacityFor(lying, present);
    return capacity === present ? [] : [{ entity: 'cell', id, set: { capacity } }];
  });
}

function placeFlags({ place, placeWording }: ImportRow, label: string): string[] {
  if (label) return place?.exact ? [] : [`“${placeWording}” goes in ${label}.`];
  return placeWording ? [`“${placeWording}” doesn’t fit the map, so it is left unplaced.`] : [];
}

/** `anyway` holds the lines that the keeper wants added although they look like repeats. */
export function planImport(
  ledger: Ledger,
  rows: readonly ImportRow[],
  anyway: ReadonlySet<number> = new Set(),
): ImportPlan {
  const grounds = new Grounds(ledger, rows);
  const duplicates = new Duplicates(ledger);
  const reservations = new Reservations(ledger);
  const burials: NewBurial[] = [];

  const reserve = (row: ImportRow, cellId: string | null): [Outcome, string?] => {
    if (!cellId) return ['error', 'It is reserved, but its place doesn’t fit the map.'];
    const note = reservationNote(row);
    if (!anyway.has(row.line) && reservations.has(cellId, note)) {
      return ['skipped', 'This reservation is already recorded.'];
    }
    return reservations.add(cellId, note) ? ['reserved'] : ['error', 'The plot’s notes are full.'];
  };
  const bury = (row: ImportRow, cellId: string | null): [Outcome, string?] => {
    const burial = burialOf(row, cellId);
    const recorded = duplicates.recorded(burial);
    // Rows of the app's own export are separate burials, however alike.
    const line = recorded || row.origin ? undefined : duplicates.earlierLine(burial, row.line);
    if (anyway.has(row.line) || (!recorded && !line)) {
      burials.push(burial);
      return ['added'];
    }
    if (!recorded) return ['skipped', `The same name and death year as line ${line}.`];
    const where = recorded.cellId ? `in ${plotLabel(ledger, recorded.cellId)}` : 'as unplaced';
    return ['skipped', `Already recorded ${where}.`];
  };

  const counts = { added: 0, skipped: 0, reserved: 0, error: 0 };
  const planned = rows.map((row): PlannedRow => {
    const cellIds = grounds.locate(row.place);
    const [cellId = null] = cellIds;
    const [outcome, reason = ''] = row.error
      ? (['error', row.error] as const)
      : (row.use === 'reserved' ? reserve : bury)(row, cellId);
    counts[outcome] += 1;
    const label = cellId ? grounds.label(cellId) : '';
    const isTaken = outcome === 'added' || outcome === 'reserved';
    if (isTaken) for (const id of cellIds) grounds.claim(id);
    const flags = isTaken ? [...row.flags, ...placeFlags(row, label)] : [];
    return { row, outcome, reason, cellIds, label, flags };
  });

  const edits: Edit[] = [
    ...grounds.edits(),
    ...capacityEdits(ledger, burials),
    ...reservations.edits(),
    ...burials.map((set): Edit => ({ entity: 'burial', id: newId(), set })),
  ];
  const title = `Import ${countOf(counts.added + counts.reserved, 'row')} from a spreadsheet`;
  const draft: Draft = { title, kind: 'import', edits };
  return { rows: planned, counts, sections: grounds.growth(), draft };
}

export interface DoubtfulPlots {
  plots: { label: string; row: ImportRow }[];
  /** Reserves them all, noting why. */
  draft: Draft;
}

/** Plots that the rows name but that still look free. Ask once the import has been saved. */
export function doubtfulPlots(ledger: Ledger, planned: readonly PlannedRow[]): DoubtfulPlots {
  const rows = planned
    .filter(({ outcome, cellIds }) => outcome !== 'added' || cellIds.length > 1)
    .map(({ row }) => row);
  const grounds = new Grounds(ledger, rows);
  const reservations = new Reservations(ledger);
  const plots = new Map<string, DoubtfulPlots['plots'][number]>();
  for (const row of rows) {
    if (row.use === 'vacant') continue;
    for (const cellId of grounds.locate(row.place)) {
      const id = plotIdOf(ledger, cellId);
      if (plots.has(id) || !isFree(ledger, id)) continue;
      plots.set(id, { label: grounds.label(id), row });
      grounds.claim(id);
      const who = row.person.fullName || 'no name';
      reservations.add(id, `May be in use: named on line ${row.line} of an import (${who}).`);
    }
  }
  const title = `Reserve ${countOf(plots.size, 'plot')} named in an import`;
  const edits = [...grounds.edits(), ...reservations.edits()];
  return { plots: [...plots.values()], draft: { title, kind: 'import', edits } };
}
