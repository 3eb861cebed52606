import { tickOff, type Concern } from '@cemetery/core/rules/attention';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRole } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';
import { showOnMap } from '@/lib/navigation';

export function ConcernCard({ concern }: { concern: Concern }): ReactElement {
  const { message, cellId, burialId, noticeId } = concern;
  const save = useSave();
  // A plot that was sold twice is the keeper's to settle, so nobody else can hide it.
  const mayTickOff = useRole() === 'keeper' || burialId !== null;
  return (
    <Card role="article" aria-label={message}>
      <Text selectable>{message}</Text>
      <View className="flex-row gap-3">
        {cellId && (
          <Button label="Show on the map" className="flex-1" onPress={() => showOnMap(cellId)} />
        )}
        {burialId && (
          <Button
            label="Open the burial"
            className="flex-1"
            onPress={() => router.push(`/burial/${burialId}`)}
          />
        )}
        {noticeId && mayTickOff && (
          <Button
            label="Tick off"
            kind="secondary"
            className="flex-1"
            onPress={() => save(tickOff(noticeId), { done: 'Ticked off' })}
          />
        )}
      </View>
    </Card>
  );
}
