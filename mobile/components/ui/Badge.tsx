import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const LOOKS = {
  neutral: { ground: 'bg-linen', tone: 'bark' },
  olive: { ground: 'bg-olive', tone: 'card' },
  danger: { ground: 'bg-danger', tone: 'card' },
  available: { ground: 'bg-available', tone: 'ink' },
  owned: { ground: 'bg-owned', tone: 'card' },
  occupied: { ground: 'bg-occupied', tone: 'card' },
  reserved: { ground: 'bg-reserved', tone: 'ink' },
} as const;

export const Badge = memo(function Badge({
  text,
  look = 'neutral',
}: {
  text: string;
  look?: keyof typeof LOOKS;
}): ReactElement {
  const { ground, tone } = LOOKS[look];
  return (
    <View className={`rounded-md px-2 py-0.5 ${ground}`}>
      <Text variant="small" tone={tone}>
        {text}
      </Text>
    </View>
  );
});
