import { fold } from '@cemetery/core/text/fold';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { RecordRow } from './RecordRow';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const MOST_WITHOUT_FILTER = 8;

export interface PickerOption<T> {
  value: T;
  label: string;
  detail?: string;
}

interface Props<T> {
  label: string;
  placeholder?: string;
  options: readonly PickerOption<T>[];
  value: T | null;
  onChange(value: T): void;
}

function Choices<T>({
  label,
  options,
  onChange,
  onClose,
}: Props<T> & { onClose(): void }): ReactElement {
  const [filter, setFilter] = useState('');
  const searchable = useMemo(
    () =>
      options.map((option) => ({ option, text: fold(`${option.label} ${option.detail ?? ''}`) })),
    [options],
  );
  const words = fold(filter).split(' ');
  const shown = searchable.filter(({ text }) => words.every((word) => text.includes(word)));
  return (
    <Overlay title={label} tall onClose={onClose}>
      {options.length > MOST_WITHOUT_FILTER && (
        <TextField
          label="Filter"
          hideLabel
          icon="search-outline"
          placeholder="Type to filter"
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <FlashList
        data={shown}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text tone="quiet">Nothing matches.</Text>}
        renderItem={({ item: { option } }) => (
          <RecordRow
            title={option.label}
            detail={option.detail}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        )}
      />
      <Button label="Cancel" kind="secondary" onPress={onClose} />
    </Overlay>
  );
}

/** A field that opens a list to choose from, with a filter when the list is long. */
export function Picker<T>(props: Props<T>): ReactElement {
  const { label, placeholder = 'Choose…', options, value } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${chosen ?? placeholder}`}
        className="flex-row items-center gap-2 rounded-xl border border-edge bg-field p-3"
        onPress={() => setOpen(true)}
      >
        <Text tone={chosen ? 'ink' : 'quiet'} className="flex-1">
          {chosen ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {open && <Choices {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}
