import type { OwnerEntry } from '@cemetery/core/actions/deedsForm';
import type { ReactElement } from 'react';
import { DateField } from '@/components/date/DateField';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import type { Form } from '@/hooks/useForm';

const KINDS = [
  { value: 'transfer', label: 'Transfer' },
  { value: 'correction', label: 'Correction' },
] as const;

const MEANINGS = {
  transfer: 'A transfer keeps the earlier holder in the plot’s chain of holders.',
  correction: 'A correction says that the earlier holder was entered by mistake.',
};

/** Why a plot that has an owner gets another. */
export function HandoverFields({
  form,
  holders,
}: {
  form: Form<OwnerEntry>;
  holders: string;
}): ReactElement {
  const { kind } = form.values;
  const { hold, focus } = useFieldFocus(form, ['date', 'note']);
  return (
    <Card title="Why it changes hands">
      <Text>Now held by {holders}.</Text>
      <Segmented
        label="Why it changes hands"
        hideLabel
        options={KINDS}
        value={kind}
        onChange={(chosen) => void form.setFieldValue('kind', chosen)}
      />
      <Text variant="small" tone="quiet">
        {kind ? MEANINGS[kind] : `${MEANINGS.transfer} ${MEANINGS.correction}`}
      </Text>
      {kind === 'transfer' && (
        <DateField
          ref={hold('date')}
          onNext={focus('note')}
          label="Transferred"
          form={form}
          name="date"
        />
      )}
      {kind && <TextField ref={hold('note')} label="Note" {...form.text('note')} />}
    </Card>
  );
}
