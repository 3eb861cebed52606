import { BURIAL_DATES, type BurialEntry } from '@cemetery/core/actions/burialsForm';
import type { Plot } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { DateField } from '@/components/date/DateField';
import { PhotoField } from '@/components/photo/PhotoField';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import { FurtherFields } from './FurtherFields';
import { GraveField } from './GraveField';
import { NameField } from './NameField';
import { DATE_LABELS, REMAINS_LABELS } from './labels';

const REMAINS = (['casket', 'cremains'] as const).map((value) => ({
  value,
  label: REMAINS_LABELS[value],
}));

const TYPING_ORDER = ['fullName', ...BURIAL_DATES] as const;

interface Props {
  form: Form<BurialEntry>;
  ledger: Ledger;
  plot: Plot | undefined;
  autoFocus: boolean;
  /** The Enter key in the last date. */
  onLastEnter?(): void;
}

export function BurialFields({ form, ledger, plot, autoFocus, onLastEnter }: Props): ReactElement {
  const { values, errors, submitCount, isSubmitting, setFieldValue } = form;
  const inputs = useRef<(TextInput | null)[]>([]);
  const hold = (index: number) => (input: TextInput | null) => void (inputs.current[index] = input);
  const focus = (index: number) => () => inputs.current[index]?.focus();

  // A refused save goes to its first mistake, which may have been scrolled out of sight.
  const answered = useRef(0);
  useEffect(() => {
    if (isSubmitting || answered.current === submitCount) return;
    answered.current = submitCount;
    inputs.current[TYPING_ORDER.findIndex((name) => errors[name])]?.focus();
  }, [errors, isSubmitting, submitCount]);

  return (
    <Card>
      <NameField ref={hold(0)} form={form} autoFocus={autoFocus} onNext={focus(1)} />
      {BURIAL_DATES.map((name, index) => (
        <DateField
          key={name}
          ref={hold(index + 1)}
          label={DATE_LABELS[name]}
          form={form}
          name={name}
          onNext={name === 'burialDate' ? onLastEnter : focus(index + 2)}
        />
      ))}
      <Segmented
        label="Remains"
        options={REMAINS}
        value={values.remains}
        // A second tap takes the choice back, for a ledger that doesn't say.
        onChange={(chosen) =>
          void setFieldValue('remains', chosen === values.remains ? null : chosen)
        }
      />
      {plot && plot.cells.length > 1 && (
        <GraveField
          ledger={ledger}
          plot={plot}
          value={values.cellId}
          onChange={(cellId) => void setFieldValue('cellId', cellId)}
        />
      )}
      {values.cellId === null && (
        <TextField
          label="Location note"
          hint="The place as the ledger gives it, such as “Lot 14, by the oak”."
          {...form.text('locationNote')}
        />
      )}
      <PhotoField
        value={values.photo}
        onChange={(photo) => void form.setValues((now) => ({ ...now, photo, photoPublic: false }))}
      />
      {values.photo && (
        <Checkbox
          label="Show publicly"
          checked={values.photoPublic}
          onChange={(shown) => void setFieldValue('photoPublic', shown)}
        />
      )}
      <FurtherFields form={form} />
    </Card>
  );
}
