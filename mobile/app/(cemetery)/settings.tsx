import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Settings(): ReactElement {
  return (
    <Guarded title="Cemetery" ability="settings">
      <SettingsScreen />
    </Guarded>
  );
}
