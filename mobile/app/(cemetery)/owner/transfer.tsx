import type { ReactElement } from 'react';
import { WithRecord } from '@/components/deleted/WithRecord';
import { TransferForm } from '@/components/owner/TransferForm';
import { Guarded } from '@/components/shell/Guarded';

export default function TransferRoute(): ReactElement {
  return (
    <Guarded title="Transfer" ability="deeds">
      <WithRecord entity="owner">{(deed) => <TransferForm deed={deed} />}</WithRecord>
    </Guarded>
  );
}
