import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Changes(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <Guarded title="History" ability="history" online>
      <HistoryScreen recordId={id} />
    </Guarded>
  );
}
