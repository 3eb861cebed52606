import type { ReactElement } from 'react';
import { WithRecord } from '@/components/deleted/WithRecord';
import { DeedForm } from '@/components/owner/DeedForm';
import { Guarded } from '@/components/shell/Guarded';

export default function EditDeedRoute(): ReactElement {
  return (
    <Guarded title="Edit deed" ability="deeds">
      <WithRecord entity="owner">{(deed) => <DeedForm deed={deed} />}</WithRecord>
    </Guarded>
  );
}
