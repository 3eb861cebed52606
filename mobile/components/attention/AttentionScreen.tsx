import { countOf } from '@cemetery/core/text/phrases';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useConcerns, useRejections } from '@/hooks/useAttention';
import { ConcernCard } from './ConcernCard';
import { RejectedSaveCard } from './RejectedSaveCard';

const CARDS_PER_TAP = 20;

function Group({ title, cards }: { title: string; cards: ReactElement[] }): ReactElement | null {
  const [shown, setShown] = useState(CARDS_PER_TAP);
  if (cards.length === 0) return null;
  return (
    <>
      <Text variant="heading" tone="bark" role="heading" aria-level={2} className="px-1">
        {title}
      </Text>
      {cards.slice(0, shown)}
      {cards.length > shown && (
        <Button
          label={`Show more (${countOf(cards.length - shown, 'item')} left)`}
          kind="plain"
          onPress={() => setShown(shown + CARDS_PER_TAP)}
        />
      )}
    </>
  );
}

export function AttentionScreen(): ReactElement {
  const { here, elsewhere, more } = useRejections();
  const concerns = useConcerns();
  return (
    <Screen title="Needs attention">
      {here && here.length + elsewhere.length + concerns.length === 0 && !more && (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing needs attention"
          text="A change that is turned down, or that clashes with another phone’s, is kept here."
        />
      )}
      <Group
        title="Turned down"
        cards={(here ?? []).map((save) => (
          <RejectedSaveCard key={save.saveId} save={save} />
        ))}
      />
      <Group
        title="Turned down on other devices"
        cards={elsewhere.map((save) => (
          <RejectedSaveCard key={save.saveId} save={save} author={save.userName} />
        ))}
      />
      {more && <Callout>More will show once some of these have been seen to.</Callout>}
      <Group
        title="To be settled"
        cards={concerns.map((concern) => (
          <ConcernCard key={concern.key} concern={concern} />
        ))}
      />
    </Screen>
  );
}
