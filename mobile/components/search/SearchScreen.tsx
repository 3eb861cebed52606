import { summarise } from '@cemetery/core/search/describe';
import { prepareSearch, search, type Hit } from '@cemetery/core/search/search';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useLedger } from '@/hooks/useLedger';
import { FilteredList } from './FilteredList';
import { HitRow } from './HitRow';

/** Long enough for the tab to be painted first. */
const PREPARE_DELAY_MS = 30;

function SearchList(): ReactElement {
  const ledger = useLedger();
  const [typed, setTyped] = useState('');
  const hits = useMemo(() => search(ledger, typed), [ledger, typed]);
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(ledger), PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ledger]);

  const renderItem = useCallback(
    ({ item }: { item: Hit }) => <HitRow ledger={ledger} hit={item} />,
    [ledger],
  );

  return (
    <FilteredList
      label="Search"
      placeholder="Name, year, plot or deed holder"
      filter={typed}
      onFilter={setTyped}
      above={
        <Text variant="small" tone="bark" aria-live="polite" testID="search-summary">
          {hits.length > 0 ? summarise(hits) : ' '}
        </Text>
      }
      data={hits}
      renderItem={renderItem}
      empty={
        typed.trim() ? (
          <EmptyState
            icon="search-outline"
            title="No burials found"
            text="Check the spelling, or try only the first few letters of the surname."
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No burials yet"
            text="Tap a plot on the map and choose Add burial. It can then be found here by name, year or plot."
          />
        )
      }
    />
  );
}

export function SearchScreen(): ReactElement {
  return (
    <Screen tab fill>
      <SearchList />
    </Screen>
  );
}
