import { deedNumbered } from '@cemetery/core/deeds/numbers';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useLedger } from '@/hooks/useLedger';

/** Old ledgers do repeat numbers, so a repeat is flagged and still saved. */
export function RepeatedNumber({
  deedNumber,
  ownId,
}: {
  deedNumber: string;
  ownId?: string;
}): ReactElement | null {
  const other = deedNumbered(useLedger(), deedNumber, ownId);
  if (!other) return null;
  return (
    <Callout
      problem
    >{`The deed of ${other.name} also has the number ${other.deedNumber}.`}</Callout>
  );
}
