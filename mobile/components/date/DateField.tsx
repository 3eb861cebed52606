import { readDateEntry, withAbout, withText, type DateEntry } from '@cemetery/core/dates/dateEntry';
import { formatDate, type DatePrecision } from '@cemetery/core/dates/partialDate';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { NUMERIC_ORDER } from '@/constants/locale';
import { enterGoesTo } from '@/hooks/useFieldFocus';
import type { Form } from '@/hooks/useForm';

const PRECISIONS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const EXAMPLES: Record<DatePrecision, string> = {
  day: 'such as 4 Mar 1912',
  month: 'such as Mar 1912',
  year: 'such as 1912',
};

const TICK_WIDTH = 96;

interface Props<Name extends string> {
  label: string;
  form: Pick<Form<object>, 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'> & {
    values: Record<NoInfer<Name>, DateEntry>;
  };
  name: Name;
  ref?: Ref<TextInput>;
  /** The Enter key. */
  onNext?(): void;
}

/** A date that is typed. The switch and the tick follow the text, and the reading is shown in words. */
export function DateField<Name extends string>({
  label,
  form,
  name,
  ref,
  onNext,
}: Props<Name>): ReactElement {
  const entry: DateEntry = form.values[name];
  const { touched, error } = form.getFieldMeta(name);
  const { date } = readDateEntry(entry, NUMERIC_ORDER);
  const { fontScale } = useWindowDimensions();
  const change = (next: DateEntry): void => void form.setFieldValue(name, next);
  const touch = (): void => void (entry.text && form.setFieldTouched(name, true, false));

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <Segmented
          label={`${label}: known to the`}
          hideLabel
          options={PRECISIONS}
          value={entry.precision}
          onChange={(precision) => {
            change({ ...entry, precision });
            touch();
          }}
        />
      </View>
      <View>
        <TextField
          ref={ref}
          label={label}
          hideLabel
          value={entry.text}
          placeholder={EXAMPLES[entry.precision]}
          hint={date ? `Read as ${formatDate(date, 'long')}` : undefined}
          error={touched ? error : undefined}
          autoCorrect={false}
          autoComplete="off"
          keyboardType="numbers-and-punctuation"
          style={{ paddingRight: TICK_WIDTH * fontScale }}
          onChangeText={(text) => change(withText(entry, text, NUMERIC_ORDER))}
          onBlur={touch}
          {...(onNext && enterGoesTo(onNext))}
        />
        <View className="absolute right-3 top-0.5">
          <Checkbox
            label="about"
            spokenLabel={`${label} about then`}
            checked={entry.about}
            onChange={(about) => change(withAbout(entry, about, NUMERIC_ORDER))}
          />
        </View>
      </View>
    </View>
  );
}
