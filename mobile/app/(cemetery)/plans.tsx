import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlansScreen } from '@/components/plans/PlansScreen';

export default function Plans(): ReactElement {
  return <PlansScreen reason={useLocalSearchParams<{ reason?: string }>().reason} />;
}
