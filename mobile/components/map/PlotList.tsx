import { describeSquare } from '@cemetery/core/grid/plotWords';
import type { Survey } from '@cemetery/core/grid/survey';
import { cellIdAt } from '@cemetery/core/ids';
import type { Ledger } from '@cemetery/core/records/ledger';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { RecordRow } from '@/components/ui/RecordRow';

interface Props {
  ledger: Ledger;
  survey: Survey;
  selection: ReadonlySet<string> | null;
  /** How much of the list's foot the sheet hides. */
  covered: number;
  onPress(cellId: string): void;
}

/** The section in words and in walking order, for screen readers. It does all that a tap does. */
export function PlotList({ ledger, survey, selection, covered, onPress }: Props): ReactElement {
  const { section, plotStart } = survey;
  const starts = useMemo(
    () => Array.from(plotStart).filter((start, index) => start === index),
    [plotStart],
  );
  return (
    <FlashList
      data={starts}
      extraData={selection}
      keyExtractor={String}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 12, paddingBottom: covered + 12 }}
      renderItem={({ item }) => {
        const row = Math.floor(item / section.cols) + 1;
        const cellId = cellIdAt(section.id, row, (item % section.cols) + 1);
        const [label, detail] = describeSquare(ledger, cellId);
        return selection ? (
          <Checkbox
            label={`${label} · ${detail}`}
            checked={selection.has(cellId)}
            onChange={() => onPress(cellId)}
          />
        ) : (
          <RecordRow title={label} detail={detail} onPress={() => onPress(cellId)} />
        );
      }}
    />
  );
}
