import { formatDate } from '@cemetery/core/dates/partialDate';
import { allTransfers } from '@cemetery/core/deeds/holders';
import { listCells } from '@cemetery/core/grid/labels';
import type { Ledger } from '@cemetery/core/records/ledger';
import { deedTitle } from '@cemetery/core/records/names';
import type { Owner, Transfer } from '@cemetery/core/records/types';
import { dotted } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { RecordRow } from '@/components/ui/RecordRow';

const VERBS = { transfer: 'Transferred', correction: 'Corrected' };

/** The plots that have come to a deed from another, or left it. */
export function DeedTransfers({ ledger, deed }: { ledger: Ledger; deed: Owner }): ReactElement {
  function draw({ kind, fromOwnerId, toOwnerId, cellIds, date, note }: Transfer): ReactElement {
    const leaving = fromOwnerId === deed.id;
    const otherId = leaving ? toOwnerId : fromOwnerId;
    const other = otherId ? deedTitle(ledger.stored('owner', otherId)) : 'the cemetery';
    return (
      <RecordRow
        title={`${VERBS[kind]} ${leaving ? 'to' : 'from'} ${other}`}
        detail={dotted(listCells(ledger, cellIds), formatDate(date), note)}
        onPress={otherId ? () => router.push(`/owner/${otherId}`) : undefined}
      />
    );
  }
  const transfers = allTransfers(ledger).filter(
    ({ fromOwnerId, toOwnerId }) => fromOwnerId === deed.id || toOwnerId === deed.id,
  );
  return <ListCard title="Transfers" items={transfers.reverse()} draw={draw} />;
}
