import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AdditionGate } from '@/components/burial/AdditionGate';
import { DeedForm } from '@/components/owner/DeedForm';
import { Guarded } from '@/components/shell/Guarded';

export default function NewDeedRoute(): ReactElement {
  const { like } = useLocalSearchParams<{ like?: string }>();
  return (
    <Guarded title="New deed" ability="deeds">
      <AdditionGate title="New deed">
        <DeedForm likeId={like} />
      </AdditionGate>
    </Guarded>
  );
}
