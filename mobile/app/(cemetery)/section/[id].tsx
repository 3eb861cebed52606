import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OffTheMap } from '@/components/map/OffTheMap';
import { SectionForm } from '@/components/section/SectionForm';
import { Guarded } from '@/components/shell/Guarded';
import { useLedger } from '@/hooks/useLedger';

export default function EditSection(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [section] = useState(useLedger().live('section', id));
  return (
    <Guarded title="Edit section" ability="sections">
      {section ? <SectionForm section={section} /> : <OffTheMap what="section" />}
    </Guarded>
  );
}
