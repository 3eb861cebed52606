/** A half-filled form is kept on the device, so that it outlives the camera, a restart and Back. */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { showToast } from '@/lib/toasts';
import { useLeaveWarning } from './useLeaveWarning';
import { useCemetery } from './useLedger';

/** What was kept under this key: undefined while it is being read, null if nothing was. */
export function useKeptForm<T>(key: string): T | null | undefined {
  const { memos } = useCemetery();
  const { data, isError } = useQuery({
    queryKey: ['kept-form', key, useId()],
    queryFn: () => memos.read<T>(key),
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? null : data;
}

/**
 * Keeps `typed`, which is null for an untouched form. If the device can't keep it, leaving asks
 * first instead. Call the result once the form is saved or given up.
 */
export function useKeepForm(key: string, typed: object | null): () => void {
  const { memos } = useCemetery();
  const [failed, setFailed] = useState(false);
  const finished = useRef(false);
  const allowLeaving = useLeaveWarning(failed && typed !== null);

  useEffect(() => {
    if (finished.current) return;
    memos.write(key, typed).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [memos, key, typed]);

  const unsaved = useRef(false);
  useEffect(() => {
    unsaved.current = typed !== null && !failed;
  });
  useEffect(
    () => () => {
      if (unsaved.current && !finished.current)
        showToast({ message: 'Not saved yet. Open that form again to finish it.' });
    },
    [],
  );

  return () => {
    finished.current = true;
    allowLeaving();
    // What can't be cleared is shown again as unsaved typing, which loses nothing.
    memos.write(key, null).catch(() => undefined);
  };
}
