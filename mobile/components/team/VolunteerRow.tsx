import type { Volunteer } from '@cemetery/core/api/team';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { RecordRow } from '@/components/ui/RecordRow';
import { useChangeTeam } from '@/hooks/useTeam';
import { confirm } from '@/lib/dialogs';
import { formatMoment } from '@/lib/moments';

export function VolunteerRow({
  userId,
  name,
  email,
  confirmed,
  lastSyncedAt,
}: Volunteer): ReactElement {
  const change = useChangeTeam();
  const synced = lastSyncedAt ? `Last synced ${formatMoment(lastSyncedAt)}` : 'Never synced';

  async function revoke(): Promise<void> {
    const sure = await confirm({
      title: `Revoke ${name}’s access?`,
      message: `${synced}. When their device next connects, this cemetery is wiped from it, with any changes and photos that it has not sent.`,
      action: 'Revoke',
      danger: true,
    });
    if (sure) change.mutate({ revoke: userId });
  }

  return (
    <>
      <RecordRow
        title={name}
        detail={`${email}\n${synced}`}
        trailing={
          <Button label="Revoke" aria-label={`Revoke ${name}`} kind="secondary" onPress={revoke} />
        }
      />
      {!confirmed && (
        <>
          <Callout>
            The server was restored from a backup. {name} can’t send or fetch changes until you
            confirm that they are still a volunteer.
          </Callout>
          <Button
            label={`Confirm ${name}`}
            busy={change.isPending}
            onPress={() => change.mutate({ confirm: userId })}
          />
        </>
      )}
    </>
  );
}
