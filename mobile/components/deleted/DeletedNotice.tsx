import type { DeletedItem } from '@cemetery/core/actions/deleted';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useRestore } from '@/hooks/useRestore';

/** Heads the screen of a record that has been deleted. */
export function DeletedNotice({ item }: { item: DeletedItem }): ReactElement {
  const restore = useRestore();
  return (
    <>
      <Callout>This record has been deleted.</Callout>
      <Button label="Restore" onPress={() => restore(item)} />
    </>
  );
}
