import type { ReactElement } from 'react';
import { ask } from '@/lib/dialogs';
import { IconButton } from './IconButton';

export interface MenuItem {
  label: string;
  danger?: boolean;
  run(): unknown;
}

/** The ⋮ of a record. False items are left out. */
export function MenuButton({
  title,
  items,
}: {
  title: string;
  items: (MenuItem | false)[];
}): ReactElement {
  async function open(): Promise<void> {
    const choices = items
      .filter((item) => item !== false)
      .map((item) => ({
        label: item.label,
        value: item,
        kind: item.danger ? ('danger' as const) : ('secondary' as const),
      }));
    (await ask({ title, choices }))?.run();
  }
  return <IconButton icon="ellipsis-vertical" label={`More for ${title}`} onPress={open} />;
}
