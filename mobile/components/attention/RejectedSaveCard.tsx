import { withUnsaved } from '@cemetery/core/history/changeWords';
import type { RejectedSave } from '@cemetery/core/sync/replica';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChangeList } from '@/components/history/ChangeList';
import { SaveCard } from '@/components/history/SaveCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRejectionActions } from '@/hooks/useAttention';
import { useLedger } from '@/hooks/useLedger';
import { confirm } from '@/lib/dialogs';
import { formatMoment } from '@/lib/moments';

interface Props {
  save: RejectedSave;
  /** Given for a save that was made on another device. */
  author?: string;
}

export function RejectedSaveCard({ save, author }: Props): ReactElement {
  const ledger = useLedger();
  const names = useMemo(() => withUnsaved(ledger, save.changes), [ledger, save.changes]);
  const { retry, discard } = useRejectionActions(save);
  const retrying = useMutation({ mutationFn: retry });
  const removal = author === undefined ? 'Discard' : 'Dismiss';

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: `${removal} this change?`,
      message: `“${save.title}” was never saved. What was typed will no longer be shown here.`,
      action: removal,
      danger: true,
    });
    if (sure) await discard();
  }

  return (
    <SaveCard
      title={save.title || 'A change that could not be read'}
      byline={`${author ?? 'On this device'} · ${formatMoment(save.at)}`}
    >
      <Text tone="danger">Not saved. {save.refusal.message}</Text>
      <ChangeList ledger={names} changes={save.changes} />
      <View className="flex-row gap-3">
        {save.changes.length > 0 && (
          <Button
            label="Retry"
            className="flex-1"
            busy={retrying.isPending}
            onPress={() => retrying.mutate()}
          />
        )}
        <Button label={removal} kind="secondary" className="flex-1" onPress={remove} />
      </View>
    </SaveCard>
  );
}
