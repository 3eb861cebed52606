import type { ReactElement } from 'react';
import { ExportScreen } from '@/components/reports/ExportScreen';
import { Guarded } from '@/components/shell/Guarded';

export default function Export(): ReactElement {
  return (
    <Guarded title="Export" ability="export">
      <ExportScreen />
    </Guarded>
  );
}
