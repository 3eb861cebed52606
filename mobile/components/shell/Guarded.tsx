import type { Ability } from '@cemetery/core/rules/access';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { useCemetery, useRole } from '@/hooks/useLedger';
import { Screen } from './Screen';

interface Props {
  title: string;
  ability: Ability;
  /** The screen talks to the server, which has never heard of the sample. */
  online?: boolean;
  children: ReactElement;
}

/** Stands in for a screen that the user's role or plan doesn't allow, however they reached it. */
export function Guarded({ title, ability, online, children }: Props): ReactElement {
  const refusal = useRefusal(ability);
  const guard = useGuard();
  const keeper = useRole() === 'keeper';
  const sample = useCemetery().replica.isSample;
  if (!refusal && !(online && sample)) return children;
  return (
    <Screen title={title}>
      {refusal ? (
        <EmptyState icon="lock-closed-outline" title="Locked" text={refusal.message}>
          {keeper && <Button label="See plans" onPress={() => guard(refusal)} />}
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not in the sample"
          text="The sample stays on this device, and this needs a cemetery of your own on the server."
        />
      )}
    </Screen>
  );
}
