import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { useLedger } from '@/hooks/useLedger';
import { useMapState } from '@/hooks/useMapState';
import { useSectionEditor } from '@/hooks/useSectionEditor';
import { useSignal } from '@/hooks/useSignal';
import { placing } from '@/lib/placing';
import { PlacingBar } from './PlacingBar';
import { SectionMap } from './SectionMap';
import { UnplacedButton } from './UnplacedButton';

function NoSections({ unplaced }: { unplaced: number }): ReactElement {
  const openEditor = useSectionEditor();
  const locked = useRefusal('sections') !== null;
  const noImport = useRefusal('import');
  const guard = useGuard();
  const waiting = useSignal(placing);
  return (
    <EmptyState
      icon="grid-outline"
      title="Add your first section"
      text="A section is a block of the ground, drawn as rows of plots. Copy it from the old plan; it can be changed later."
    >
      <Button label="Add section" locked={locked} onPress={() => openEditor()} />
      <Button
        label="Import a spreadsheet"
        kind="secondary"
        locked={noImport !== null}
        onPress={() => guard(noImport) && router.push('/import')}
      />
      {unplaced > 0 ? (
        <UnplacedButton count={unplaced} />
      ) : (
        <Button
          label="Record a burial with no plot"
          kind="plain"
          onPress={() => router.push('/burial/unplaced')}
        />
      )}
      {waiting && <PlacingBar description={waiting.description} />}
    </EmptyState>
  );
}

export function MapScreen(): ReactElement {
  const ledger = useLedger();
  const state = useMapState(ledger);
  const { section } = state;
  return (
    <Screen tab fill={section !== undefined}>
      {section ? (
        <SectionMap ledger={ledger} section={section} state={state} />
      ) : (
        <NoSections unplaced={ledger.unplacedBurials().length} />
      )}
    </Screen>
  );
}
