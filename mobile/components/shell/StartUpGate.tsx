import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStartUp } from '@/hooks/useStartUp';

export function StartUpGate({ children }: { children: ReactElement }): ReactElement | null {
  const { startUp, openElsewhere } = useStartUp();
  useEffect(() => {
    if (!startUp.isPending) void hideAsync();
  }, [startUp.isPending]);

  if (startUp.isSuccess) return children;
  if (startUp.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The records could not be opened"
        text={startUp.error.message}
      >
        <Button label="Try again" onPress={() => startUp.refetch()} />
      </EmptyState>
    );
  }
  return openElsewhere ? (
    <EmptyState
      icon="albums-outline"
      title="Open in another tab"
      text="The records can be open in one tab at a time. Use that tab, or close it and they will open here."
    />
  ) : null;
}
