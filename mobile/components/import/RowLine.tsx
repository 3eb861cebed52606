import { formatLifespan } from '@cemetery/core/dates/partialDate';
import type { Outcome, PlannedRow } from '@cemetery/core/import/plan';
import { dotted } from '@cemetery/core/text/phrases';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

const BADGES: Record<Outcome, ComponentProps<typeof Badge>> = {
  added: { text: 'New', look: 'olive' },
  skipped: { text: 'Skipped' },
  reserved: { text: 'Reserved', look: 'reserved' },
  error: { text: 'Error', look: 'danger' },
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  return <Badge {...BADGES[outcome]} />;
}

/** One row of the file as it was read. `children` stand beside it. */
export function RowLine({
  planned: { row, outcome, label, reason, flags },
  children,
}: {
  planned: PlannedRow;
  children?: ReactNode;
}): ReactElement {
  const place = label || (outcome === 'added' ? 'unplaced' : row.placeWording);
  const details = [`Line ${row.line}`, formatLifespan(row.person), place];
  const remarks = [reason, ...flags].filter(Boolean).join(' ');
  return (
    <View className="flex-row items-start gap-2 border-t border-linen pt-2">
      <View className="flex-1">
        <Text variant="strong">{row.person.fullName || 'No name'}</Text>
        <Text tone="quiet">{dotted(...details)}</Text>
        {Boolean(remarks) && <Text tone={outcome === 'error' ? 'danger' : 'umber'}>{remarks}</Text>}
      </View>
      {children}
    </View>
  );
}
