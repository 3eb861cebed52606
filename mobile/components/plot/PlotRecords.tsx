import { formatDate, formatLifespan } from '@cemetery/core/dates/partialDate';
import { holdersOf, type Holder } from '@cemetery/core/deeds/holders';
import type { Plot } from '@cemetery/core/grid/plots';
import { graveWords, remainsSummary } from '@cemetery/core/grid/plotWords';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Burial } from '@cemetery/core/records/types';
import { compareText } from '@cemetery/core/text/fold';
import { countOf, dotted } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { RecordRow } from '@/components/ui/RecordRow';
import { Text } from '@/components/ui/Text';

/** A common grave can hold thousands. */
const BURIALS_AT_ONCE = 30;

function yearOf({ death, burialDate }: Burial): number {
  return (death ?? burialDate)?.year ?? Number.MAX_SAFE_INTEGER;
}

function byGraveAndYear(a: Burial, b: Burial): number {
  return (
    compareText(a.cellId ?? '', b.cellId ?? '') ||
    yearOf(a) - yearOf(b) ||
    compareText(a.fullName, b.fullName)
  );
}

function Group(props: { title: string; aside?: string; children: ReactNode[] }): ReactNode {
  const { title, aside, children } = props;
  if (children.length === 0) return null;
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between">
        <Text variant="label" role="heading" aria-level={3}>
          {title}
        </Text>
        {Boolean(aside) && (
          <Text variant="small" tone="quiet">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

function holderRow({ owner, from, since, note, current }: Holder, index: number): ReactElement {
  const source = from ? `from ${from.name}${since ? ',' : ''}` : since && 'bought';
  const history = [source, formatDate(since)].filter(Boolean).join(' ');
  return (
    <RecordRow
      key={index}
      icon={current ? 'document-text-outline' : 'time-outline'}
      title={owner.name}
      detail={dotted(owner.deedNumber && `No. ${owner.deedNumber}`, history, note)}
      onPress={owner.deletedAt ? undefined : () => router.push(`/owner/${owner.id}`)}
    />
  );
}

export function PlotRecords({ ledger, plot }: { ledger: Ledger; plot: Plot }): ReactElement {
  const [shown, setShown] = useState(BURIALS_AT_ONCE);
  const burials = [...plot.burials].sort(byGraveAndYear);
  const holders = holdersOf(ledger, plot.id).reverse();
  const graveOf = ({ cellId }: Burial): string | false =>
    plot.cells.length > 1 && `grave ${graveWords(plot, cellId ?? plot.id)}`;

  return (
    <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2 px-4 pt-2">
      <Group title="Burials" aside={remainsSummary(plot)}>
        {burials.slice(0, shown).map((burial) => (
          <RecordRow
            key={burial.id}
            icon={burial.photoId ? 'camera-outline' : 'person-outline'}
            title={burial.fullName}
            detail={dotted(formatLifespan(burial), graveOf(burial))}
            onPress={() => router.push(`/burial/${burial.id}`)}
          />
        ))}
      </Group>
      {burials.length > shown && (
        <Button
          label={`Show more (${countOf(burials.length - shown, 'other')})`}
          kind="plain"
          onPress={() => setShown(shown * 2)}
        />
      )}
      <Group title="Deed">{holders.filter(({ current }) => current).map(holderRow)}</Group>
      <Group title="Earlier holders">
        {holders.filter(({ current }) => !current).map(holderRow)}
      </Group>
      <LabelledValue icon="book-outline" label="Old ledger reference" value={plot.reference} />
      <LabelledValue icon="reader-outline" label="Notes" value={plot.notes} />
    </ScrollView>
  );
}
