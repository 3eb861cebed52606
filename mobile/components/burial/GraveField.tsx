import { colLabel, cellLabel } from '@cemetery/core/grid/labels';
import type { Plot } from '@cemetery/core/grid/plots';
import { positionOf } from '@cemetery/core/ids';
import type { Ledger } from '@cemetery/core/records/ledger';
import { listInWords } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { Picker } from '@/components/ui/Picker';
import { Segmented } from '@/components/ui/Segmented';

const MOST_SIDE_BY_SIDE = 3;

interface Props {
  ledger: Ledger;
  plot: Plot;
  value: string | null;
  onChange(cellId: string): void;
}

/** Which grave of a joined plot. */
export function GraveField({ ledger, plot, ...choice }: Props): ReactElement {
  const inOneRow = plot.cells.every(({ id }) => positionOf(id).row === plot.row);
  if (inOneRow && plot.cells.length <= MOST_SIDE_BY_SIDE) {
    const graves = plot.cells.map(({ id }) => ({
      value: id,
      label: `Grave ${colLabel(plot.section, positionOf(id).col)}`,
    }));
    return <Segmented label="Which grave" options={graves} {...choice} />;
  }
  const graves = plot.cells.map(({ id }) => ({
    value: id,
    label: cellLabel(ledger, id),
    detail: listInWords(ledger.burialsInCell(id).map(({ fullName }) => fullName)) || 'Empty',
  }));
  return <Picker label="Which grave" options={graves} {...choice} />;
}
