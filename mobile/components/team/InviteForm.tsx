import type { Invitation } from '@cemetery/core/api/team';
import type { Role } from '@cemetery/core/records/types';
import { loginSchema } from '@cemetery/core/sync/protocol';
import type { ReactElement } from 'react';
import { EMAIL_INPUT } from '@/components/account/fields';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useInvite, useTeam } from '@/hooks/useTeam';
import { tell } from '@/lib/dialogs';
import { formatMoment } from '@/lib/moments';
import { showToast } from '@/lib/toasts';
import type { SharedInvitation } from '@/repositories/teamRepository';
import { shareLink } from '@/services/shareLink';

const schema = loginSchema.pick({ email: true });

const WORDS = {
  volunteer: { field: 'Volunteer’s e-mail', button: 'Invite' },
  keeper: { field: 'Successor’s e-mail', button: 'Offer the cemetery' },
};

const DELIVERY = {
  sent: 'We have e-mailed this link to',
  failed: 'The e-mail could not be sent, so pass this link on to',
  off: 'This server sends no e-mail, so pass this link on to',
};

async function share(link: string): Promise<void> {
  try {
    if ((await shareLink(link, 'An invitation')) === 'copied')
      showToast({ message: 'Link copied' });
  } catch {
    await tell('The link could not be shared', 'Select it and copy it by hand.');
  }
}

function Link({ mail, email, link, expiresAt }: SharedInvitation): ReactElement {
  return (
    <>
      <Callout>
        {DELIVERY[mail]} {email}. Whoever opens it first can accept, until {formatMoment(expiresAt)}
        . It is shown only now.
      </Callout>
      <Text selectable className="web:break-all">
        {link}
      </Text>
      <Button
        label="Share the link"
        kind="secondary"
        icon="share-outline"
        onPress={() => share(link)}
      />
    </>
  );
}

export function InviteForm({ role }: { role: Role }): ReactElement {
  const team = useTeam();
  const ended = ({ id }: Invitation): boolean =>
    team.isSuccess && !team.data.invitations.some((open) => open.id === id);
  const invite = useInvite(role);
  const sent = invite.data;
  const form = useForm({
    initialValues: { email: '' },
    schema,
    onSubmit: ({ email }, { resetForm }) =>
      invite.mutateAsync(email).then(
        () => resetForm(),
        () => undefined,
      ),
  });
  return (
    <>
      <TextField
        {...EMAIL_INPUT}
        label={WORDS[role].field}
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.text('email')}
      />
      {invite.error && <Callout problem>{invite.error.message}</Callout>}
      <Button label={WORDS[role].button} busy={invite.isPending} onPress={form.submit} />
      {sent && !ended(sent) && <Link {...sent} />}
    </>
  );
}
