import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Who and when. */
  byline: string;
  children: ReactNode;
}

export function SaveCard({ title, byline, children }: Props): ReactElement {
  return (
    <Card role="article" aria-label={title}>
      <View>
        <Text variant="strong">{title}</Text>
        <Text tone="quiet">{byline}</Text>
      </View>
      {children}
    </Card>
  );
}
