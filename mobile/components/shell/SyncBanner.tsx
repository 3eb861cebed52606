import { countOf } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAttentionCount } from '@/hooks/useAttention';
import { useCemetery } from '@/hooks/useLedger';
import { useSyncState } from '@/hooks/useSync';

function Notice({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" className="bg-bark px-4 py-1.5">
      <Text tone="card">{text}</Text>
    </View>
  );
}

function Prompt({ text, href }: { text: string; href: string }): ReactElement {
  return (
    <Touchable
      className="flex-row items-center gap-2 bg-danger px-4"
      onPress={() => router.push(href)}
    >
      <Text tone="card" className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={20} color="card" />
    </Touchable>
  );
}

function AttentionPrompt(): ReactElement | null {
  const count = useAttentionCount();
  return count > 0 ? (
    <Prompt text={`Needs attention: ${countOf(count, 'item')}`} href="/attention" />
  ) : null;
}

export function SyncBanner({ attention }: { attention?: boolean }): ReactElement {
  const { replica } = useCemetery();
  const { outcome, waiting } = useSyncState();
  if (replica.isSample) return <Notice text="Sample with made-up records, kept on this device" />;
  const changes = `${countOf(waiting, 'change')} waiting`;
  return (
    <>
      {outcome?.state === 'offline' && <Notice text={`Offline – ${changes}`} />}
      {outcome?.state === 'refused' && <Notice text={`${outcome.message} (${changes})`} />}
      {outcome?.state === 'signed-out' && (
        <Prompt text={`Sign in again – ${changes}`} href="/sign-in" />
      )}
      {attention && <AttentionPrompt />}
    </>
  );
}
