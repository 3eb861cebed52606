import { plotAt, plotsOfOwner } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { describeBurial, describeDeed, dotted, summarise } from '@cemetery/core/search/describe';
import { prepareSearch, search, type Hit } from '@cemetery/core/search/search';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow } from '@/components/ui/RecordRow';
import { Text } from '@/components/ui/Text';
import { useBurialActions } from '@/hooks/useBurialActions';
import { useLedger } from '@/hooks/useLedger';
import { showOnMap } from '@/lib/navigation';
import { CardSlice } from './CardSlice';
import { FilteredList } from './FilteredList';

/** Long enough for the tab to be painted first. */
const PREPARE_DELAY_MS = 30;

function open(ledger: Ledger, hit: Hit): void {
  Keyboard.dismiss();
  if (hit.kind === 'plot') return showOnMap(hit.id);
  const { id } = hit.record;
  const cellId = hit.kind === 'burial' ? hit.record.cellId : plotsOfOwner(ledger, id)[0]?.id;
  if (cellId) showOnMap(cellId);
  else router.push(hit.kind === 'burial' ? `/burial/${id}` : `/owner/${id}`);
}

function wordsFor(ledger: Ledger, hit: Hit): { title: string; detail: string } {
  if (hit.kind === 'plot') {
    const { label = '', reference, status } = plotAt(ledger, hit.id) ?? {};
    return { title: label, detail: dotted(`No burial, ${status}`, reference) };
  }
  if (hit.kind === 'deed')
    return { title: hit.record.name, detail: describeDeed(ledger, hit.record) };
  const { fullName, otherNames } = hit.record;
  return {
    title: otherNames ? `${fullName} (${otherNames})` : fullName,
    detail: describeBurial(ledger, hit.record),
  };
}

const ICONS = {
  burial: 'person-outline',
  deed: 'document-text-outline',
  plot: 'grid-outline',
} as const;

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
    ({ item }: { item: Hit }) => (
      <CardSlice>
        <RecordRow
          icon={ICONS[item.kind]}
          {...wordsFor(ledger, item)}
          onPress={() => open(ledger, item)}
        />
      </CardSlice>
    ),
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
