import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function InvitedButton(): ReactElement {
  return <Button label="I have an invitation" kind="plain" onPress={() => router.push('/join')} />;
}
