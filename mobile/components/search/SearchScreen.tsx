import { summarise } from '@cemetery/core/search/describe';
import { prepareSearch, search, type Hit } from '@cemetery/core/search/search';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useBurialActions } from '@/hooks/useBurialActions';
import { useLedger } from '@/hooks/useLedger';
import { FilteredList } from './FilteredList';
import { HitRow } from './HitRow';

/** Long enough for the tab to be painted first. */
const PREPARE_DELAY_MS = 30;

function Invitation(): ReactElement {
  const { addUnplaced, locked } = useBurialActions();
  return (
    <EmptyState
      icon="search-outline"
      title="Find a grave"
      text="Type a name, a year, a plot or its number in the old ledger, or a deed holder."
    >
      <Button
        label="Record an unplaced burial"
        kind="secondary"
        locked={locked}
        onPress={addUnplaced}
      />
    </EmptyState>
  );
}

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
      placeholder="Name, year or plot"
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
          <Invitation />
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
