import type { RecordOf } from '@cemetery/core/records/types';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLedger } from '@/hooks/useLedger';

const TITLES = { burial: 'Burial', owner: 'Deed' };

interface Props<E extends keyof typeof TITLES> {
  entity: E;
  children(record: RecordOf<E>): ReactElement;
}

/** Gives a screen the record, deleted or not, that its address names with `id`. */
export function WithRecord<E extends keyof typeof TITLES>({
  entity,
  children,
}: Props<E>): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const record = useLedger().stored(entity, id);
  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  return (
    <Screen title={TITLES[entity]}>
      <EmptyState
        icon="help-circle-outline"
        title="Not found"
        text="This cemetery has no such record on this device. Go back, or look for it under Search."
      />
    </Screen>
  );
}
