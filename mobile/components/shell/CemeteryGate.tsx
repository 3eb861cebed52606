import { Redirect, router, useGlobalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShownCemetery } from '@/hooks/useCemeteries';
import { CemeteryContext, useCemetery, useReplica, useReplicaFeed } from '@/hooks/useLedger';
import { useSession } from '@/hooks/useSession';
import { syncNow, useSyncState } from '@/hooks/useSync';
import { useIsFocused } from '@react-navigation/native';
import { Page } from './Page';

function FirstPull(): ReactElement {
  const { outcome } = useSyncState();
  const failure = outcome && outcome.state !== 'synced' ? outcome : null;
  return (
    <Page title={useCemetery().replica.copy.name} back={false}>
      <EmptyState
        icon={failure ? 'cloud-offline-outline' : undefined}
        title={failure ? 'The records have not all arrived' : 'Fetching the records'}
        text={failure?.message ?? 'The map opens once they are all on this device.'}
      >
        {failure?.state === 'signed-out' ? (
          <Button label="Sign in again" onPress={() => router.push('/sign-in')} />
        ) : (
          failure && <Button label="Try again" onPress={syncNow} />
        )}
        <Button
          label="Choose another cemetery"
          kind="plain"
          onPress={() => router.push('/choose')}
        />
      </EmptyState>
    </Page>
  );
}

function WhenReady({ children }: { children: ReactElement }): ReactElement {
  useReplicaFeed();
  return useReplica(({ copy }) => copy.ready) ? children : <FirstPull />;
}

/** Sends the user to sign in or choose a cemetery, and afterwards on to the link that they followed. */
function Detour({ wanted }: { wanted?: string }): ReactElement {
  const href = useUnstableGlobalHref();
  const [next] = useState(wanted ? href : undefined);
  return (
    <Redirect
      href={{
        pathname: useSession() ? '/choose' : '/sign-in',
        params: next ? { next, wanted } : {},
      }}
    />
  );
}

/** Shows its screens only once a cemetery is open and whole. A link names its own with `?cemetery=`. */
export function CemeteryGate({ children }: { children: ReactElement }): ReactElement | null {
  const shown = useShownCemetery();
  const wanted = useGlobalSearchParams<{ cemetery?: string }>().cemetery;
  const focused = useIsFocused();
  if (!shown || (focused && wanted && wanted !== shown.replica.copy.cemeteryId))
    return focused ? <Detour wanted={wanted} /> : null;
  return (
    <CemeteryContext key={shown.replica.copy.id} value={shown}>
      <WhenReady>{children}</WhenReady>
    </CemeteryContext>
  );
}
