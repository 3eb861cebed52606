import type { ReactElement } from 'react';
import { AccountScreen } from '@/components/account/AccountScreen';
import { SignedIn } from '@/components/shell/SignedIn';

export default function MyAccount(): ReactElement {
  return (
    <SignedIn>
      <AccountScreen />
    </SignedIn>
  );
}
