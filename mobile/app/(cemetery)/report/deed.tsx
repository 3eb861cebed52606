import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeedScreen } from '@/components/reports/DeedScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Deed(): ReactElement {
  const { ownerId } = useLocalSearchParams<{ ownerId?: string }>();
  return (
    <Guarded title="Deed" ability="deedPdf">
      <DeedScreen ownerId={ownerId} />
    </Guarded>
  );
}
