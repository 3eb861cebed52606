import { countOf } from '@cemetery/core/text/phrases';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { confirm } from '@/lib/dialogs';
import { queryClient } from '@/lib/queryClient';
import { currentSession, type Session } from '@/lib/session';
import { AccountRepository, type Credentials } from '@/repositories/accountRepository';
import { CemeteryRepository, currentCemetery } from '@/repositories/cemeteryRepository';
import { useSignal } from './useSignal';
import { START_UP_KEY } from './useStartUp';

export function useSession(): Session | null {
  return useSignal(currentSession);
}

export function useLastServerAddress(): string | undefined {
  return useQuery({
    queryKey: ['server-address'],
    queryFn: AccountRepository.lastServerAddress,
    gcTime: 0,
  }).data;
}

/** Drops whatever was on screen or cached for the account before. */
export function forgetAccount(): void {
  currentCemetery.set(null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== START_UP_KEY });
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    mutationFn: async (credentials: Credentials) => {
      await AccountRepository.signIn(credentials);
      forgetAccount();
      await CemeteryRepository.resume();
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const waiting = (await CemeteryRepository.list()).reduce(
        (sum, copy) => sum + copy.waiting,
        0,
      );
      const goAhead =
        waiting === 0 ||
        (await confirm({
          title: `${countOf(waiting, 'change')} not sent yet`,
          message:
            'They are only on this device. They will stay here, and be sent when you next sign in on it.',
          action: 'Sign out anyway',
          dismiss: 'Stay signed in',
          danger: true,
        }));
      if (!goAhead) return;
      await AccountRepository.signOut();
      forgetAccount();
    },
  });
}
