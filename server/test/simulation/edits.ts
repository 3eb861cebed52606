import { cellsOfPlot } from '@cemetery/core/grid/plots';
import { cellIdAt, newId } from '@cemetery/core/ids';
import type { Edit } from '@cemetery/core/ops/draft';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Tier } from '@cemetery/core/records/types';

/** Nine cells, so that the phones keep running into each other. */
export const SIDE = 3;

const nth = (records, index) => records[index % Math.max(records.length, 1)];
const now = () => new Date().toISOString();

/** What a user might save, given what their phone shows and a random number. */
export function editsFor(ledger: Ledger, sectionId: string, n: number) {
  const row = (n % SIDE) + 1;
  const col = (Math.floor(n / SIDE) % SIDE) + 1;
  const cellId = cellIdAt(sectionId, row, col);
  const onPlot = (set): Edit[] =>
    cellsOfPlot(ledger, cellId).map(({ id }) => ({ entity: 'cell', id, set }));
  const onBurial = (set): Edit[] =>
    [nth(ledger.allStored('burial'), n)]
      .filter(Boolean)
      .map(({ id }) => ({ entity: 'burial', id, set }));
  const owner = nth(ledger.allLive('owner'), n);
  const id = newId();
  const setTier = (tier: Tier): Edit[] => [
    { entity: 'cemetery', id: ledger.cemeteryId, set: { tier } },
  ];
  return {
    bury: () => [{ entity: 'burial', id, set: { fullName: `Burial ${n}`, cellId } }],
    rename: () => onBurial({ fullName: `Renamed ${n}` }),
    move: () => onBurial({ cellId }),
    deleteBurial: () => onBurial({ deletedAt: now() }),
    restoreBurial: () => onBurial({ deletedAt: null }),
    sell: () => [{ entity: 'owner', id, set: { name: `Holder ${n}` } }, ...onPlot({ ownerId: id })],
    sellMore: () => (owner ? onPlot({ ownerId: owner.id }) : []),
    deleteDeed: () =>
      owner
        ? [
            ...ledger
              .cellsOfOwner(owner.id)
              .map((cell) => ({ entity: 'cell', id: cell.id, set: { ownerId: null } })),
            { entity: 'owner', id: owner.id, set: { deletedAt: now() } },
          ]
        : [],
    reserve: () => onPlot({ reserved: n % 2 === 0 }),
    mark: () => onPlot({ kind: n % 4 === 0 ? 'plot' : 'tree' }),
    join: () =>
      [cellId, cellIdAt(sectionId, row, (col % SIDE) + 1)].map((member) => ({
        entity: 'cell',
        id: member,
        set: { groupId: id },
      })),
    unjoin: () => onPlot({ groupId: null }),
    resize: () => [{ entity: 'section', id: sectionId, set: { rows: n % 4 === 0 ? 100 : row } }],
    toggleSection: () => [
      {
        entity: 'section',
        id: sectionId,
        set: { deletedAt: ledger.live('section', sectionId) ? now() : null },
      },
    ],
    downgrade: () => setTier(n % 2 ? 'standard' : 'solo'),
    upgrade: () => setTier('pro'),
  };
}
