import { appLinkOf, type InvitationLink } from '@cemetery/core/text/invitationLink';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { OtherServerWarning } from '@/components/account/OtherServerWarning';
import { SignInForm } from '@/components/account/SignInForm';
import { WelcomeCard } from '@/components/account/WelcomeCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { useInvitation, useJoin } from '@/hooks/useTeam';
import { goHome } from '@/lib/navigation';

const TASKS = { keeper: 'take over as keeper of', volunteer: 'help keep the records of' };

export function JoinScreen({ link }: { link: InvitationLink }): ReactElement {
  const { data: invitation, error, isFetching, refetch } = useInvitation(link);
  const session = useSession();
  const join = useJoin();
  // Signing in is not over until the last account has been cleared away, which is after `session` changes.
  const [signingIn, setSigningIn] = useState(session?.serverAddress !== link.serverAddress);
  const leave = <Button label="Not now" kind="plain" onPress={() => goHome()} />;

  if (!invitation) {
    return (
      <WelcomeCard heading="An invitation">
        {error && <Callout problem>{error.message}</Callout>}
        <Button
          label={error ? 'Try again' : 'Opening the link'}
          busy={isFetching}
          onPress={() => void refetch()}
        />
        {leave}
      </WelcomeCard>
    );
  }

  const offer = (
    <Text className="text-center">
      {invitation.invitedBy} invites you to {TASKS[invitation.role]} {invitation.cemeteryName}.
    </Text>
  );
  const ways = (
    <>
      {Platform.OS === 'web' && (
        <Button
          label="Open in the phone app"
          kind="plain"
          onPress={() => void Linking.openURL(appLinkOf(link))}
        />
      )}
      {leave}
    </>
  );

  if (signingIn || !session) {
    return (
      <SignInForm
        serverAddress={link.serverAddress}
        invited={invitation.email}
        intro={
          <>
            {offer}
            <Text className="text-center">If you are new here, choose Create an account.</Text>
            <OtherServerWarning serverAddress={link.serverAddress} />
          </>
        }
        onSignedIn={() => setSigningIn(false)}
      >
        {ways}
      </SignInForm>
    );
  }
  return (
    <WelcomeCard heading="An invitation">
      {offer}
      <Text className="text-center">You are signed in as {session.user.email}.</Text>
      {join.error && <Callout problem>{join.error.message}</Callout>}
      <Button label="Accept" busy={join.isPending} onPress={() => join.mutate(link.token)} />
      <Button label="Use another account" kind="plain" onPress={() => setSigningIn(true)} />
      {ways}
    </WelcomeCard>
  );
}
