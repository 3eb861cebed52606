import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands in for the editor of something that isn't there. */
export function OffTheMap({ what }: { what: 'plot' | 'section' }): ReactElement {
  return (
    <Screen title={`Edit ${what}`}>
      <EmptyState
        icon="map-outline"
        title={`That ${what} is not on the map`}
        text="It may have been removed on another device. Go back to see the map as it is now."
      />
    </Screen>
  );
}
