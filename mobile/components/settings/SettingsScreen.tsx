import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { InvitationRow } from '@/components/team/InvitationRow';
import { InviteForm } from '@/components/team/InviteForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuCard } from '@/components/ui/MenuCard';
import { Text } from '@/components/ui/Text';
import { useRefusal } from '@/hooks/useAccess';
import { useResetSample } from '@/hooks/useCemeteries';
import { useCemetery } from '@/hooks/useLedger';
import { useTeam } from '@/hooks/useTeam';
import { confirm } from '@/lib/dialogs';
import { DeleteCemeteryForm } from './DeleteCemeteryForm';
import { DetailsForm } from './DetailsForm';

function Members(): ReactElement {
  const team = useTeam().data;
  const offer = team?.invitations.find(({ role }) => role === 'keeper');
  const teamIsLocked = useRefusal('team') !== null;
  return (
    <>
      {teamIsLocked && Boolean(team?.seatsUsed) && (
        <MenuCard
          icon="people-outline"
          title="Volunteers"
          text="They can still read the records"
          onPress={() => router.push('/volunteers')}
        />
      )}
      <Card title="Hand over">
        <Text>
          Your successor gets a link and becomes the keeper on accepting it. You then stay on as a
          volunteer.
        </Text>
        {offer && <InvitationRow {...offer} />}
        <InviteForm role="keeper" />
      </Card>
    </>
  );
}

function ResetSample(): ReactElement {
  const reset = useResetSample();
  async function askAndReset(): Promise<void> {
    const message = 'Whatever you changed or added in the sample will be lost.';
    if (await confirm({ title: 'Reset the sample?', message, action: 'Reset', danger: true }))
      reset.mutate();
  }
  return (
    <Button label="Reset the sample" kind="danger" busy={reset.isPending} onPress={askAndReset} />
  );
}

export function SettingsScreen(): ReactElement {
  const { isSample } = useCemetery().replica;
  return (
    <Screen title="Cemetery">
      <DetailsForm />
      {isSample ? (
        <ResetSample />
      ) : (
        <>
          <Members />
          <DeleteCemeteryForm />
        </>
      )}
    </Screen>
  );
}
