import type { BurialEntry } from '@cemetery/core/actions/burialsForm';
import { useState, type ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { Form } from '@/hooks/useForm';

const TEXTS = ['otherNames', 'funeralHome', 'officiant', 'inscription', 'notes'] as const;

/** The fields that most ledgers leave blank. They start folded away unless one is filled in. */
export function FurtherFields({ form }: { form: Form<BurialEntry> }): ReactElement {
  const { values, errors, initialValues } = form;
  const [unfolded, setUnfolded] = useState(values.veteran || TEXTS.some((name) => values[name]));
  const placed = values.cellId !== null;
  const open = unfolded || TEXTS.some((name) => errors[name]);
  return (
    <>
      <Touchable
        aria-expanded={open}
        className="-my-2 flex-row items-center justify-between gap-2"
        onPress={() => setUnfolded(!open)}
      >
        <Text className="shrink">Funeral, inscription and notes</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} color="ink" />
      </Touchable>
      {open && (
        <>
          <TextField
            label="Other names"
            hint="A maiden name or nickname. Search finds these too."
            autoCapitalize="words"
            autoCorrect={false}
            {...form.text('otherNames')}
          />
          <Checkbox
            label="Veteran"
            checked={values.veteran}
            onChange={(veteran) => void form.setFieldValue('veteran', veteran)}
          />
          <TextField label="Funeral home" autoCapitalize="words" {...form.text('funeralHome')} />
          <TextField label="Officiant" autoCapitalize="words" {...form.text('officiant')} />
          <TextField label="Inscription" multiline {...form.text('inscription')} />
          <TextField label="Notes" multiline {...form.text('notes')} />
          {placed && Boolean(initialValues.locationNote) && (
            <TextField label="Location note" {...form.text('locationNote')} />
          )}
        </>
      )}
    </>
  );
}
