import Constants from 'expo-constants';

/** In development, the computer that serves the app most likely runs the server too. */
export function defaultServerAddress(): string {
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    process.env.EXPO_PUBLIC_API_URL ?? (developmentHost ? `http://${developmentHost}:3000` : '')
  );
}
