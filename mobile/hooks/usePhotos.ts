import type { PhotoChoice } from '@cemetery/core/actions/photos';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { confirm } from '@/lib/dialogs';
import { PhotoRepository, UPLOAD_KEY } from '@/repositories/photoRepository';
import { interruptedPicture, pickPicture, type PictureSource } from '@/services/camera';
import { useCemetery, useReplica } from './useLedger';
import { syncNow } from './useSync';

export function useStorageKey(photoId: string): string | null {
  return useReplica(({ ledger }) => ledger.stored('photo', photoId)?.storageKey ?? null);
}

/** Null where the picture is neither on this device nor on the server. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const cemetery = useCemetery();
  return useQuery({
    queryKey: ['photo', cemetery.replica.copy.id, photoId, useStorageKey(photoId)],
    queryFn: () => PhotoRepository.uri(cemetery, photoId),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}

export function useUploadFailure(photoId: string): { reason: string | null; retry(): void } {
  const cemetery = useCemetery();
  const { data } = useQuery({
    queryKey: [UPLOAD_KEY, photoId, cemetery.replica.copy.id],
    queryFn: () => PhotoRepository.failure(cemetery, photoId),
  });
  return {
    reason: data ?? null,
    retry: () => void PhotoRepository.forgetFailure(cemetery, photoId).then(syncNow),
  };
}

type Origin = PictureSource | { uri: string };

/** Its data is true when the camera was denied. */
export function useTakePhoto(
  onTaken: (choice: PhotoChoice) => void,
): UseMutationResult<boolean, Error, Origin> {
  const cemetery = useCemetery();
  const take = useMutation({
    mutationFn: async (origin: Origin) => {
      const picked = typeof origin === 'string' ? await pickPicture(origin) : origin;
      if (picked !== 'denied' && picked.uri)
        onTaken(await PhotoRepository.keep(cemetery, picked.uri));
      return picked === 'denied';
    },
  });

  const { mutate } = take;
  useEffect(() => {
    void interruptedPicture().then(async (uri) => {
      const message =
        'The app was closed while the camera was open. Is the photo that you took for this burial?';
      if (uri && (await confirm({ title: 'Use the last photo?', message, action: 'Use it here' })))
        mutate({ uri });
    });
  }, [mutate]);
  return take;
}
