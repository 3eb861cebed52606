import type { Burial } from '@cemetery/core/records/types';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Callout } from '@/components/ui/Callout';
import type { KeptBurial } from '@/hooks/useBurialForm';
import { useKeptForm } from '@/hooks/useKeptForm';
import { goBack } from '@/lib/navigation';
import { BurialForm } from './BurialForm';

const TITLE = 'Edit burial';

export function EditBurial({ burial }: { burial: Burial }): ReactElement {
  const memoKey = `edit-burial:${burial.id}`;
  const kept = useKeptForm<KeptBurial>(memoKey);
  if (kept === undefined) return <Screen title={TITLE}>{null}</Screen>;
  return (
    <BurialForm
      title={TITLE}
      burial={burial}
      memoKey={memoKey}
      typed={kept?.typed}
      notice={
        burial.deletedAt !== null && (
          <Callout>
            This burial has been deleted. Your changes will be there if it is restored.
          </Callout>
        )
      }
      onDiscard={goBack}
    />
  );
}
