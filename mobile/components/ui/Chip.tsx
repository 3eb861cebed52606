import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { steady } from './steady';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  selected?: boolean;
}

export const Chip = steady(function Chip({
  label,
  selected,
  className = '',
  ...props
}: Props): ReactElement {
  const look = selected ? 'border-olive bg-olive' : 'border-bar bg-card';
  return (
    <Touchable
      className={`items-center justify-center rounded-full border px-4 ${look} ${className}`}
      {...props}
    >
      <Text variant="label" tone={selected ? 'card' : 'bark'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});
