import { rowLabel } from '@cemetery/core/grid/labels';
import { CORNERS } from '@cemetery/core/records/schemas';
import { choiceInWords } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import { firstRowOf, type SectionValues } from './sectionValues';

const ROW_STYLES = [
  { value: 'numbers', label: 'Numbers' },
  { value: 'letters', label: 'Letters' },
] as const;

const CORNER_OPTIONS = CORNERS.map((value) => ({ value, label: choiceInWords(value) }));

export function NumberingCard({ form }: { form: Form<SectionValues> }): ReactElement {
  const { values } = form;
  const lettered = values.rowStyle === 'letters';
  return (
    <Card title="Numbering">
      <Text tone="quiet">Match the old plan, so that labels agree with the deeds.</Text>
      <Segmented
        label="Rows are named by"
        options={ROW_STYLES}
        value={values.rowStyle}
        onChange={(rowStyle) => {
          if (rowStyle === values.rowStyle) return;
          const firstRow = rowLabel({ rowStyle, firstRow: firstRowOf(values) || 1 }, 1);
          void form.setValues({ ...values, rowStyle, firstRow });
        }}
      />
      <View className="flex-row gap-3">
        <TextField
          label="First row"
          className="flex-1"
          inputMode={lettered ? 'text' : 'numeric'}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.text('firstRow')}
        />
        <TextField
          label="First plot"
          className="flex-1"
          inputMode="numeric"
          {...form.text('firstPlot')}
        />
      </View>
      <Picker
        label="Counting starts at"
        options={CORNER_OPTIONS}
        value={values.corner}
        onChange={(corner) => form.setFieldValue('corner', corner)}
      />
    </Card>
  );
}
