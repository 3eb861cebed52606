import { surveySection } from '@cemetery/core/grid/survey';
import { availabilityReport } from '@cemetery/core/reports/availability';
import { unplacedWarning } from '@cemetery/core/reports/unplacedWarning';
import { countOf } from '@cemetery/core/text/phrases';
import { useMemo, type ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useLedger } from '@/hooks/useLedger';
import { PrintScreen } from './PrintScreen';

export function AvailabilityScreen(): ReactElement {
  const ledger = useLedger();
  const available = useMemo(
    () =>
      ledger.sections.reduce(
        (sum, section) => sum + surveySection(ledger, section).counts.available,
        0,
      ),
    [ledger],
  );
  const warning = unplacedWarning(ledger);
  return (
    <PrintScreen
      title="Plot availability"
      summary={`${countOf(available, 'plot')} available`}
      compose={(printing) => availabilityReport(ledger, printing)}
    >
      <Text>Counts the plots of each section by status, then lists those that are available.</Text>
      {warning && <Callout>{warning}</Callout>}
    </PrintScreen>
  );
}
