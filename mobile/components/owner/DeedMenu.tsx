import { deedTitle } from '@cemetery/core/records/names';
import type { Owner } from '@cemetery/core/records/types';
import type { ReactElement } from 'react';
import { MenuButton } from '@/components/ui/MenuButton';
import { useDeedActions } from '@/hooks/useDeedActions';
import { useOpenHistory } from '@/hooks/useOpenHistory';

export function DeedMenu({ deed, onDeleted }: { deed: Owner; onDeleted?(): void }): ReactElement {
  const actions = useDeedActions();
  const openHistory = useOpenHistory();
  const live = !deed.deletedAt;
  return (
    <MenuButton
      title={deedTitle(deed)}
      items={[
        live && { label: 'Edit', run: () => actions.edit(deed) },
        { label: 'New deed for this person', run: () => actions.add(deed) },
        { label: 'History', run: () => openHistory(deed.id) },
        live && {
          label: 'Delete',
          danger: true,
          run: async () => (await actions.remove(deed)) && onDeleted?.(),
        },
      ]}
    />
  );
}
