import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { linkServer } from '@/components/account/fields';
import { ResetForm } from '@/components/account/ResetForm';

export default function Reset(): ReactElement {
  const { token, server } = useLocalSearchParams<{ token: string; server?: string }>();
  return <ResetForm token={token} serverAddress={linkServer(server)} />;
}
