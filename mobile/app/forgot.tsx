import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { linkServer } from '@/components/account/fields';
import { ForgotForm } from '@/components/account/ForgotForm';

export default function Forgot(): ReactElement {
  return (
    <ForgotForm serverAddress={linkServer(useLocalSearchParams<{ server?: string }>().server)} />
  );
}
