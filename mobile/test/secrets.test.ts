import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { accountOf, currentSession, loadSession, storeSession } from '@/lib/session';

// Only the native half is replaced, so the library still checks keys and values.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    __esModule: true,
    default: {
      keychain,
      setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
      getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
      deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    },
  };
});

const session = {
  token: 'token',
  refreshToken: 'refresh',
  serverId: 'server',
  serverAddress: 'https://records.example.org',
  user: { id: '1', name: 'Test Keeper', email: 'keeper@example.org' },
};

test('a session is kept in secure storage until it is ended', async () => {
  await storeSession(session);
  currentSession.set(null);
  await loadSession();
  expect(currentSession.get()).toEqual(session);

  await storeSession(null);
  expect(NativeSecureStore.keychain.size).toBe(0);
});

test('an account keeps its records when the server changes address, but not on another server', () => {
  expect(accountOf({ ...session, serverAddress: 'http://localhost:3000' })).toBe(
    accountOf(session),
  );
  expect(accountOf({ ...session, serverId: 'other' })).not.toBe(accountOf(session));
});
