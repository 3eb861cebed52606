import { resetPassword } from '@cemetery/core/api/accounts';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { TextField } from '@/components/ui/TextField';
import { useResetPassword } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { goHome } from '@/lib/navigation';
import { NEW_PASSWORD_INPUT } from './fields';
import { OtherServerWarning } from './OtherServerWarning';
import { WelcomeCard } from './WelcomeCard';

const schema = resetPassword.request.pick({ password: true });

export function ResetForm(link: { token: string; serverAddress: string }): ReactElement {
  const reset = useResetPassword();
  const form = useForm({
    initialValues: { password: '' },
    schema,
    onSubmit: async ({ password }) => reset.mutate({ ...link, password }),
  });
  return (
    <WelcomeCard heading="Set a new password">
      <OtherServerWarning serverAddress={link.serverAddress} />
      <TextField
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onTan
        onSubmitEditing={form.submit}
        {...form.text('password')}
      />
      {reset.error && <Callout problem>{reset.error.message}</Callout>}
      <Button label="Set password" busy={reset.isPending} onPress={form.submit} />
      <Button label="Not now" kind="plain" onPress={() => goHome()} />
    </WelcomeCard>
  );
}
