import { loadRefusal } from '@cemetery/core/export/jsonLoad';
import { burialsWithPhotos } from '@cemetery/core/export/photosZip';
import { countOf, formatCount } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { MenuCard } from '@/components/ui/MenuCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useGuard } from '@/hooks/useAccess';
import { useRejections } from '@/hooks/useAttention';
import { useExporter } from '@/hooks/useExports';
import { useLedger } from '@/hooks/useLedger';
import { useLoadRecords } from '@/hooks/useLoadRecords';
import { tell } from '@/lib/dialogs';

export function ExportScreen(): ReactElement {
  const ledger = useLedger();
  const guard = useGuard();
  const { fraction, start, stop } = useExporter();
  const load = useLoadRecords();
  const photos = burialsWithPhotos(ledger).length;
  const { here = [], elsewhere } = useRejections();
  const turnedDown = here.length + elsewhere.length;

  const exporting = fraction !== null;
  const progress = fraction ?? load.fraction;
  if (progress !== null) {
    return (
      <Screen title="Export" back={false}>
        <Card>
          <ProgressBar
            label={exporting ? 'Making the file' : 'Loading the file. Keep the app open.'}
            fraction={progress}
          />
          {exporting && <Button label="Stop" kind="secondary" onPress={stop} />}
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title="Export">
      {turnedDown > 0 && (
        <Callout>
          Exports leave out {countOf(turnedDown, 'turned-down change')}. See More → Needs attention
          first.
        </Callout>
      )}
      <MenuCard
        icon="list-outline"
        title="Burials (CSV)"
        text="One spreadsheet, with a row for each burial"
        onPress={() => start('burials')}
      />
      <MenuCard
        icon="albums-outline"
        title="All spreadsheets (ZIP)"
        text="Burials, every plot, deeds, transfers and sections"
        onPress={() => start('spreadsheets')}
      />
      <MenuCard
        icon="archive-outline"
        title="Full copy (JSON)"
        text="Every record, in a file that this app can load again"
        onPress={() => start('records')}
      />
      <MenuCard
        icon="images-outline"
        title="Photos (ZIP)"
        text="Named as in the spreadsheet. This may need a connection"
        badge={<Badge text={formatCount(photos)} />}
        onPress={() => (photos > 0 ? start('photos') : tell('There are no photos yet'))}
      />
      <MenuCard
        icon="push-outline"
        title="Load a full copy"
        text="Fill an empty cemetery from a JSON file"
        onPress={() => guard(loadRefusal(ledger)) && load.start()}
      />
    </Screen>
  );
}
