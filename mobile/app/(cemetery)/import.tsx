import type { ReactElement } from 'react';
import { ImportWizard } from '@/components/import/ImportWizard';
import { Guarded } from '@/components/shell/Guarded';

export default function Import(): ReactElement {
  return (
    <Guarded title="Import" ability="import">
      <ImportWizard />
    </Guarded>
  );
}
