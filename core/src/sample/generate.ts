import { cellIdAt, sectionIdOf } from '../ids';
import { makeRecord } from '../records/blank';
import { Ledger } from '../records/ledger';
import type { FieldsOf, Section } from '../records/types';
import { capacityFor } from '../rules/capacity';
import { madeUpBurial, madeUpDeed, madeUpSurname } from './people';
import { seededRandom, type Random } from './random';

export interface CemeteryShape {
  sections: number;
  rows: number;
  cols: number;
  burials: number;
  deeds: number;
}

export const SAMPLE_SHAPE: CemeteryShape = {
  sections: 3,
  rows: 9,
  cols: 14,
  burials: 150,
  deeds: 70,
};
export const USUAL_SHAPE: CemeteryShape = {
  sections: 12,
  rows: 25,
  cols: 40,
  burials: 10_000,
  deeds: 3_000,
};

const SECTION_NAMES = [
  'North',
  'Old Ground',
  'South',
  'East',
  'West',
  'Chapel',
  'Hillside',
  'Orchard',
];

interface FamilyPlot {
  cellIds: [string, ...string[]];
  surname: string;
}

function setCell(ledger: Ledger, id: string, fields: Partial<FieldsOf<'cell'>>): void {
  ledger.put('cell', id, { ...ledger.cell(id), ...fields });
}

/** Lays paths, trees and double plots over a section, and gives its plots. */
function layOut(ledger: Ledger, section: Section, random: Random): FamilyPlot[] {
  const plots: FamilyPlot[] = [];
  const isPath = (row: number, col: number): boolean => row % 13 === 4 || col % 21 === 5;
  for (let row = 1; row <= section.rows; row += 1) {
    for (let col = 1; col <= section.cols; col += 1) {
      const id = cellIdAt(section.id, row, col);
      if (isPath(row, col)) setCell(ledger, id, { kind: 'path' });
      else if (random.chance(0.015))
        setCell(ledger, id, { kind: random.pick(['tree', 'tree', 'unusable']) });
      else {
        const cellIds: FamilyPlot['cellIds'] = [id];
        if (col < section.cols && !isPath(row, col + 1) && random.chance(0.08)) {
          col += 1;
          cellIds.push(cellIdAt(section.id, row, col));
          const groupId = random.id();
          for (const member of cellIds) setCell(ledger, member, { groupId });
          setCell(ledger, id, { capacity: 'double' });
        }
        plots.push({ cellIds, surname: madeUpSurname(random) });
      }
    }
  }
  return plots;
}

function bury(ledger: Ledger, { cellIds, surname }: FamilyPlot, random: Random): void {
  const present = cellIds.flatMap((id) => ledger.burialsInCell(id));
  const cellId = cellIds[present.length % cellIds.length];
  const burial = makeRecord('burial', random.id(), { ...madeUpBurial(random, surname), cellId });
  ledger.put('burial', burial.id, burial);
  const { capacity } = ledger.cell(cellIds[0]);
  const needed = capacityFor([...present, burial], capacity);
  if (needed !== capacity) setCell(ledger, cellIds[0], { capacity: needed });
}

function shuffled<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, order: random.between(0, 2 ** 30) }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

/** A made-up cemetery on the Pro tier, the same for the same seed. */
export function generateCemetery(seed: number, shape: CemeteryShape): Ledger {
  const random = seededRandom(seed);
  const ledger = new Ledger(random.id());
  const { cemeteryId } = ledger;
  ledger.put(
    'cemetery',
    cemeteryId,
    makeRecord('cemetery', cemeteryId, {
      name: 'Maple Hill (sample)',
      town: 'Made-up records',
      tier: 'pro',
    }),
  );

  const laidOut = Array.from({ length: shape.sections }, (_, sortOrder) => {
    const lap = Math.floor(sortOrder / SECTION_NAMES.length);
    const name = `${SECTION_NAMES[sortOrder % SECTION_NAMES.length]}${lap > 0 ? ` ${lap + 1}` : ''}`;
    const rowStyle = sortOrder % 2 === 0 && shape.rows <= 26 ? 'letters' : 'numbers';
    const section = makeRecord('section', sectionIdOf(random.id()), {
      name,
      sortOrder,
      rowStyle,
      rows: shape.rows,
      cols: shape.cols,
    });
    ledger.put('section', section.id, section);
    return layOut(ledger, section, random);
  });
  const plots = shuffled(laidOut.flat(), random);

  const used = plots.slice(0, Math.ceil(Math.min(shape.burials * 0.85, plots.length * 0.75)));
  const doubles = used.filter(({ cellIds }) => cellIds.length > 1);
  const turns = [...used, ...doubles];
  for (let count = 0; count < shape.burials && used.length > 0; count += 1) {
    bury(ledger, turns[count] ?? random.pick(used), random);
  }

  // Deeds straddle the last of the used plots and the first of the empty ones.
  const firstSold = Math.max(0, used.length - Math.floor(shape.deeds * 0.6));
  const sold = plots.slice(firstSold, firstSold + shape.deeds);
  sold.forEach(({ cellIds, surname }, index) => {
    const owner = makeRecord('owner', random.id(), madeUpDeed(random, surname, index + 1));
    ledger.put('owner', owner.id, owner);
    for (const id of cellIds) setCell(ledger, id, { ownerId: owner.id });
  });
  for (const { cellIds } of plots.slice(Math.max(used.length, firstSold + sold.length))) {
    if (shape.deeds > 0 && random.chance(0.04))
      for (const id of cellIds) setCell(ledger, id, { reserved: true });
  }
  return ledger;
}
