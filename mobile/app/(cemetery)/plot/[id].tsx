import { plotAt } from '@cemetery/core/grid/plots';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OffTheMap } from '@/components/map/OffTheMap';
import { PlotForm } from '@/components/plot/PlotForm';
import { Guarded } from '@/components/shell/Guarded';
import { useLedger } from '@/hooks/useLedger';

export default function EditPlot(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Kept as it was opened, so that nothing from another phone takes away what is being typed.
  const [plot] = useState(plotAt(useLedger(), id));
  return (
    <Guarded title="Edit plot" ability="edit">
      {plot ? <PlotForm plot={plot} /> : <OffTheMap what="plot" />}
    </Guarded>
  );
}
