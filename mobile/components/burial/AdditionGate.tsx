import { additionRefusal } from '@cemetery/core/rules/access';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGuard } from '@/hooks/useAccess';
import { useReplica } from '@/hooks/useLedger';

/** Says before anything is typed that a cemetery over its plan's limits can take no new record. */
export function AdditionGate({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const refusal = useReplica(({ ledger }) => additionRefusal(ledger));
  const guard = useGuard();
  if (!refusal) return children;
  return (
    <Screen title={title}>
      <EmptyState icon="lock-closed-outline" title="Nothing can be added" text={refusal.message}>
        <Button label="See plans" onPress={() => guard(refusal)} />
      </EmptyState>
    </Screen>
  );
}
