import { LIMITS } from '@cemetery/core/limits';
import { formatCount } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePickSheet } from '@/hooks/useImport';
import type { PickedSheet } from '@/repositories/importRepository';

export function FileStep({ onPicked }: { onPicked(file: PickedSheet): void }): ReactElement {
  const pick = usePickSheet();
  return (
    <Screen title="Import">
      <Card title="Bring in a spreadsheet">
        <Text>
          In your spreadsheet program, choose Save As and pick CSV. It should have one person to a
          row, and up to {formatCount(LIMITS.importRows)} rows.
        </Text>
        <Text tone="quiet">
          Only a name is needed. You will check the columns and see a preview before anything is
          saved.
        </Text>
        {pick.error && <Callout problem>{pick.error.message}</Callout>}
        <Button
          label="Choose a file"
          icon="document-outline"
          busy={pick.isPending}
          onPress={() => pick.mutate(undefined, { onSuccess: (file) => file && onPicked(file) })}
        />
      </Card>
    </Screen>
  );
}
