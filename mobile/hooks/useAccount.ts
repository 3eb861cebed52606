import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm } from '@/lib/dialogs';
import { goHome } from '@/lib/navigation';
import { showToast } from '@/lib/toasts';
import {
  AccountRepository,
  type PasswordChange,
  type PasswordReset,
  type ResetRequest,
} from '@/repositories/accountRepository';
import { CemeteryRepository } from '@/repositories/cemeteryRepository';
import { SyncRepository } from '@/repositories/syncRepository';
import { forgetAccount, takeUpAccount } from './useSession';

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  return useMutation({ mutationFn: AccountRepository.changePassword });
}

export function useForgotPassword(): UseMutationResult<{ canMail: boolean }, Error, ResetRequest> {
  return useMutation({ mutationFn: AccountRepository.requestReset });
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordReset> {
  return useMutation({
    mutationFn: async (reset: PasswordReset) => {
      await AccountRepository.resetPassword(reset);
      await takeUpAccount();
      showToast({ message: 'Your new password is set' });
      goHome();
    },
  });
}

/** Takes the account's password. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (password: string) => {
      // The server can only refuse a keeper whose cemeteries it has heard of.
      await SyncRepository.syncNow();
      const unsent = await SyncRepository.unsent();
      const loss = unsent && ` So will ${unsent} that it has not sent.`;
      const copies = await CemeteryRepository.list();
      const sure = await confirm({
        title: 'Delete your account for good?',
        message: `Your cemeteries’ records will be removed from this device.${loss}`,
        action: 'Delete account',
        danger: true,
      });
      if (!sure) return;
      await AccountRepository.deleteAccount(password);
      forgetAccount();
      for (const { id } of copies) await CemeteryRepository.wipe(id);
      showToast({ message: 'Your account was deleted' });
    },
  });
}
