import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { confirm } from '@/lib/dialogs';
import { placing } from '@/lib/placing';
import { queryClient } from '@/lib/queryClient';
import { currentSession, type Session } from '@/lib/session';
import { currentToast } from '@/lib/toasts';
import { AccountRepository, type Credentials } from '@/repositories/accountRepository';
import { CemeteryRepository, currentCemetery } from '@/repositories/cemeteryRepository';
import { SyncRepository } from '@/repositories/syncRepository';
import { useSignal } from './useSignal';
import { START_UP_KEY } from './useStartUp';

export function useSession(): Session | null {
  return useSignal(currentSession);
}

export function useLastServerAddress(): string | undefined {
  return useQuery({
    queryKey: ['server-address'],
    queryFn: AccountRepository.lastServerAddress,
    meta: { needsNoAccount: true },
    gcTime: 0,
  }).data;
}

/** Drops whatever was on screen or cached for the account before, its Undo button included. */
export function forgetAccount(): void {
  currentCemetery.set(null);
  currentToast.set(null);
  placing.set(null);
  queryClient.removeQueries({
    predicate: ({ queryKey, meta }) => queryKey[0] !== START_UP_KEY && !meta?.needsNoAccount,
  });
}

/** Call once a new session is stored. */
export function takeUpAccount(): Promise<void> {
  forgetAccount();
  return CemeteryRepository.resume();
}

/** True unless the user would rather stay and send what is waiting. */
async function mayLeaveAccount(): Promise<boolean> {
  const unsent = await SyncRepository.unsent();
  return (
    !unsent ||
    confirm({
      title: `${unsent} not sent yet`,
      message: `What has not been sent is only on this device. It will stay here, and be sent when ${currentSession.get()?.user.email} next signs in on it.`,
      action: 'Sign out anyway',
      dismiss: 'Stay signed in',
      danger: true,
    })
  );
}

/** Its data is false if the user chose to stay with the account that is signed in. */
export function useSignIn(): UseMutationResult<boolean, Error, Credentials> {
  return useMutation({
    mutationFn: async (credentials: Credentials) => {
      const { user, serverAddress } = currentSession.get() ?? {};
      const same = user?.email === credentials.email && serverAddress === credentials.serverAddress;
      if (!same && !(await mayLeaveAccount())) return false;
      await AccountRepository.signIn(credentials);
      await takeUpAccount();
      return true;
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      if (!(await mayLeaveAccount())) return;
      await AccountRepository.signOut();
      forgetAccount();
    },
  });
}
