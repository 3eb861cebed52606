import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useShowCemetery } from '@/hooks/useCemeteries';
import { goHome } from '@/lib/navigation';

export function SampleButton(): ReactElement {
  const show = useShowCemetery();
  return (
    <Button
      label="Try a sample cemetery"
      kind="plain"
      busy={show.isPending}
      onPress={() => show.mutate('sample', { onSuccess: () => goHome() })}
    />
  );
}
