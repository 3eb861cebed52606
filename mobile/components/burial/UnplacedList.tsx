import { formatLifespan } from '@cemetery/core/dates/partialDate';
import type { Burial } from '@cemetery/core/records/types';
import { unplacedGroups, type UnplacedGroup } from '@cemetery/core/search/unplaced';
import { formatCount } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardSlice } from '@/components/search/CardSlice';
import { FilteredList } from '@/components/search/FilteredList';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordRow } from '@/components/ui/RecordRow';
import { Text } from '@/components/ui/Text';
import { useBurialActions } from '@/hooks/useBurialActions';
import { useLedger } from '@/hooks/useLedger';

/** A group's heading, or one of its burials. */
interface Line {
  group: UnplacedGroup;
  burial?: Burial;
}

export function UnplacedList(): ReactElement {
  const ledger = useLedger();
  const { place, addUnplaced, locked } = useBurialActions();
  const [filter, setFilter] = useState('');
  const lines = useMemo(
    () =>
      unplacedGroups(ledger, filter).flatMap((group): Line[] => [
        { group },
        ...group.burials.map((burial) => ({ group, burial })),
      ]),
    [ledger, filter],
  );

  function drawHeading({ note, burials }: UnplacedGroup): ReactElement {
    const label = `Place all ${formatCount(burials.length)}`;
    return (
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          {note || 'No location note'}
        </Text>
        {Boolean(note) && burials.length > 1 && (
          <Button
            label={label}
            aria-label={`${label} of ${note}`}
            locked={locked}
            onPress={() => place(burials)}
          />
        )}
      </View>
    );
  }

  function drawBurial(burial: Burial): ReactElement {
    return (
      <RecordRow
        title={burial.fullName}
        detail={formatLifespan(burial)}
        onPress={() => router.push(`/burial/${burial.id}`)}
        trailing={
          <Button
            label="Place"
            aria-label={`Place ${burial.fullName}`}
            kind="secondary"
            locked={locked}
            onPress={() => place([burial])}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Unplaced burials"
      fill
      footer={
        <Button
          label="Record an unplaced burial"
          kind="secondary"
          className="flex-1"
          locked={locked}
          onPress={addUnplaced}
        />
      }
    >
      <FilteredList
        label="Filter unplaced burials"
        placeholder="Name or location note"
        filter={filter}
        onFilter={setFilter}
        data={lines}
        getItemType={({ burial }) => (burial ? 'burial' : 'heading')}
        renderItem={({ item: { group, burial } }) => (
          <CardSlice first={!burial} last={burial === group.burials.at(-1)}>
            {burial ? drawBurial(burial) : drawHeading(group)}
          </CardSlice>
        )}
        empty={
          filter ? (
            <EmptyState icon="search-outline" title="No burials found" text="Try fewer letters." />
          ) : (
            <EmptyState
              icon="checkmark-circle-outline"
              title="Every burial has its plot"
              text="One whose place is unknown can be recorded here, and placed when you find it."
            />
          )
        }
      />
    </Screen>
  );
}
