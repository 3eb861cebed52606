import { changePassword, deleteAccount } from '@cemetery/core/api/accounts';
import type { ReactElement } from 'react';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useChangePassword, useDeleteAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { useSession, useSignOut } from '@/hooks/useSession';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from './fields';

function ChangePassword(): ReactElement {
  const change = useChangePassword();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: changePassword.request,
    onSubmit: async (passwords, { resetForm }) =>
      change.mutate(passwords, { onSuccess: () => resetForm() }),
  });
  return (
    <Card title="Change password">
      <TextField label="Present password" {...PASSWORD_INPUT} {...form.text('currentPassword')} />
      <TextField
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
        {...form.text('newPassword')}
      />
      {change.error && <Callout problem>{change.error.message}</Callout>}
      {change.isSuccess && (
        <Callout>Your password is changed. Your other devices have to sign in again.</Callout>
      )}
      <Button label="Change password" busy={change.isPending} onPress={form.submit} />
    </Card>
  );
}

function DeleteAccount(): ReactElement {
  const removal = useDeleteAccount();
  const form = useForm({
    initialValues: { password: '' },
    schema: deleteAccount.request,
    onSubmit: async ({ password }) => removal.mutate(password),
  });
  return (
    <Card title="Delete account">
      <Text>
        First hand over or delete each cemetery that you keep. What you recorded in other cemeteries
        stays there.
      </Text>
      <TextField label="Your password" {...PASSWORD_INPUT} {...form.text('password')} />
      {removal.error && <Callout problem>{removal.error.message}</Callout>}
      <Button label="Delete account" kind="danger" busy={removal.isPending} onPress={form.submit} />
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const session = useSession();
  const signOut = useSignOut();
  return (
    <Page title="Your account">
      <Card>
        <LabelledValue icon="person-outline" label="Name" value={session?.user.name ?? ''} />
        <LabelledValue icon="mail-outline" label="E-mail" value={session?.user.email ?? ''} />
        <LabelledValue icon="server-outline" label="Server" value={session?.serverAddress ?? ''} />
        {signOut.error && <Callout problem>{signOut.error.message}</Callout>}
        <Button
          label="Sign out"
          kind="secondary"
          icon="log-out-outline"
          busy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </Card>
      <ChangePassword />
      <DeleteAccount />
    </Page>
  );
}
