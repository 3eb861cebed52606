import type { NumericOrder } from '@cemetery/core/dates/parseDate';
import { columnName, guessColumns, sampleOf } from '@cemetery/core/import/columns';
import { findNumericOrder } from '@cemetery/core/import/readDates';
import type { ImportSettings } from '@cemetery/core/import/readRows';
import { ROLE_LABELS, withRole, type ColumnRole } from '@cemetery/core/import/roles';
import { columnsFault, defaultSection } from '@cemetery/core/import/settings';
import { LIMITS } from '@cemetery/core/limits';
import { countOf, oneLine } from '@cemetery/core/text/phrases';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLedger } from '@/hooks/useLedger';
import { tell } from '@/lib/dialogs';
import { repaint } from '@/lib/repaint';
import type { PickedSheet } from '@/repositories/importRepository';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({
  value: value as ColumnRole,
  label,
}));
const ORDER_OPTIONS = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
] as const;

interface Props {
  file: PickedSheet;
  /** What the keeper chose before going on to the preview. */
  chosen: ImportSettings | null;
  onBack(): void;
  onNext(settings: ImportSettings): void;
}

export function ColumnsStep({
  file: { name, sheet },
  chosen,
  onBack,
  onNext,
}: Props): ReactElement {
  const ledger = useLedger();
  const [roles, setRoles] = useState(() => chosen?.roles ?? guessColumns(sheet));
  const [section, setSection] = useState(chosen?.section ?? defaultSection(ledger));
  const [answer, setAnswer] = useState<NumericOrder | null>(chosen?.order ?? null);
  const [reading, setReading] = useState(false);
  const evidence = useMemo(() => findNumericOrder(sheet, roles), [sheet, roles]);
  const order = answer ?? evidence.order;
  const needsSection = roles.includes('row') && !roles.includes('section');

  const next = async (): Promise<void> => {
    const fault = columnsFault(roles);
    if (fault) void tell('A name is needed', fault);
    else if (evidence.example && !order) {
      void tell(
        'Day first or month first?',
        `This file doesn’t show how to read dates such as ${evidence.example}. Choose under Dates.`,
      );
    } else {
      setReading(true);
      await repaint();
      onNext({ roles, order: order ?? 'month-first', section: oneLine(section) });
    }
  };

  return (
    <Screen
      title="Check the columns"
      footer={
        <>
          <Button label="Other file" kind="secondary" className="flex-1" onPress={onBack} />
          <Button label="Preview" className="flex-1" busy={reading} onPress={next} />
        </>
      }
    >
      {evidence.example && (
        <Card title="Dates">
          <Text>
            {evidence.order
              ? `The file shows how to read ${evidence.example}.`
              : `Which comes first in ${evidence.example}? The file doesn’t show it.`}
          </Text>
          <Segmented<NumericOrder>
            label="Order of day and month"
            hideLabel
            options={ORDER_OPTIONS}
            value={order}
            onChange={setAnswer}
          />
        </Card>
      )}
      {needsSection && (
        <Card>
          <TextField
            label="Section for these rows"
            hint="No column gives the section. Leave this empty to import them unplaced."
            maxLength={LIMITS.shortText}
            value={section}
            onChangeText={setSection}
          />
        </Card>
      )}
      <Card title="What each column holds">
        <Text tone="quiet">
          {name} has {countOf(sheet.rows.length, 'row')}. Correct any wrong guess.
        </Text>
        {roles.map((role, column) => (
          <View key={column} className="gap-1">
            <Picker
              label={columnName(sheet, column)}
              options={ROLE_OPTIONS}
              value={role}
              onChange={(picked) => setRoles(withRole(roles, column, picked))}
            />
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {oneLine(
                [...new Set(sampleOf(sheet, column, 20))].slice(0, 3).join(' · ').slice(0, 200),
              ) || 'Empty'}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
