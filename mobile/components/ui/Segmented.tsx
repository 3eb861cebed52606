import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange(value: T): void;
}

export function Segmented<T extends string>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View className="gap-1">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-page">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              className={`grow items-center justify-center rounded-xl px-3 ${chosen ? 'bg-olive' : 'bg-page'}`}
              onPress={() => onChange(option.value)}
            >
              <Text tone={chosen ? 'card' : 'ink'}>{option.label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
