import { BURIAL_DATES } from '@cemetery/core/actions/burialsForm';
import { formatDate } from '@cemetery/core/dates/partialDate';
import { cellLabel } from '@cemetery/core/grid/labels';
import { plotAt } from '@cemetery/core/grid/plots';
import { graveWords, REMAINS_WORDS } from '@cemetery/core/grid/plotWords';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Burial } from '@cemetery/core/records/types';
import { dotted } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeletedNotice } from '@/components/deleted/DeletedNotice';
import { HeadstonePhoto } from '@/components/photo/HeadstonePhoto';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { MenuButton } from '@/components/ui/MenuButton';
import { RecordRow } from '@/components/ui/RecordRow';
import { Text } from '@/components/ui/Text';
import { useBurialActions } from '@/hooks/useBurialActions';
import { useLedger } from '@/hooks/useLedger';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { showOnMap } from '@/lib/navigation';
import { DATE_LABELS } from './labels';

function PlotRow({ ledger, cellId }: { ledger: Ledger; cellId: string }): ReactElement {
  const plot = plotAt(ledger, cellId);
  const grave = cellLabel(ledger, cellId);
  if (!plot) return <RecordRow icon="grid-outline" title={grave} detail="No longer on the map" />;
  return (
    <RecordRow
      icon="grid-outline"
      title={plot.label}
      detail={dotted(
        plot.cells.length > 1 && `Grave ${graveWords(plot, cellId)}`,
        'Show on the map',
      )}
      onPress={() => showOnMap(cellId)}
    />
  );
}

export function BurialDetail({ burial }: { burial: Burial }): ReactElement {
  const ledger = useLedger();
  const actions = useBurialActions();
  const openHistory = useOpenHistory();
  const { cellId, fullName, remains, photoId } = burial;
  const live = !burial.deletedAt;

  const footer = (
    <>
      <Button
        label={cellId ? 'Move' : 'Place on the map'}
        kind="secondary"
        className="flex-1"
        locked={actions.locked}
        onPress={() => actions.place([burial])}
      />
      <Button
        label="Edit"
        className="flex-1"
        locked={actions.locked}
        onPress={() => actions.edit(burial)}
      />
    </>
  );

  return (
    <Screen title="Burial" footer={live && footer}>
      {!live && <DeletedNotice item={{ entity: 'burial', record: burial }} />}
      <Card>
        <View className="flex-row items-start">
          <Text variant="title" role="heading" aria-level={2} className="flex-1 pt-1">
            {fullName}
          </Text>
          <MenuButton
            title={fullName}
            items={[
              { label: 'History', run: () => openHistory(burial.id) },
              live &&
                cellId !== null && { label: 'Make unplaced', run: () => actions.unplace(burial) },
              live && { label: 'Delete', danger: true, run: () => actions.remove(burial) },
            ]}
          />
        </View>
        {(remains || burial.veteran || !cellId) && (
          <View className="flex-row flex-wrap gap-2">
            {!cellId && <Badge text="Unplaced" look="reserved" />}
            {remains && <Badge text={REMAINS_WORDS[remains]} />}
            {burial.veteran && <Badge text="Veteran" look="olive" />}
          </View>
        )}
        {cellId && <PlotRow ledger={ledger} cellId={cellId} />}
        <LabelledValue icon="location-outline" label="Location note" value={burial.locationNote} />
        {BURIAL_DATES.map((name) => (
          <LabelledValue
            key={name}
            icon="calendar-outline"
            label={DATE_LABELS[name]}
            value={formatDate(burial[name], 'long')}
          />
        ))}
        <LabelledValue icon="person-outline" label="Other names" value={burial.otherNames} />
        <LabelledValue icon="albums-outline" label="Filed under" value={burial.surname} />
        <LabelledValue icon="business-outline" label="Funeral home" value={burial.funeralHome} />
        <LabelledValue icon="book-outline" label="Officiant" value={burial.officiant} />
        <LabelledValue icon="text-outline" label="Inscription" value={burial.inscription} />
        <LabelledValue icon="reader-outline" label="Notes" value={burial.notes} />
      </Card>
      {photoId && (
        <Card title="Headstone">
          <HeadstonePhoto photoId={photoId} />
          <Text tone="quiet">
            {burial.photoPublic
              ? 'Goes on the public page when you publish.'
              : 'Not shown on the public page.'}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
