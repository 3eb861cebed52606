import type { ReactElement } from 'react';
import { WithRecord } from '@/components/deleted/WithRecord';
import { DeedDetail } from '@/components/owner/DeedDetail';

export default function DeedRoute(): ReactElement {
  return <WithRecord entity="owner">{(deed) => <DeedDetail deed={deed} />}</WithRecord>;
}
