import type { ReactElement } from 'react';
import { BurialDetail } from '@/components/burial/BurialDetail';
import { WithRecord } from '@/components/deleted/WithRecord';

export default function BurialRoute(): ReactElement {
  return <WithRecord entity="burial">{(burial) => <BurialDetail burial={burial} />}</WithRecord>;
}
