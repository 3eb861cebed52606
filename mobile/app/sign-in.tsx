import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignInForm } from '@/components/account/SignInForm';
import { SampleButton } from '@/components/cemetery/SampleButton';
import { InvitedButton } from '@/components/team/InvitedButton';
import { Button } from '@/components/ui/Button';
import { useLastServerAddress, useSession } from '@/hooks/useSession';
import { goBack, goHome } from '@/lib/navigation';

export default function SignIn(): ReactElement | null {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const serverAddress = useLastServerAddress();
  const session = useSession();
  if (serverAddress === undefined) return null;
  return (
    <SignInForm serverAddress={serverAddress} onSignedIn={() => goHome(next)}>
      <InvitedButton />
      {session ? <Button label="Not now" kind="plain" onPress={goBack} /> : <SampleButton />}
    </SignInForm>
  );
}
