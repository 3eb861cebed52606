import { wordChange } from '@cemetery/core/history/changeWords';
import type { Change } from '@cemetery/core/ops/op';
import type { Ledger } from '@cemetery/core/records/ledger';
import { countOf } from '@cemetery/core/text/phrases';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 50;

/** What a save holds, record by record and field by field. */
export function ChangeList({
  ledger,
  changes,
}: {
  ledger: Ledger;
  changes: readonly Change[];
}): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {changes.slice(0, shown).map((change, index) => {
        const { record, lines } = wordChange(ledger, change);
        return (
          <View key={index} className="rounded-xl bg-field p-3">
            <Text variant="label">{record}</Text>
            {lines.map(({ label, before, after }) => (
              <Text key={label} selectable>
                <Text tone="quiet">
                  {before === null ? `${label}: ` : `${label}: ${before} → `}
                </Text>
                {after}
              </Text>
            ))}
          </View>
        );
      })}
      {changes.length > shown && (
        <Button
          label={`Show more (${countOf(changes.length - shown, 'record')} left)`}
          kind="plain"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
