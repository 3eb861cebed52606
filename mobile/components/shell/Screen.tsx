import type { ReactElement } from 'react';
import { useReplica } from '@/hooks/useLedger';
import { Page, type PageProps } from './Page';
import { SyncBanner } from './SyncBanner';
import { SyncButton } from './SyncButton';

/** A page inside a cemetery. Its title is the cemetery's name unless another is given. */
export function Screen({
  title,
  actions,
  ...page
}: Omit<PageProps, 'title' | 'banner'> & { title?: string }): ReactElement {
  const name = useReplica(({ ledger }) => ledger.cemetery.name);
  return (
    <Page
      title={title ?? name}
      actions={
        <>
          {actions}
          {page.tab && <SyncButton />}
        </>
      }
      banner={<SyncBanner attention={page.tab} />}
      {...page}
    />
  );
}
