import { cellIdField } from '@cemetery/core/records/fields';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SetOwnerForm } from '@/components/owner/SetOwnerForm';
import { Guarded } from '@/components/shell/Guarded';
import { plotsForOwner } from '@/lib/setOwner';

export default function SetOwnerRoute(): ReactElement {
  const cellId = cellIdField.safeParse(useLocalSearchParams().cell).data;
  const [cellIds] = useState(cellId ? [cellId] : plotsForOwner.get());
  // Reloading the page forgets a selection of several plots.
  if (cellIds.length === 0) return <Redirect href="/map" />;
  return (
    <Guarded title="Set owner" ability="deeds">
      <SetOwnerForm title="Set owner" cellIds={cellIds} />
    </Guarded>
  );
}
