import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CemeteryList } from '@/components/cemetery/CemeteryList';
import { SignedIn } from '@/components/shell/SignedIn';

export default function Choose(): ReactElement {
  const { wanted, next } = useLocalSearchParams<{ wanted?: string; next?: string }>();
  return (
    <SignedIn>
      <CemeteryList wanted={wanted} next={next} />
    </SignedIn>
  );
}
