import type { Growth } from '@cemetery/core/import/grounds';
import { planImport, type ImportPlan } from '@cemetery/core/import/plan';
import { readRows, type ImportSettings } from '@cemetery/core/import/readRows';
import { planFault } from '@cemetery/core/import/settings';
import type { Sheet } from '@cemetery/core/import/sheet';
import type { Section } from '@cemetery/core/records/types';
import { countOf } from '@cemetery/core/text/phrases';
import { useMemo, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLedger } from '@/hooks/useLedger';
import { ListCard } from '@/components/ui/ListCard';
import { OutcomeBadge, RowLine } from './RowLine';
import { RowLists } from './RowLists';
import { Tally } from './Tally';

const PREVIEW_ROWS = 20;

interface Props {
  sheet: Sheet;
  settings: ImportSettings;
  anyway: ReadonlySet<number>;
  onAnyway(line: number): void;
  onBack(): void;
  onConfirm(plan: ImportPlan, working: string): unknown;
}

function sizeOf({ rows, cols }: Section): string {
  return `${countOf(rows, 'row')} of ${countOf(cols, 'plot')}`;
}

function growthLine({ section, from }: Growth): ReactElement {
  return (
    <Text>
      {from
        ? `Section ${section.name} grows from ${sizeOf(from)} to ${sizeOf(section)}.`
        : `Section ${section.name} is new, with ${sizeOf(section)}.`}
    </Text>
  );
}

export function PreviewStep(props: Props): ReactElement {
  const { sheet, settings, anyway } = props;
  const ledger = useLedger();
  const rows = useMemo(() => readRows(sheet, settings), [sheet, settings]);
  const plan = useMemo(() => planImport(ledger, rows, anyway), [ledger, rows, anyway]);
  const taken = plan.counts.added + plan.counts.reserved;
  const fault = planFault(ledger, plan);
  const first = plan.rows.slice(0, PREVIEW_ROWS);
  return (
    <Screen
      title="Preview"
      footer={
        <>
          <Button label="Columns" kind="secondary" className="flex-1" onPress={props.onBack} />
          <Button
            label={`Import ${countOf(taken, 'row')}`}
            className="flex-1"
            disabled={fault !== null}
            onPress={() => props.onConfirm(plan, `Importing ${countOf(taken, 'row')}…`)}
          />
        </>
      }
    >
      <Card>
        <Tally rows={plan.rows} added="new" />
        {fault && <Callout problem>{fault}</Callout>}
      </Card>
      <ListCard title="Changes to the map" items={plan.sections} draw={growthLine} />
      <Card title={first.length < rows.length ? `The first ${PREVIEW_ROWS} rows` : 'The rows'}>
        {first.map((planned) => (
          <RowLine key={planned.row.line} planned={planned}>
            <OutcomeBadge outcome={planned.outcome} />
          </RowLine>
        ))}
      </Card>
      <RowLists
        rows={plan.rows}
        leftOut={sheet.leftOut}
        onAnyway={({ row }) => props.onAnyway(row.line)}
      />
    </Screen>
  );
}
