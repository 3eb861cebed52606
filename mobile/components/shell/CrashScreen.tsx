import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { reportCrash } from '@/services/crashReports';
import { restartApp } from '@/services/restart';

export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        text="This screen could not be shown. Everything that you saved is still on this device."
      >
        <Button label="Back to the map" onPress={restartApp} />
      </EmptyState>
    </View>
  );
}
