import { sectionHolding } from '@cemetery/core/grid/plots';
import { toggleBlock, wholePlots, type Block } from '@cemetery/core/grid/squares';
import { sectionIdOf } from '@cemetery/core/ids';
import { cellIdField } from '@cemetery/core/records/fields';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Section } from '@cemetery/core/records/types';
import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { tell } from '@/lib/dialogs';
import { mapTarget } from '@/lib/map/target';
import { placing } from '@/lib/placing';
import { CemeteryRepository } from '@/repositories/cemeteryRepository';
import { useLatest } from './useLatest';
import { useCemetery } from './useLedger';
import { useSignal } from './useSignal';
import { syncNow } from './useSync';

export interface Choice {
  cellId: string;
  /** It was asked for from elsewhere, so the map goes to it instead of just keeping it in sight. */
  centred: boolean;
}

interface Wanted {
  sectionId?: string;
  choice?: Choice;
  selection?: ReadonlySet<string>;
}

export interface MapState {
  /** Undefined only while the cemetery has none. */
  section: Section | undefined;
  choice: Choice | null;
  /** Null unless the user is selecting. */
  selection: ReadonlySet<string> | null;
  showSection(sectionId: string): void;
  choose(cellId: string, centred?: boolean): void;
  startSelecting(cellIds?: readonly string[]): void;
  toggle(block: Block): void;
  /** Closes the sheet, or stops selecting. */
  dismiss(): void;
}

/** Takes `?plot=` out of the address once read, so that the same link works a second time. */
function usePlotLink(): void {
  const { plot } = useLocalSearchParams<{ plot?: string }>();
  const navigation = useNavigation<{ setParams(params: { plot: undefined }): void }>();
  useEffect(() => {
    if (!plot) return;
    mapTarget.set({ cellId: plot });
    navigation.setParams({ plot: undefined });
  }, [plot, navigation]);
}

/** Which section the map shows, and what is chosen or selected in it. */
export function useMapState(ledger: Ledger): MapState {
  const cemetery = useCemetery();
  const { replica } = cemetery;
  const [wanted, setWanted] = useState<Wanted>({ sectionId: cemetery.lastSectionId });
  useEffect(() => {
    if (wanted.sectionId) CemeteryRepository.rememberSection(cemetery, wanted.sectionId);
  }, [cemetery, wanted.sectionId]);
  const section = ledger.live('section', wanted.sectionId ?? '') ?? ledger.sections[0];
  // Another phone may have shrunk or deleted the section, or joined a selected plot.
  const { choice, selection: picked } = section?.id === wanted.sectionId ? wanted : ({} as Wanted);
  const isPlacing = useSignal(placing) !== null;
  const selection = useMemo(
    () => (section && picked ? new Set(wholePlots(ledger, section, picked)) : null),
    [ledger, section, picked],
  );

  const showSection = useLatest((sectionId: string) => setWanted({ sectionId }));
  const choose = useLatest((cellId: string, centred: boolean = false) =>
    setWanted({ sectionId: sectionIdOf(cellId), choice: { cellId, centred } }),
  );
  const dismiss = useLatest(() => setWanted({ sectionId: section?.id }));
  const startSelecting = useLatest((cellIds: readonly string[] = []) =>
    setWanted({ sectionId: section?.id, selection: new Set(cellIds) }),
  );
  useEffect(() => {
    if (isPlacing) dismiss();
  }, [isPlacing, dismiss]);

  const goTo = useLatest(async (cellId: string) => {
    const onMap = (): boolean =>
      cellIdField.safeParse(cellId).success && sectionHolding(replica.ledger, cellId) !== undefined;
    // A link can arrive before the section that it names.
    if (!onMap()) await syncNow();
    if (onMap()) choose(cellId, true);
    else
      await tell(
        'That plot is not on the map',
        'Its section may have been deleted or made smaller, or may not have reached this device yet.',
      );
  });
  const target = useSignal(mapTarget);
  const focused = useIsFocused();
  usePlotLink();
  useEffect(() => {
    if (!target || !focused) return;
    mapTarget.set(null);
    if ('cellId' in target) void goTo(target.cellId);
    else showSection(target.sectionId);
  }, [target, focused, goTo, showSection]);

  return {
    section,
    choice: choice && sectionHolding(ledger, choice.cellId) ? choice : null,
    selection,
    showSection,
    choose,
    dismiss,
    startSelecting,
    toggle: (block) =>
      section &&
      setWanted({
        sectionId: section.id,
        selection: toggleBlock(ledger, section, selection ?? new Set(), block),
      }),
  };
}
