import { describe, expect, test } from 'vitest';
import { deleteDeed, restoreDeed, setOwner, type Handover } from '../src/actions/deeds';
import {
  blankOwnerEntry,
  ownerChangeOf,
  ownerEntrySchema,
  type OwnerEntry,
} from '../src/actions/deedsForm';
import { ownerDirectory } from '../src/deeds/directory';
import { holdersOf } from '../src/deeds/holders';
import { deedNumbered, nextDeedNumber } from '../src/deeds/numbers';
import { plotAt, plotsAt, plotsOfOwner } from '../src/grid/plots';
import { newId } from '../src/ids';
import { propose } from '../src/ops/draft';
import { undoOf } from '../src/ops/undo';
import type { Ledger } from '../src/records/ledger';
import { apply, cemeteryWithSection } from './support/cemetery';
import { sell, setCells } from './support/records';

function hand(
  ledger: Ledger,
  cellIds: string[],
  to: string | null,
  kind: Handover['kind'],
  year = 1950,
) {
  const handover = { kind, date: { year }, note: '' };
  return apply(
    ledger,
    setOwner(ledger, { plots: plotsAt(ledger, cellIds), to, handover, releaseReservations: false }),
  );
}

const chain = (ledger: Ledger, cellId: string) =>
  holdersOf(ledger, cellId).map(
    ({ owner, since, current }) => `${owner.name} ${since?.year ?? '-'}${current ? ' now' : ''}`,
  );

describe('set owner', () => {
  test('sells every grave of many plots in one save', () => {
    const { ledger, at } = cemeteryWithSection();
    setCells(ledger, [at(1, 1), at(1, 2)], { groupId: newId(), reserved: true });
    const plots = plotsAt(ledger, [at(1, 2), at(3, 3)]);
    const entry = { ...blankOwnerEntry('7'), name: ' Edwin Whitlock ', price: '1200,50' };
    apply(ledger, setOwner(ledger, ownerChangeOf(plots, entry, 'day-first')));
    const [deed] = ledger.allLive('owner');
    expect(deed).toMatchObject({ name: 'Edwin Whitlock', deedNumber: '7', priceCents: 120_050 });
    expect(ledger.cellsOfOwner(deed!.id)).toHaveLength(3);
    expect(plotAt(ledger, at(1, 1))?.status).toBe('owned');
    expect(ledger.allLive('transfer')).toEqual([]);
  });

  test('never replaces a holder without a reason', () => {
    const { ledger, at } = cemeteryWithSection();
    const amos = sell(ledger, 'Amos', [at(1, 1)]);
    const plots = plotsAt(ledger, [at(1, 1)]);
    const faults = (values: Partial<OwnerEntry>) =>
      ownerEntrySchema(plots, 'day-first')
        .safeParse({ ...blankOwnerEntry(''), ...values })
        .error?.issues.map(({ path }) => path[0]);
    expect(faults({ price: 'a lot' })).toEqual(['name', 'price', 'kind']);
    expect(faults({ to: 'nobody' })).toEqual(['kind']);
    expect(faults({ to: 'existing', existingId: amos.id })).toEqual(['existingId']);
    expect(faults({ name: 'Edwin', kind: 'correction' })).toBeUndefined();
    expect(() =>
      setOwner(ledger, { plots, to: null, handover: null, releaseReservations: false }),
    ).toThrow(/transfer or a correction/);
  });
});

