import type { ReactElement } from 'react';
import { EditBurial } from '@/components/burial/EditBurial';
import { WithRecord } from '@/components/deleted/WithRecord';
import { Guarded } from '@/components/shell/Guarded';

export default function EditBurialRoute(): ReactElement {
  return (
    <Guarded title="Edit burial" ability="edit">
      <WithRecord entity="burial">{(burial) => <EditBurial burial={burial} />}</WithRecord>
    </Guarded>
  );
}
