import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useLastServerAddress } from '@/hooks/useSession';

/** Anyone can write a link, so say so before a password goes to a server that this device hasn't used. */
export function OtherServerWarning({
  serverAddress,
}: {
  serverAddress: string;
}): ReactElement | null {
  const usual = useLastServerAddress();
  if (!usual || usual === serverAddress) return null;
  return (
    <Callout>
      This link leads to {serverAddress}, not to your usual server, {usual}. Enter a password only
      if you trust it.
    </Callout>
  );
}
