import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { linkServer } from '@/components/account/fields';
import { JoinScreen } from '@/components/team/JoinScreen';
import { PasteLinkForm } from '@/components/team/PasteLinkForm';

export default function Join(): ReactElement {
  const { token, server } = useLocalSearchParams<{ token: string; server?: string }>();
  const serverAddress = linkServer(server);
  if (!serverAddress) return <PasteLinkForm />;
  return <JoinScreen key={`${serverAddress} ${token}`} link={{ token, serverAddress }} />;
}
