import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { STACK_PROPS } from '@/components/shell/navigators';
import { StartUpGate } from '@/components/shell/StartUpGate';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/lib/queryClient';
import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <StartUpGate>
          <Stack {...STACK_PROPS} />
        </StartUpGate>
        <ToastHost />
        <DialogHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
