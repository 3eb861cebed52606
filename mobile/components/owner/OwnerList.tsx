import { formatDate } from '@cemetery/core/dates/partialDate';
import { ownerDirectory, type DirectoryLine } from '@cemetery/core/deeds/directory';
import { plotsOfOwner } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { deedName } from '@cemetery/core/search/describe';
import { dotted } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { CardSlice } from '@/components/search/CardSlice';
import { FilteredList } from '@/components/search/FilteredList';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow } from '@/components/ui/RecordRow';
import { useDeedActions } from '@/hooks/useDeedActions';
import { useLedger } from '@/hooks/useLedger';
import { DeedMenu } from './DeedMenu';
import { PlotLinks } from './PlotLinks';

function DeedLine({ ledger, line }: { ledger: Ledger; line: DirectoryLine }): ReactElement {
  const { deed, first, last } = line;
  const plots = plotsOfOwner(ledger, deed.id);
  return (
    <CardSlice first={first} last={last}>
      <RecordRow
        title={deed.name}
        detail={dotted(
          deedName(deed),
          formatDate(deed.purchaseDate),
          plots.length === 0 && 'no plots',
        )}
        onPress={() => router.push(`/owner/${deed.id}`)}
        trailing={<DeedMenu deed={deed} />}
      />
      <PlotLinks plots={plots} />
    </CardSlice>
  );
}

export function OwnerList(): ReactElement {
  const ledger = useLedger();
  const { add, locked } = useDeedActions();
  const [filter, setFilter] = useState('');
  const lines = useMemo(() => ownerDirectory(ledger, filter), [ledger, filter]);
  return (
    <Screen tab fill>
      <FilteredList
        label="Filter owners"
        placeholder="Name, deed or plot"
        filter={filter}
        onFilter={setFilter}
        beside={<Button label="New deed" locked={locked} onPress={() => add()} />}
        data={lines}
        renderItem={({ item }) => <DeedLine ledger={ledger} line={item} />}
        empty={
          filter.trim() ? (
            <EmptyState icon="search-outline" title="No owners found" text="Try fewer letters." />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No deeds yet"
              text="To sell a plot, tap it on the map and choose Set owner."
            >
              <Button
                label="Open the map"
                kind="secondary"
                onPress={() => router.navigate('/map')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
