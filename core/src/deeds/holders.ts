import type { PartialDate } from '../dates/partialDate';
import { cellsOfPlot } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Owner, Transfer } from '../records/types';
import { compareText } from '../text/fold';

/** One link in a plot's chain of holders. */
export interface Holder {
  owner: Owner;
  /** Who passed the plot to them; null where the cemetery sold it. */
  from: Owner | null;
  /** The date of that transfer or sale. */
  since: PartialDate | null;
  note: string;
  /** Whether they hold it now. */
  current: boolean;
}

function sortTransfers(ledger: Ledger): Transfer[] {
  return ledger
    .allLive('transfer')
    .sort((a, b) => compareText(a.recordedAt, b.recordedAt) || compareText(a.id, b.id));
}

/** Transfers and corrections in the order in which they were recorded. */
export function allTransfers(ledger: Ledger): readonly Transfer[] {
  return ledger.derive(sortTransfers, ['transfer']);
}

function buyer(owner: Owner): Holder {
  return { owner, from: null, since: owner.purchaseDate, note: '', current: false };
}

/** The plot's holders, earliest first. A holder who was entered by mistake is left out. */
export function holdersOf(ledger: Ledger, cellId: string): Holder[] {
  const cells = cellsOfPlot(ledger, cellId);
  const cellIds = new Set(cells.map(({ id }) => id));
  const ownerOf = (id: string | null): Owner | null => (id && ledger.stored('owner', id)) || null;
  const chain: Holder[] = [];
  let holding: Holder | undefined;

  for (const transfer of allTransfers(ledger)) {
    if (!transfer.cellIds.some((id) => cellIds.has(id))) continue;
    const [from, to] = [ownerOf(transfer.fromOwnerId), ownerOf(transfer.toOwnerId)];
    // Graves that were transferred one by one, and joined later, tell the same story twice.
    if (to && holding?.owner === to) continue;
    if (from && holding?.owner !== from) chain.push((holding = buyer(from)));
    const { date, note, kind } = transfer;
    if (kind === 'transfer') {
      holding = to ? { owner: to, from, since: date, note, current: false } : undefined;
    } else {
      const mistaken = holding && chain.pop();
      holding = to ? (mistaken?.from ? { ...mistaken, owner: to } : buyer(to)) : undefined;
    }
    if (holding) chain.push(holding);
  }

  for (const ownerId of new Set(cells.map((cell) => cell.ownerId))) {
    const owner = ownerOf(ownerId);
    if (!owner) continue;
    if (holding?.owner === owner) holding.current = true;
    else chain.push({ ...buyer(owner), current: true });
  }
  return chain;
}
