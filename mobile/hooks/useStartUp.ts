import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '@/constants/fonts';
import { loadSession } from '@/lib/session';
import { CemeteryRepository } from '@/repositories/cemeteryRepository';
import { CrashRepository } from '@/repositories/crashRepository';
import { SyncRepository } from '@/repositories/syncRepository';
import { openDatabase } from '@/services/database';
import { prepareOfflineStart } from '@/services/offlineStart';

export const START_UP_KEY = 'start-up';

/** Opens the device's store and the last cemetery, with no network, and then starts syncing. */
export function useStartUp(): { startUp: UseQueryResult<true>; openElsewhere: boolean } {
  const [openElsewhere, setOpenElsewhere] = useState(false);
  const startUp = useQuery({
    queryKey: [START_UP_KEY],
    staleTime: Infinity,
    queryFn: async () => {
      // The records matter more than the typeface.
      const fonts = loadAsync({ ...FONT_FILES, ...Ionicons.font }).catch(() => undefined);
      await Promise.all([openDatabase(() => setOpenElsewhere(true)), loadSession()]);
      await CemeteryRepository.resume();
      await fonts;
      prepareOfflineStart();
      void CrashRepository.start();
      return true as const;
    },
  });
  useEffect(() => (startUp.isSuccess ? SyncRepository.start() : undefined), [startUp.isSuccess]);
  return { startUp, openElsewhere };
}
