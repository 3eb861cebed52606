import { sectionIdOf } from '@cemetery/core/ids';
import { doubtfulPlots, type PlannedRow } from '@cemetery/core/import/plan';
import type { SheetRow } from '@cemetery/core/import/sheet';
import { countOf } from '@cemetery/core/text/phrases';
import { useMemo, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ImportRun } from '@/hooks/useImport';
import { useLedger } from '@/hooks/useLedger';
import { confirm } from '@/lib/dialogs';
import { goHome, showSectionOnMap } from '@/lib/navigation';
import { showToast } from '@/lib/toasts';
import { ListCard } from '@/components/ui/ListCard';
import { RowLists } from './RowLists';
import { Tally } from './Tally';

interface Props {
  run: ImportRun;
  rows: PlannedRow[];
  leftOut: SheetRow[];
}

export function SummaryStep({ run, rows, leftOut }: Props): ReactElement {
  const ledger = useLedger();
  const { plots } = useMemo(() => doubtfulPlots(ledger, rows), [ledger, rows]);

  const undo = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Undo this import?',
      message: 'Its burials, reservations and new sections will be taken out again.',
      action: 'Undo import',
      danger: true,
    });
    if (sure && (await run.undo())) showToast({ message: 'The import was undone' });
  };
  const reserve = async (): Promise<void> => {
    if (await run.reserveDoubtful()) {
      showToast({ message: `${countOf(plots.length, 'plot')} reserved` });
    }
  };
  const seeMap = (): void => {
    const [cellId] = rows.find((row) => row.outcome === 'added' && row.label)?.cellIds ?? [];
    if (cellId) showSectionOnMap(sectionIdOf(cellId));
    else goHome('/map');
  };

  return (
    <Screen
      title="Import finished"
      footer={
        <>
          <Button label="Undo import" kind="secondary" className="flex-1" onPress={undo} />
          <Button label="See the map" className="flex-1" onPress={seeMap} />
        </>
      }
    >
      <Card>
        <Tally rows={rows} added="added" />
      </Card>
      <ListCard
        title="Plots that may be in use"
        items={plots}
        draw={({ label, row }) => (
          <Text>{`${label} · line ${row.line}, ${row.person.fullName || 'no name'}`}</Text>
        )}
      >
        <Text tone="quiet">
          The file names these plots, but nobody was put in them. Reserve them so that they are not
          taken for free ground.
        </Text>
        <Button label="Reserve them all" icon="bookmark-outline" onPress={reserve} />
      </ListCard>
      <RowLists rows={rows} leftOut={leftOut} onAnyway={run.addAnyway} />
    </Screen>
  );
}
