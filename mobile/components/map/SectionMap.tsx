import { blockAround, cellIdOfSquare, squareOfCell } from '@cemetery/core/grid/squares';
import { surveySection } from '@cemetery/core/grid/survey';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Section } from '@cemetery/core/records/types';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlotBody } from '@/components/plot/PlotBody';
import { PlotHeader } from '@/components/plot/PlotHeader';
import { RAISED } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsWide } from '@/hooks/useIsWide';
import type { MapState } from '@/hooks/useMapState';
import { usePlaceBurials } from '@/hooks/usePlaceBurials';
import { useSectionEditor } from '@/hooks/useSectionEditor';
import { useSignal } from '@/hooks/useSignal';
import { useSize } from '@/hooks/useSize';
import { placing } from '@/lib/placing';
import { BottomSheet } from './BottomSheet';
import { Legend } from './Legend';
import { MapCanvas } from './MapCanvas';
import { MapToolbar } from './MapToolbar';
import { PlacingBar } from './PlacingBar';
import { PlotList } from './PlotList';
import { SectionChips } from './SectionChips';
import { SelectionBar } from './SelectionBar';
import { SidePanel } from './SidePanel';
import { UnplacedButton } from './UnplacedButton';

/** Kept clear between the chosen plot and the sheet. */
const ABOVE_SHEET = 10;

interface Props {
  ledger: Ledger;
  section: Section;
  state: MapState;
}

/** The Map tab once there is a section: chips, the grid, the legend, and the chosen plot. */
export function SectionMap({ ledger, section, state }: Props): ReactElement {
  const { choice, selection, choose, dismiss } = state;
  const wide = useIsWide();
  const waiting = useSignal(placing);
  const place = usePlaceBurials();
  const openEditor = useSectionEditor();
  const survey = useMemo(() => surveySection(ledger, section), [ledger, section]);
  const unplaced = useMemo(() => ledger.unplacedBurials().length, [ledger]);
  const [listed, setListed] = useState(false);
  const [card, measureCard] = useSize();
  const [foot, measureFoot] = useSize();
  const [sheet, measureSheet] = useSize();
  const sheetOpen = choice !== null && !wide;
  const covered = sheetOpen
    ? Math.max(0, (sheet?.height ?? 0) + ABOVE_SHEET - (foot?.height ?? 0))
    : 0;
  useBackButton(waiting ? () => placing.set(null) : choice || selection ? dismiss : null);

  function press(cellId: string): void {
    if (waiting) void place(cellId).then((placed) => placed && choose(cellId));
    else if (selection) state.toggle(blockAround([squareOfCell(section, cellId)]));
    else choose(cellId);
  }

  const tools = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit section"
        onPress={() => openEditor(section.id)}
      />
      <IconButton
        icon={listed ? 'grid-outline' : 'list-outline'}
        label={listed ? 'Show as a map' : 'Show as a list'}
        onPress={() => setListed(!listed)}
      />
      <UnplacedButton count={unplaced} />
    </>
  );
  const header = choice && (
    <PlotHeader
      ledger={ledger}
      cellId={choice.cellId}
      onSelect={state.startSelecting}
      onClose={dismiss}
    />
  );
  const body = choice && <PlotBody ledger={ledger} cellId={choice.cellId} />;
  const selectionBar = selection && (
    <SelectionBar
      ledger={ledger}
      selection={selection}
      onDone={(joined) => (joined ? choose(joined) : dismiss())}
    />
  );

  return (
    <View className="flex-1 overflow-hidden px-3 pt-3 wide:flex-row wide:gap-4 wide:px-4 wide:pt-4">
      <View className="flex-1">
        <View className="mb-3 flex-row items-center gap-2">
          <SectionChips
            sections={ledger.sections}
            shownId={section.id}
            onShow={state.showSection}
          />
          {!waiting && (
            <Chip
              label={selection ? 'Done' : 'Select'}
              selected={selection !== null}
              onPress={() => (selection ? dismiss() : state.startSelecting())}
            />
          )}
        </View>
        <View className="flex-1 rounded-2xl bg-card" style={RAISED} onLayout={measureCard}>
          {listed ? (
            <>
              <PlotList
                key={section.id}
                {...{ ledger, survey, selection, covered }}
                onPress={press}
              />
              <MapToolbar hidden={covered > 0} tools={tools} />
            </>
          ) : (
            card && (
              <MapCanvas
                key={[section.id, section.rows, section.cols, section.corner, wide].join()}
                {...{ ledger, survey, card, covered, choice, selection, tools }}
                onPress={(square) => press(cellIdOfSquare(section, square))}
                onDoubleTap={() => sheetOpen && dismiss()}
                onHold={() => !waiting && !selection && state.startSelecting()}
                onBlock={(block) => !waiting && state.toggle(block)}
                onDismiss={dismiss}
              />
            )
          )}
        </View>
        <View className="py-3 wide:pb-4" onLayout={measureFoot}>
          {waiting ? (
            <PlacingBar description={waiting.description} />
          ) : (
            (!wide && selectionBar) || <Legend counts={survey.counts} />
          )}
        </View>
      </View>
      {wide && (
        <View className="w-96 pb-4">
          {selectionBar ?? <SidePanel header={header}>{body}</SidePanel>}
        </View>
      )}
      {sheetOpen && (
        <BottomSheet header={header} onLayout={measureSheet} onClose={dismiss}>
          {body}
        </BottomSheet>
      )}
    </View>
  );
}
