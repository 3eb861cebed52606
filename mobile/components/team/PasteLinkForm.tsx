import { readInvitationLink } from '@cemetery/core/text/invitationLink';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SERVER_INPUT } from '@/components/account/fields';
import { WelcomeCard } from '@/components/account/WelcomeCard';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/lib/navigation';

const schema = z.object({
  link: z
    .string()
    .transform(readInvitationLink)
    .pipe(
      z.object(
        { token: z.string(), serverAddress: z.string() },
        'That is not an invitation link. Copy all of it, and paste it here.',
      ),
    ),
});

export function PasteLinkForm(): ReactElement {
  const form = useForm({
    initialValues: { link: '' },
    schema,
    onSubmit: async ({ link: { token, serverAddress } }) =>
      router.replace({ pathname: '/join/[token]', params: { token, server: serverAddress } }),
  });
  return (
    <WelcomeCard heading="Join a cemetery">
      <TextField
        {...SERVER_INPUT}
        label="Invitation link"
        icon="link-outline"
        hint="Paste the link that the keeper sent you."
        onTan
        onSubmitEditing={form.submit}
        {...form.text('link')}
      />
      <Button label="Open the invitation" onPress={form.submit} />
      <Button label="Back" kind="plain" onPress={goBack} />
    </WelcomeCard>
  );
}
