import { countOf } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useCemetery } from '@/hooks/useLedger';
import { syncNow, useSyncState } from '@/hooks/useSync';
import { showToast } from '@/lib/toasts';

async function syncAndReport(): Promise<void> {
  const outcome = await syncNow();
  showToast({ message: outcome.state === 'synced' ? 'Everything is up to date' : outcome.message });
}

export function SyncButton(): ReactElement | null {
  const { outcome, waiting } = useSyncState();
  if (useCemetery().replica.isSample) return null;
  if (outcome && outcome.state !== 'synced') {
    return (
      <IconButton
        icon="cloud-offline-outline"
        label="Not connected. Sync now"
        onPress={syncAndReport}
      />
    );
  }
  return waiting > 0 || !outcome ? (
    <IconButton
      icon="cloud-upload-outline"
      label={`Sending ${countOf(waiting, 'change')}. Sync now`}
      onPress={syncAndReport}
    />
  ) : (
    <IconButton
      icon="cloud-done-outline"
      label="All changes sent. Sync now"
      onPress={syncAndReport}
    />
  );
}
