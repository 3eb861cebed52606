import type { ReactElement } from 'react';
import { TeamScreen } from '@/components/team/TeamScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Volunteers(): ReactElement {
  return (
    <Guarded title="Team" ability="settings" online>
      <TeamScreen />
    </Guarded>
  );
}
