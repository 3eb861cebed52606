import type { Team } from '@cemetery/core/api/team';
import type { ReactElement } from 'react';
import { AwaitingServer } from '@/components/shell/AwaitingServer';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { useTeam } from '@/hooks/useTeam';
import { InvitationRow } from './InvitationRow';
import { InviteForm } from './InviteForm';
import { VolunteerRow } from './VolunteerRow';

function Seats({ seats, seatsUsed, volunteers, invitations }: Team): ReactElement {
  return (
    <Card title={`Seats: ${seatsUsed}/${seats}`}>
      {seatsUsed === 0 && <Text tone="quiet">No volunteers yet.</Text>}
      {volunteers.map((volunteer) => (
        <VolunteerRow key={volunteer.userId} {...volunteer} />
      ))}
      {invitations
        .filter(({ role }) => role === 'volunteer')
        .map((invitation) => (
          <InvitationRow key={invitation.id} {...invitation} />
        ))}
    </Card>
  );
}

/** Only inviting needs Pro: a keeper who has stepped down can still end someone's access. */
export function TeamScreen(): ReactElement {
  const team = useTeam();
  const refusal = useRefusal('team');
  const guard = useGuard();
  return (
    <Screen title="Team">
      {team.data ? (
        <>
          <Seats {...team.data} />
          <Card title="Invite a volunteer">
            <Text>
              Volunteers read everything, edit plots, burials and photos, and print reports.
              Sections, deeds and the plan stay with you.
            </Text>
            {refusal ? (
              <Button label="Invite" locked onPress={() => guard(refusal)} />
            ) : (
              <InviteForm role="volunteer" />
            )}
          </Card>
        </>
      ) : (
        <AwaitingServer query={team} />
      )}
    </Screen>
  );
}
