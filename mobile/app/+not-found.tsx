import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goHome } from '@/lib/navigation';

export default function NotFound(): ReactElement {
  return (
    <EmptyState
      icon="help-circle-outline"
      title="There is no such page"
      text="The link may have been cut short."
    >
      <Button label="Go to the map" onPress={() => goHome()} />
    </EmptyState>
  );
}
