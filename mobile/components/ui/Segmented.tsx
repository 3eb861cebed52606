import type { ReactElement } from 'react';
import { View } from 'react-native';
import { steady } from './steady';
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

const Segment = steady(function Segment(props: {
  label: string;
  chosen: boolean;
  onPress(): void;
}) {
  const { label, chosen, onPress } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      className={`grow items-center justify-center rounded-xl px-3 ${chosen ? 'bg-olive' : 'bg-page'}`}
      onPress={onPress}
    >
      <Text tone={chosen ? 'card' : 'ink'}>{label}</Text>
    </Touchable>
  );
});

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
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
