/** Finds places on the map, and keeps track of the sections to be made or enlarged for them. */
import { labelAt, rowOffset } from '../grid/labels';
import { cellIdAt, newSectionId, positionOf } from '../ids';
import { LIMITS } from '../limits';
import type { Edit } from '../ops/draft';
import { makeRecord } from '../records/blank';
import { cellIdField } from '../records/fields';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { sectionNameKey } from '../rules/ground';
import { oneLine } from '../text/phrases';
import { readPlace, type Place } from './placeText';
import type { ImportRow } from './readRows';

export interface Growth {
  section: Section;
  /** Null for a new section. */
  from: Section | null;
}

/** "Section A" and "a" are one section, unless the cemetery has both. */
function looseKey(name: string): string {
  return oneLine(sectionNameKey(name)).replace(/^sec(?:tion|t)?\.? (?=.)/, '');
}

/** An exported row gives one plot's label beside its position, which shows where numbering starts. */
function numberingShownBy({ origin }: ImportRow): Partial<Section> {
  if (!origin || !cellIdField.safeParse(origin.plotId).success) return {};
  const [row = '', plot = ''] = origin.plotLabel.split('–').slice(-2);
  const label = readPlace({ section: 'any', row, plot });
  if (!label) return {};
  const position = positionOf(origin.plotId);
  return {
    firstRow: Math.max(label.row - position.row + 1, 0),
    firstPlot: Math.max(label.plots[0] - position.col + 1, 0),
  };
}

function fitsGrid(position: number): boolean {
  return position >= 1 && position <= LIMITS.sectionSide;
}

export class Grounds {
  private readonly byName = new Map<string, Section>();
  private readonly byId = new Map<string, Section>();
  private readonly grown = new Map<string, Section>();

  constructor(
    private readonly ledger: Ledger,
    rows: readonly ImportRow[],
  ) {
    for (const section of ledger.sections) this.byName.set(looseKey(section.name), section);
    for (const section of ledger.sections) this.know(sectionNameKey(section.name), section);
    this.outlineNewSections(rows);
  }

  /** The cells that a place names, the burial's first; empty when that one doesn't fit the grid. */
  locate(place: Place | null): string[] {
    const section = place && this.sectionNamed(place.section);
    if (!section || section.rowStyle !== place.rowStyle) return [];
    const row = place.row - rowOffset(section);
    const cellIds = place.plots.map((plot) => {
      const col = plot - section.firstPlot + 1;
      const id = fitsGrid(row) && fitsGrid(col) ? cellIdAt(section.id, row, col) : null;
      return id && (this.ledger.stored('cell', id)?.kind ?? 'plot') === 'plot' ? id : null;
    });
    return cellIds[0] ? cellIds.filter((id) => id !== null) : [];
  }

  /** Makes sure that a cell given by `locate` will be on the map. */
  claim(cellId: string): void {
    const { sectionId, row, col } = positionOf(cellId);
    const section = this.grown.get(sectionId) ?? this.byId.get(sectionId);
    if (!section || (row <= section.rows && col <= section.cols)) return;
    const size = { rows: Math.max(section.rows, row), cols: Math.max(section.cols, col) };
    this.grown.set(sectionId, { ...section, ...size });
  }

  label(cellId: string): string {
    const { sectionId, row, col } = positionOf(cellId);
    const section = this.byId.get(sectionId);
    return section ? labelAt(section, row, col) : '';
  }

  growth(): Growth[] {
    return Array.from(this.grown.values(), (section) => ({
      section,
      from: this.ledger.live('section', section.id) ?? null,
    }));
  }

  edits(): Edit[] {
    return this.growth().map(({ section: { id, ...fields }, from }) => ({
      entity: 'section',
      id,
      set: from ? { rows: fields.rows, cols: fields.cols } : fields,
    }));
  }

  private know(key: string, section: Section): void {
    this.byName.set(key, section);
    this.byId.set(section.id, section);
  }

  private sectionNamed(name: string): Section | undefined {
    return this.byName.get(sectionNameKey(name)) ?? this.byName.get(looseKey(name));
  }

  /** A new section has no size until a cell is claimed, and numbers its rows as most of them are. */
  private outlineNewSections(rows: readonly ImportRow[]): void {
    const found = new Map<string, { name: string; first: ImportRow; lead: number }>();
    for (const row of rows) {
      const { place, origin } = row;
      if (!place || this.sectionNamed(place.section)) continue;
      const key = origin ? sectionNameKey(place.section) : looseKey(place.section);
      const entry = found.get(key) ?? { name: place.section, first: row, lead: 0 };
      if (origin || fitsGrid(place.row)) entry.lead += place.rowStyle === 'letters' ? 1 : -1;
      found.set(key, entry);
    }
    let sortOrder = this.ledger.sections.at(-1)?.sortOrder ?? -1;
    for (const [key, { name, first, lead }] of found) {
      sortOrder += 1;
      const rowStyle = lead > 0 ? 'letters' : 'numbers';
      const fields = { name, sortOrder, rowStyle, ...numberingShownBy(first) } as const;
      this.know(key, makeRecord('section', newSectionId(), fields));
    }
  }
}
