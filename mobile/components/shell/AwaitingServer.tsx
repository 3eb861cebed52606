import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch(): unknown };
}

/** Stands in for what only the server knows, until it has answered. */
export function AwaitingServer({ query: { error, isFetching, refetch } }: Props): ReactElement {
  if (isFetching || !error) return <EmptyState title="Asking the server…" />;
  return (
    <EmptyState icon="cloud-offline-outline" title="This needs the server" text={error.message}>
      <Button label="Try again" onPress={() => void refetch()} />
    </EmptyState>
  );
}