test('the chain of holders follows transfers, corrections, undo and a resale', () => {
  const { ledger, at } = cemeteryWithSection();
  const [first, second] = [at(1, 1), at(1, 2)];
  sell(ledger, 'Amos', [first, second], { purchaseDate: { year: 1890 } });
  const [wrong, edwin, nora] = ['Wrong', 'Edwin', 'Nora'].map((name) => sell(ledger, name, []).id);
  hand(ledger, [first], wrong!, 'transfer', 1912);
  hand(ledger, [first], edwin!, 'correction');
  expect(chain(ledger, first)).toEqual(['Amos 1890', 'Edwin 1912 now']);
  expect(chain(ledger, second)).toEqual(['Amos 1890 now']);

  apply(ledger, undoOf(hand(ledger, [first], nora!, 'transfer')));
  hand(ledger, [first], null, 'transfer');
  expect(chain(ledger, first)).toEqual(['Amos 1890', 'Edwin 1912']);
  sell(ledger, 'Pia', [first], { purchaseDate: { year: 2001 } });
  expect(chain(ledger, first)).toEqual(['Amos 1890', 'Edwin 1912', 'Pia 2001 now']);

  hand(ledger, [second], nora!, 'correction');
  expect(chain(ledger, second)).toEqual(['Nora - now']);
});

describe('deleting a deed', () => {
  function deleted() {
    const { ledger, at } = cemeteryWithSection({ tier: 'standard' });
    const { id } = sell(ledger, 'Amos', [at(1, 1), at(1, 2), at(1, 3)]);
    apply(ledger, deleteDeed(ledger, ledger.stored('owner', id)!));
    return { ledger, at, deed: ledger.stored('owner', id)! };
  }

  test('frees its plots, and restoring gives back those not sold since', () => {
    const { ledger, at, deed } = deleted();
    expect(plotAt(ledger, at(1, 1))?.status).toBe('available');
    sell(ledger, 'Nora', [at(1, 2)]);
    setCells(ledger, [at(1, 3)], { kind: 'path' });
    apply(ledger, restoreDeed(ledger, deed));
    expect(plotsOfOwner(ledger, deed.id).map(({ label }) => label)).toEqual(['North–1–1']);
  });

  test('a restore does not overwrite a sale that it had not seen', () => {
    const { ledger, at, deed } = deleted();
    const restore = propose(ledger, restoreDeed(ledger, deed));
    const nora = sell(ledger, 'Nora', [at(1, 2)]);
    expect(() => apply(ledger, restore)).toThrow(/changed since/);
    expect(ledger.cell(at(1, 2)).ownerId).toBe(nora.id);
  });
});

test.each([
  [[], '1'],
  [['9', '41', '10', 'lost'], '42'],
  [['2023-014', '2024-009', '7'], '2024-010'],
  [['A-099', 'A-12'], 'A-100'],
])('after deeds %j comes %s', (numbers, next) => {
  const { ledger } = cemeteryWithSection();
  for (const deedNumber of numbers) sell(ledger, 'Amos', [], { deedNumber });
  expect(nextDeedNumber(ledger)).toBe(next);
});

test('a repeated number is found however it is written', () => {
  const { ledger } = cemeteryWithSection();
  const deed = sell(ledger, 'Amos', [], { deedNumber: 'A-007' });
  sell(ledger, 'Nora', []);
  expect(deedNumbered(ledger, 'a7')).toBe(deed);
  expect([deedNumbered(ledger, 'A-007', deed.id), deedNumbered(ledger, '')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('owners are listed by surname, with one person’s deeds together', () => {
  const { ledger, at } = cemeteryWithSection();
  sell(ledger, 'Edwin Whitlock', [], { deedNumber: '10' });
  sell(ledger, 'Zoe Ábbot', [at(2, 3)]);
  sell(ledger, 'Amos Whitlock', []);
  sell(ledger, 'WHITLOCK, Edwin', [], { deedNumber: '9' });
  const lines = (filter: string) =>
    ownerDirectory(ledger, filter).map(({ deed, first }) => `${first ? '' : '+'}${deed.name}`);
  expect(lines('')).toEqual(['Zoe Ábbot', 'Amos Whitlock', 'WHITLOCK, Edwin', '+Edwin Whitlock']);
  expect(lines('10')).toEqual(['Edwin Whitlock']);
  expect(lines('North-2-3')).toEqual(['Zoe Ábbot']);
});
