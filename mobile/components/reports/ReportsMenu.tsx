import { formatCount } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { GuardedCard } from '@/components/shell/GuardedCard';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { MenuCard } from '@/components/ui/MenuCard';
import { useLedger } from '@/hooks/useLedger';

export function ReportsMenu(): ReactElement {
  const ledger = useLedger();
  const count = (entity: 'burial' | 'owner'): ReactElement => (
    <Badge text={formatCount(ledger.allLive(entity).length)} />
  );
  return (
    <Screen tab>
      <MenuCard
        icon="book-outline"
        title="Burial register"
        text="Every burial, or one section or span of years"
        badge={count('burial')}
        onPress={() => router.push('/report/register')}
      />
      <MenuCard
        icon="grid-outline"
        title="Plot availability"
        text="What is still free in each section"
        onPress={() => router.push('/report/availability')}
      />
      <GuardedCard
        icon="document-text-outline"
        title="Deed"
        text="A certificate for one holder"
        badge={count('owner')}
        href="/report/deed"
        ability="deedPdf"
      />
      <GuardedCard
        icon="download-outline"
        title="Export"
        text="Spreadsheets, photos, or a full copy to keep or load"
        href="/export"
        ability="export"
      />
    </Screen>
  );
}
