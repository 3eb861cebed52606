import { editPlot, type PlotFields } from '@cemetery/core/actions/plots';
import type { Plot } from '@cemetery/core/grid/plots';
import { CAPACITY_WORDS } from '@cemetery/core/grid/plotWords';
import { changedFields } from '@cemetery/core/ops/draft';
import { CAPACITIES, FIELD_SCHEMAS } from '@cemetery/core/records/schemas';
import type { Capacity } from '@cemetery/core/records/types';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useSave } from '@/hooks/useSave';
import { goBack } from '@/lib/navigation';

const schema = FIELD_SCHEMAS.cell.pick({ capacity: true, reference: true, notes: true });
const OPTIONS = CAPACITIES.map((value) => ({ value, label: CAPACITY_WORDS[value] }));
const HOLDS: Record<Capacity, string> = {
  single: 'Holds one burial.',
  double: 'Holds two burials.',
  cremation: 'Holds two urns, and no casket.',
  family: 'Holds any number of burials.',
};

export function PlotForm({ plot }: { plot: Plot }): ReactElement {
  const save = useSave();
  const [opened] = useState<PlotFields>({
    capacity: plot.capacity,
    reference: plot.reference,
    notes: plot.notes,
  });
  const form = useForm({
    initialValues: opened,
    schema,
    onSubmit: async ({ capacity, reference, notes }) => {
      const edited = { capacity, reference: reference.trim(), notes: notes.trim() };
      const draft = editPlot(plot, changedFields(opened, edited));
      if (!(await save(draft, { done: `Saved ${plot.label}` }))) return;
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving: () => void = useLeaveWarning(form.dirty);

  return (
    <Screen
      title={`Edit plot · ${plot.label}`}
      footer={
        <Button label="Save" className="flex-1" busy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Card>
        <Segmented
          label="Capacity"
          options={OPTIONS}
          value={form.values.capacity}
          onChange={(capacity) => form.setFieldValue('capacity', capacity)}
        />
        <Text variant="small" tone="quiet">
          {HOLDS[form.values.capacity]}
        </Text>
        <TextField
          label="Old ledger reference"
          hint="This plot’s number in the old book or on the old plan. Search finds it."
          onSubmitEditing={form.submit}
          {...form.text('reference')}
        />
        <TextField label="Notes" multiline {...form.text('notes')} />
      </Card>
    </Screen>
  );
}
