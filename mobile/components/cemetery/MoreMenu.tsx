import { TIER_NAMES } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { GuardedCard } from '@/components/shell/GuardedCard';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { MenuCard } from '@/components/ui/MenuCard';
import { useAttentionCount } from '@/hooks/useAttention';
import { useLeaveCemetery } from '@/hooks/useCemeteries';
import { useLedger } from '@/hooks/useLedger';
import { useSession } from '@/hooks/useSession';

export function MoreMenu(): ReactElement {
  const { tier } = useLedger().cemetery;
  const attention = useAttentionCount();
  const session = useSession();
  const leave = useLeaveCemetery();
  return (
    <Screen tab>
      <MenuCard
        icon="alert-circle-outline"
        title="Needs attention"
        text="Changes that were turned down or that clashed"
        badge={attention > 0 && <Badge text={String(attention)} look="danger" />}
        onPress={() => router.push('/attention')}
      />
      <MenuCard
        icon="trash-outline"
        title="Recently deleted"
        text="Bring back a burial, deed or section"
        onPress={() => router.push('/deleted')}
      />
      <GuardedCard
        icon="document-attach-outline"
        title="Import"
        text="Read burials from a spreadsheet"
        href="/import"
        ability="import"
      />
      <GuardedCard
        icon="globe-outline"
        title="Public page"
        text="Let visitors search by surname"
        href="/public-page"
        ability="publish"
      />
      <GuardedCard
        icon="people-outline"
        title="Team"
        text="Invite up to three volunteers"
        href="/volunteers"
        ability="team"
      />
      <GuardedCard
        icon="time-outline"
        title="History"
        text="Who changed what, and when"
        href="/changes"
        ability="history"
      />
      <GuardedCard
        icon="settings-outline"
        title="Cemetery"
        text="Name, currency and handing over"
        href="/settings"
        ability="settings"
      />
      <MenuCard
        icon="ribbon-outline"
        title="Plans"
        text={`This cemetery is on ${TIER_NAMES[tier]}`}
        onPress={() => router.push('/plans')}
      />
      {session ? (
        <>
          <MenuCard
            icon="swap-horizontal-outline"
            title="Your cemeteries"
            text="Open another, or create one"
            onPress={() => router.push('/choose')}
          />
          <MenuCard
            icon="person-circle-outline"
            title="Your account"
            text={session.user.email}
            onPress={() => router.push('/my-account')}
          />
        </>
      ) : (
        <MenuCard
          icon="log-in-outline"
          title="Leave the sample"
          text="Sign in to keep records of your own"
          onPress={() => leave.mutate()}
        />
      )}
    </Screen>
  );
}
