import type { ReactElement } from 'react';
import { CreateCemeteryForm } from '@/components/cemetery/CreateCemeteryForm';
import { SignedIn } from '@/components/shell/SignedIn';

export default function Create(): ReactElement {
  return (
    <SignedIn>
      <CreateCemeteryForm />
    </SignedIn>
  );
}
