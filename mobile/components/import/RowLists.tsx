import type { PlannedRow } from '@cemetery/core/import/plan';
import type { SheetRow } from '@cemetery/core/import/sheet';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ListCard } from '@/components/ui/ListCard';
import { RowLine } from './RowLine';

interface Props {
  rows: PlannedRow[];
  leftOut: SheetRow[];
  onAnyway(row: PlannedRow): void;
}

function plainLine(planned: PlannedRow): ReactElement {
  return <RowLine planned={planned} />;
}

/** Every line of the file that doesn't go in just as it is written. */
export function RowLists({ rows, leftOut, onAnyway }: Props): ReactElement {
  return (
    <>
      <ListCard
        title="Errors"
        items={rows.filter(({ outcome }) => outcome === 'error')}
        draw={plainLine}
      >
        <Text tone="quiet">
          These are not imported. Correct them in the file and import it again.
        </Text>
      </ListCard>
      <ListCard
        title="Skipped as repeats"
        items={rows.filter(({ outcome }) => outcome === 'skipped')}
        draw={(planned) => (
          <RowLine planned={planned}>
            <Button
              label="Add anyway"
              aria-label={`Add anyway: line ${planned.row.line}`}
              kind="secondary"
              onPress={() => onAnyway(planned)}
            />
          </RowLine>
        )}
      />
      <ListCard
        title="Not read in full"
        items={rows.filter(({ row, flags }) => flags.length > 0 && row.flags.length > 0)}
        draw={plainLine}
      >
        <Text tone="quiet">These are imported, with the file’s wording in their notes.</Text>
      </ListCard>
      <ListCard
        title="Places to check"
        items={rows.filter(({ row, flags }) => flags.length > row.flags.length)}
        draw={plainLine}
      >
        <Text tone="quiet">
          These are imported, with the place as the file gives it. Place unplaced burials from the
          Map tab: until then, the plots they lie in may show as available.
        </Text>
      </ListCard>
      <ListCard
        title="Titles and totals left out"
        items={leftOut}
        draw={({ line, cells }) => (
          <Text numberOfLines={3}>{`Line ${line}: ${cells.filter(Boolean).join(', ')}`}</Text>
        )}
      />
    </>
  );
}
