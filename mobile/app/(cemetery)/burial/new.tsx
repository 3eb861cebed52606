import { cellIdField } from '@cemetery/core/records/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewBurial } from '@/components/burial/NewBurial';
import { Guarded } from '@/components/shell/Guarded';

export default function NewBurialRoute(): ReactElement {
  const { cell } = useLocalSearchParams();
  return (
    <Guarded title="New burial" ability="edit">
      <NewBurial cellId={cellIdField.safeParse(cell).data ?? null} />
    </Guarded>
  );
}
