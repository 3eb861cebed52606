import { changedFields } from '@cemetery/core/ops/draft';
import { FIELD_SCHEMAS } from '@cemetery/core/records/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useLedger } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';
import { showToast } from '@/lib/toasts';

const FIELDS = FIELD_SCHEMAS.cemetery.shape;
const typed = z.string().trim();
const schema = z.object({
  name: typed.pipe(FIELDS.name),
  town: typed.pipe(FIELDS.town),
  currency: typed.toUpperCase().pipe(FIELDS.currency),
});

export function DetailsForm(): ReactElement {
  const { id, name, town, currency } = useLedger().cemetery;
  const save = useSave();
  const form = useForm({
    initialValues: { name, town, currency },
    schema,
    onSubmit: async (values, { resetForm }) => {
      const set: Partial<typeof values> = changedFields(opened, values);
      const edits = [{ entity: 'cemetery' as const, id, set }];
      if (!(await save({ title: 'Change the cemetery’s details', edits }))) return;
      resetForm({ values });
      showToast({ message: 'Saved' });
    },
  });
  const opened: object = form.initialValues;
  useLeaveWarning(form.dirty);
  return (
    <Card title="Details">
      <TextField label="Cemetery name" required autoCapitalize="words" {...form.text('name')} />
      <TextField label="Town" autoCapitalize="words" {...form.text('town')} />
      <TextField
        label="Currency"
        hint="Such as USD, CAD, GBP or EUR. Prices already entered are not converted."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.text('currency')}
      />
      <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />
    </Card>
  );
}
