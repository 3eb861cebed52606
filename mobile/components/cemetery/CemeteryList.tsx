import type { Copy } from '@cemetery/core/store/copies';
import { choiceInWords, countOf, dotted } from '@cemetery/core/text/phrases';
import { Redirect, router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Page } from '@/components/shell/Page';
import { InvitedButton } from '@/components/team/InvitedButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MenuCard } from '@/components/ui/MenuCard';
import { useCemeteryList, useShowCemetery, useShownCemetery } from '@/hooks/useCemeteries';
import { goHome } from '@/lib/navigation';
import { SampleButton } from './SampleButton';

interface Props {
  /** The cemetery that a link named, and the link itself. */
  wanted?: string;
  next?: string;
}

export function CemeteryList({ wanted, next }: Props): ReactElement {
  const { copies = [], settled, error, refresh } = useCemeteryList();
  const { mutate: show } = useShowCemetery();
  const anyShown = useShownCemetery() !== null;
  const linked = copies.find(({ cemeteryId }) => cemeteryId === wanted);
  useEffect(() => {
    if (linked) void show(linked, { onSuccess: () => goHome(next) });
  }, [linked, next, show]);

  if (settled && !error && !wanted && copies.length === 0) return <Redirect href="/create" />;
  const open = (copy: Copy): void => show(copy, { onSuccess: () => goHome() });
  return (
    <Page
      title="Your cemeteries"
      back={anyShown}
      actions={
        <IconButton
          icon="person-circle-outline"
          label="Your account"
          onPress={() => router.push('/my-account')}
        />
      }
    >
      {wanted && settled && !linked && (
        <Callout problem>That link is to a cemetery that this account can’t open.</Callout>
      )}
      {copies.map((copy) => (
        <MenuCard
          key={copy.id}
          icon="grid-outline"
          title={copy.name}
          text={dotted(copy.town, choiceInWords(copy.role))}
          badge={copy.waiting > 0 && <Badge text={`${countOf(copy.waiting, 'change')} waiting`} />}
          onPress={() => open(copy)}
        />
      ))}
      {!settled && copies.length === 0 && <EmptyState title="Looking for your cemeteries" />}
      {error && (
        <>
          <Callout>Only the cemeteries on this device are shown. {error.message}</Callout>
          <Button label="Try again" kind="secondary" onPress={refresh} />
        </>
      )}
      <Button label="Create a cemetery" icon="add" onPress={() => router.push('/create')} />
      <InvitedButton />
      <SampleButton />
    </Page>
  );
}
