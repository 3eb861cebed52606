import type { Invitation } from '@cemetery/core/api/team';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RecordRow } from '@/components/ui/RecordRow';
import { useChangeTeam } from '@/hooks/useTeam';
import { confirm } from '@/lib/dialogs';
import { formatMoment } from '@/lib/moments';

export function InvitationRow({ id, email, expiresAt }: Invitation): ReactElement {
  const change = useChangeTeam();
  async function withdraw(): Promise<void> {
    const message = `The link for ${email} will stop working.`;
    if (await confirm({ title: 'Withdraw the invitation?', message, action: 'Withdraw' }))
      change.mutate({ withdraw: id });
  }
  return (
    <RecordRow
      title={email}
      detail={`Invited until ${formatMoment(expiresAt)}`}
      trailing={
        <Button
          label="Withdraw"
          aria-label={`Withdraw the invitation to ${email}`}
          kind="secondary"
          busy={change.isPending}
          onPress={withdraw}
        />
      }
    />
  );
}
