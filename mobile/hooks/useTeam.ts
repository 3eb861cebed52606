import type { Team } from '@cemetery/core/api/team';
import type { Role } from '@cemetery/core/records/types';
import type { InvitationLink } from '@cemetery/core/text/invitationLink';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { tell } from '@/lib/dialogs';
import { goHome } from '@/lib/navigation';
import { queryClient } from '@/lib/queryClient';
import { showToast } from '@/lib/toasts';
import {
  TeamRepository,
  type InvitationPreview,
  type SharedInvitation,
  type TeamChange,
} from '@/repositories/teamRepository';
import { useCemetery } from './useLedger';

const KEY = 'team';
const REFRESH_MS = 20_000;

function refreshTeam(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [KEY] });
}

export function useTeam(): UseQueryResult<Team> {
  const cemetery = useCemetery();
  return useQuery({
    queryKey: [KEY, cemetery.replica.copy.id],
    queryFn: () => TeamRepository.read(cemetery),
    refetchInterval: REFRESH_MS,
  });
}

/** Takes an e-mail address. An invitation to be the keeper is a handover. */
export function useInvite(role: Role): UseMutationResult<SharedInvitation, Error, string> {
  const cemetery = useCemetery();
  return useMutation({
    mutationFn: (email: string) => TeamRepository.invite(cemetery, role, email),
    onSettled: refreshTeam,
  });
}

export function useChangeTeam(): UseMutationResult<unknown, Error, TeamChange> {
  const cemetery = useCemetery();
  return useMutation({
    mutationFn: (change: TeamChange) => TeamRepository.change(cemetery, change),
    onSuccess: refreshTeam,
    onError: ({ message }) => void tell('The team was not changed', message),
  });
}

export function useInvitation(link: InvitationLink): UseQueryResult<InvitationPreview> {
  return useQuery({
    queryKey: ['invitation', link],
    queryFn: () => TeamRepository.preview(link),
    meta: { needsNoAccount: true },
    gcTime: 0,
  });
}

export function useJoin(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: TeamRepository.join, onSuccess: () => goHome() });
}

/** Takes the cemetery's name, as the keeper typed it. */
export function useDeleteCemetery(): UseMutationResult<void, Error, string> {
  const cemetery = useCemetery();
  return useMutation({
    mutationFn: (name: string) => TeamRepository.deleteCemetery(cemetery, name),
    onSuccess: () => showToast({ message: `${cemetery.replica.ledger.cemetery.name} was deleted` }),
  });
}
