import { loginSchema, registrationSchema } from '@cemetery/core/sync/protocol';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useForm } from '@/hooks/useForm';
import { useSession, useSignIn } from '@/hooks/useSession';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  PASSWORD_INPUT,
  SERVER_INPUT,
  serverAddressField,
} from './fields';
import { WelcomeCard } from './WelcomeCard';

interface Props {
  serverAddress: string;
  /** The address that an invitation went to. The server is then the invitation's, and can't be changed. */
  invited?: string;
  /** Above the fields. */
  intro?: ReactNode;
  /** Under the buttons. */
  children?: ReactNode;
  onSignedIn(): void;
}

export function SignInForm({
  serverAddress,
  invited,
  intro,
  children,
  onSignedIn,
}: Props): ReactElement {
  const [creating, setCreating] = useState(false);
  const [choosingServer, setChoosingServer] = useState(!serverAddress);
  const signIn = useSignIn();
  const session = useSession();
  const email = invited ?? session?.user.email ?? '';
  const form = useForm({
    initialValues: { name: '', email, password: '', serverAddress },
    schema: (creating ? registrationSchema : loginSchema).extend({
      serverAddress: serverAddressField,
    }),
    onSubmit: async (credentials) =>
      signIn.mutate(credentials, { onSuccess: (done) => done && onSignedIn() }),
  });

  function switchMode(): void {
    setCreating(!creating);
    signIn.reset();
    void form.setTouched({});
  }

  return (
    <WelcomeCard heading={creating ? 'Create an account' : 'Sign in'}>
      {intro}
      {creating && (
        <TextField
          label="Your name"
          icon="person-outline"
          autoComplete="name"
          onTan
          {...form.text('name')}
        />
      )}
      <TextField {...EMAIL_INPUT} onTan {...form.text('email')} />
      <TextField
        label="Password"
        {...(creating ? NEW_PASSWORD_INPUT : PASSWORD_INPUT)}
        onTan
        onSubmitEditing={form.submit}
        {...form.text('password')}
      />
      {choosingServer && <TextField {...SERVER_INPUT} onTan {...form.text('serverAddress')} />}
      {signIn.error && <Callout problem>{signIn.error.message}</Callout>}
      <Button
        label={creating ? 'Create account' : 'Sign in'}
        busy={signIn.isPending}
        onPress={form.submit}
      />
      <Button
        label={creating ? 'I already have an account' : 'Create an account'}
        kind="secondary"
        className="border border-edge"
        onPress={switchMode}
      />
      {!creating && (
        <Button
          label="Forgot your password?"
          kind="plain"
          onPress={() =>
            router.push({ pathname: '/forgot', params: { server: form.values.serverAddress } })
          }
        />
      )}
      {children}
      {invited !== undefined && (
        <Text variant="small" tone="bark" className="text-center">
          Server: {serverAddress}
        </Text>
      )}
      {!choosingServer && invited === undefined && (
        <Touchable className="justify-center" onPress={() => setChoosingServer(true)}>
          <Text variant="small" tone="bark" className="text-center">
            Server: {serverAddress} ·{' '}
            <Text variant="small" tone="bark" className="underline">
              Change
            </Text>
          </Text>
        </Touchable>
      )}
    </WelcomeCard>
  );
}
