import type { BurialEntry } from '@cemetery/core/actions/burialsForm';
import { surnameOf } from '@cemetery/core/text/surname';
import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { enterGoesTo } from '@/hooks/useFieldFocus';
import type { Form } from '@/hooks/useForm';

interface Props {
  form: Form<BurialEntry>;
  ref: Ref<TextInput>;
  autoFocus: boolean;
  onNext(): void;
}

function Shortcut({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable className="-my-2.5 max-w-full justify-center" onPress={onPress}>
      <Text variant="small" tone="bark" className="underline" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The name, with "Unknown" one tap away, and the surname that it is filed under. */
export function NameField({ form, ref, autoFocus, onNext }: Props): ReactElement {
  const { fullName, surname } = form.values;
  const [correcting, setCorrecting] = useState(false);
  const worked = surnameOf(fullName);
  const showsSurname = correcting || surname !== null;
  const shortcut = fullName.trim() ? (
    !showsSurname && (
      <Shortcut label={`Filed under ${worked}`} onPress={() => setCorrecting(true)} />
    )
  ) : (
    <Shortcut label="Unknown" onPress={() => void form.setFieldValue('fullName', 'Unknown')} />
  );
  return (
    <>
      <TextField
        ref={ref}
        label="Full name"
        required
        aside={shortcut}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        {...enterGoesTo(onNext)}
        {...form.text('fullName')}
      />
      {showsSurname && (
        <TextField
          label="Surname"
          hint="Lists and the register file the burial under this name."
          autoFocus={correcting}
          autoCapitalize="words"
          autoCorrect={false}
          value={surname ?? worked}
          error={form.errors.surname}
          onChangeText={(text) => void form.setFieldValue('surname', text)}
          {...enterGoesTo(onNext)}
        />
      )}
    </>
  );
}
