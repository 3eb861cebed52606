import { deletedItems, type DeletedItem } from '@cemetery/core/actions/deleted';
import { listCells } from '@cemetery/core/grid/labels';
import type { Ledger } from '@cemetery/core/records/ledger';
import { deedName, describeBurial } from '@cemetery/core/search/describe';
import { matches, queryOf, searchable } from '@cemetery/core/search/words';
import { countOf, dotted } from '@cemetery/core/text/phrases';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { CardSlice } from '@/components/search/CardSlice';
import { FilteredList } from '@/components/search/FilteredList';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow } from '@/components/ui/RecordRow';
import { useRefusal } from '@/hooks/useAccess';
import { useLedger } from '@/hooks/useLedger';
import { RESTORE_ABILITIES, useRestore } from '@/hooks/useRestore';

function nameOf({ entity, record }: DeletedItem): string {
  return entity === 'burial' ? record.fullName : record.name;
}

function describe(ledger: Ledger, { entity, record }: DeletedItem): string {
  if (entity === 'burial') return dotted('Burial', describeBurial(ledger, record));
  if (entity === 'owner')
    return dotted(deedName(record), listCells(ledger, record.releasedCellIds));
  return dotted('Section', `${countOf(record.rows, 'row')} of ${record.cols}`);
}

function DeletedRow({ ledger, item }: { ledger: Ledger; item: DeletedItem }): ReactElement {
  const restore = useRestore();
  const { entity, record } = item;
  const locked = useRefusal(RESTORE_ABILITIES[entity]) !== null;
  return (
    <CardSlice>
      <RecordRow
        title={nameOf(item)}
        detail={`${describe(ledger, item)}\nDeleted ${format(record.deletedAt ?? 0, 'd MMM yyyy')}`}
        onPress={entity === 'section' ? undefined : () => router.push(`/${entity}/${record.id}`)}
        trailing={
          <Button
            label="Restore"
            aria-label={`Restore ${nameOf(item)}`}
            kind="secondary"
            locked={locked}
            onPress={() => restore(item)}
          />
        }
      />
    </CardSlice>
  );
}

export function DeletedList(): ReactElement {
  const ledger = useLedger();
  const [filter, setFilter] = useState('');
  const items = deletedItems(ledger);
  const named = useMemo(
    () => items.map((item) => ({ item, text: searchable(nameOf(item)) })),
    [items],
  );
  const query = queryOf(filter);
  return (
    <Screen title="Recently deleted" fill>
      <FilteredList
        label="Filter deleted records"
        placeholder="Name"
        filter={filter}
        onFilter={setFilter}
        data={named.filter(({ text }) => matches(text, query))}
        renderItem={({ item: { item } }) => <DeletedRow ledger={ledger} item={item} />}
        empty={
          <EmptyState
            icon="trash-outline"
            title={items.length > 0 ? 'Nothing matches' : 'Nothing has been deleted'}
            text="Deleted burials, deeds and sections wait here, and can be brought back at any time."
          />
        }
      />
    </Screen>
  );
}
