import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Changes(): ReactElement {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  return (
    <Guarded title="History" ability="history" online>
      <HistoryScreen recordIds={ids ? String(ids).split(',') : undefined} />
    </Guarded>
  );
}
