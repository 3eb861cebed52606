import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';

export function SignedIn({ children }: { children: ReactElement }): ReactElement {
  return useSession() ? children : <Redirect href="/sign-in" />;
}
