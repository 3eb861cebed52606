import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, netinfo would poll a third party. Whether our own server answers is all that matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function watchReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
