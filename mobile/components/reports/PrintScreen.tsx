import type { PrintedDocument, Printing } from '@cemetery/core/reports/layout/document';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { usePrinter } from '@/hooks/usePrinting';

const PAPERS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
] as const;

interface Props {
  title: string;
  /** What will be printed, or what is still needed. */
  summary?: string;
  /** Null while the choices are not complete. */
  compose: ((printing: Printing) => PrintedDocument) | null;
  children: ReactNode;
}

/** A document's choices, its paper and the button that makes it. */
export function PrintScreen({ title, summary, compose, children }: Props): ReactElement {
  const { paper, setPaper, progress, error, print } = usePrinter();
  const footer = (
    <View className="flex-1 gap-2">
      {error && <Callout problem>The PDF could not be made. {error.message}</Callout>}
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        summary !== undefined && (
          <Text variant="strong" aria-live="polite" className="text-center">
            {summary}
          </Text>
        )
      )}
      <Button
        label="Print or share PDF"
        icon="print-outline"
        disabled={!compose}
        busy={progress !== null}
        onPress={() => compose && print(compose)}
      />
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card>
        {children}
        <Segmented label="Paper" options={PAPERS} value={paper} onChange={setPaper} />
      </Card>
    </Screen>
  );
}
