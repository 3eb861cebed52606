import type { ReactElement } from 'react';
import { PublicPageScreen } from '@/components/publishing/PublicPageScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function PublicPage(): ReactElement {
  return (
    <Guarded title="Public page" ability="publish" online>
      <PublicPageScreen />
    </Guarded>
  );
}
