import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { placing } from '@/lib/placing';

export function PlacingBar({ description }: { description: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-bark p-3">
      <Text role="alert" variant="strong" tone="card" numberOfLines={3} className="flex-1">
        Tap the plot for {description}
      </Text>
      <Button label="Cancel" kind="secondary" onPress={() => placing.set(null)} />
    </View>
  );
}
