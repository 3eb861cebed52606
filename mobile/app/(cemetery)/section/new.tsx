import type { ReactElement } from 'react';
import { SectionForm } from '@/components/section/SectionForm';
import { Guarded } from '@/components/shell/Guarded';

export default function NewSection(): ReactElement {
  return (
    <Guarded title="New section" ability="sections">
      <SectionForm />
    </Guarded>
  );
}
