import { forgotPassword } from '@cemetery/core/api/accounts';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { TextField } from '@/components/ui/TextField';
import { useForgotPassword } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/lib/navigation';
import { EMAIL_INPUT, SERVER_INPUT, serverAddressField } from './fields';
import { WelcomeCard } from './WelcomeCard';

const schema = forgotPassword.request.extend({ serverAddress: serverAddressField });

export function ForgotForm({ serverAddress }: { serverAddress: string }): ReactElement {
  const request = useForgotPassword();
  const form = useForm({
    initialValues: { email: '', serverAddress },
    schema,
    onSubmit: async (values) => request.mutate(values),
  });
  return (
    <WelcomeCard heading="Forgot your password?">
      <TextField {...EMAIL_INPUT} onTan onSubmitEditing={form.submit} {...form.text('email')} />
      <TextField {...SERVER_INPUT} onTan {...form.text('serverAddress')} />
      {request.error && <Callout problem>{request.error.message}</Callout>}
      {request.data && (
        <Callout>
          {request.data.canMail
            ? 'If that address has an account, a link to set a new password is on its way to it.'
            : 'This server sends no e-mail. Ask whoever runs it for a reset link, which they make with its reset-link command.'}
        </Callout>
      )}
      <Button label="Send me a link" busy={request.isPending} onPress={form.submit} />
      <Button label="Back to signing in" kind="plain" onPress={goBack} />
    </WelcomeCard>
  );
}
