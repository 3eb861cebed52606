import { formatDate } from '@cemetery/core/dates/partialDate';
import { plotsOfOwner, type Plot } from '@cemetery/core/grid/plots';
import type { Owner } from '@cemetery/core/records/types';
import { formatPrice } from '@cemetery/core/text/money';
import { listInWords } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeletedNotice } from '@/components/deleted/DeletedNotice';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { RecordRow } from '@/components/ui/RecordRow';
import { Text } from '@/components/ui/Text';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { useDeedActions } from '@/hooks/useDeedActions';
import { useLedger } from '@/hooks/useLedger';
import { goBack, showOnMap } from '@/lib/navigation';
import { DeedMenu } from './DeedMenu';
import { DeedTransfers } from './DeedTransfers';
import { RepeatedNumber } from './RepeatedNumber';

function drawPlot({ id, label, burials, reserved }: Plot): ReactElement {
  const names = listInWords(burials.map(({ fullName }) => fullName));
  return (
    <RecordRow
      icon="grid-outline"
      title={label}
      detail={names || (reserved ? 'Reserved' : 'No burial')}
      onPress={() => showOnMap(id)}
    />
  );
}

function DeedButtons({ deed, holdsPlots }: { deed: Owner; holdsPlots: boolean }): ReactElement {
  const { edit, transfer, locked } = useDeedActions();
  const printRefusal = useRefusal('deedPdf');
  const guard = useGuard();
  const print = (): void => router.push({ pathname: '/report/deed', params: { ownerId: deed.id } });
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      <Button
        label="Edit"
        kind="secondary"
        className="grow"
        locked={locked}
        onPress={() => edit(deed)}
      />
      {holdsPlots && (
        <Button
          label="Transfer"
          kind="secondary"
          className="grow"
          locked={locked}
          onPress={() => transfer(deed)}
        />
      )}
      <Button
        label="Deed PDF"
        className="grow"
        locked={printRefusal !== null}
        onPress={() => guard(printRefusal) && print()}
      />
    </View>
  );
}

export function DeedDetail({ deed }: { deed: Owner }): ReactElement {
  const ledger = useLedger();
  const plots = plotsOfOwner(ledger, deed.id);
  const live = !deed.deletedAt;
  return (
    <Screen title="Deed" footer={live && <DeedButtons deed={deed} holdsPlots={plots.length > 0} />}>
      {!live && <DeletedNotice item={{ entity: 'owner', record: deed }} />}
      <Card>
        <View className="flex-row items-start">
          <Text variant="title" role="heading" aria-level={2} className="flex-1 pt-1">
            {deed.name}
          </Text>
          <DeedMenu deed={deed} onDeleted={goBack} />
        </View>
        <LabelledValue icon="document-text-outline" label="Deed number" value={deed.deedNumber} />
        <RepeatedNumber deedNumber={deed.deedNumber} ownId={deed.id} />
        <LabelledValue icon="call-outline" label="Contact" value={deed.contact} />
        <LabelledValue
          icon="calendar-outline"
          label="Purchased"
          value={formatDate(deed.purchaseDate, 'long')}
        />
        <LabelledValue
          icon="cash-outline"
          label="Price paid"
          value={formatPrice(deed.priceCents, ledger.cemetery.currency)}
        />
      </Card>
      <ListCard title="Plots" items={plots} draw={drawPlot} />
      {live && plots.length === 0 && (
        <Callout>
          This deed holds no plots. To give it one, tap the plot on the map, choose Set owner, then
          Existing deed.
        </Callout>
      )}
      <DeedTransfers ledger={ledger} deed={deed} />
    </Screen>
  );
}
