export function defaultServerAddress(): string {
  return __DEV__ ? (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000') : location.origin;
}
