import { BURIAL_DATES, type BurialEntry } from '@cemetery/core/actions/burialsForm';
import type { Plot } from '@cemetery/core/grid/plots';
import { REMAINS_WORDS } from '@cemetery/core/grid/plotWords';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { ReactElement } from 'react';
import { DateField } from '@/components/date/DateField';
import { PhotoField } from '@/components/photo/PhotoField';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import type { Form } from '@/hooks/useForm';
import { FurtherFields } from './FurtherFields';
import { GraveField } from './GraveField';
import { NameField } from './NameField';
import { DATE_LABELS } from './labels';

const REMAINS = (['casket', 'cremains'] as const).map((value) => ({
  value,
  label: REMAINS_WORDS[value],
}));

interface Props {
  form: Form<BurialEntry>;
  ledger: Ledger;
  plot: Plot | undefined;
  autoFocus: boolean;
  /** The Enter key in the last date. */
  onLastEnter?(): void;
}

export function BurialFields({ form, ledger, plot, autoFocus, onLastEnter }: Props): ReactElement {
  const { values, setFieldValue } = form;
  const { hold, focus } = useFieldFocus(form, ['fullName', ...BURIAL_DATES]);
  const afterDate = { birth: focus('death'), death: focus('burialDate'), burialDate: onLastEnter };

  return (
    <Card>
      <NameField ref={hold('fullName')} form={form} autoFocus={autoFocus} onNext={focus('birth')} />
      {BURIAL_DATES.map((name) => (
        <DateField
          key={name}
          ref={hold(name)}
          label={DATE_LABELS[name]}
          form={form}
          name={name}
          onNext={afterDate[name]}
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
