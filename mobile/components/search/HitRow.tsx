import { formatLifespan } from '@cemetery/core/dates/partialDate';
import { plotAt, plotsOfOwner } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { deedName, placeOf, plotsHeld } from '@cemetery/core/search/describe';
import type { Hit } from '@cemetery/core/search/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { RecordRow } from '@/components/ui/RecordRow';
import { showOnMap } from '@/lib/navigation';
import { CardSlice } from './CardSlice';

const ICONS = {
  burial: 'person-outline',
  deed: 'document-text-outline',
  plot: 'grid-outline',
} as const;

/** What has no plot opens on its own screen. */
function open(ledger: Ledger, hit: Hit): void {
  Keyboard.dismiss();
  if (hit.kind === 'plot') return showOnMap(hit.id);
  const { id } = hit.record;
  const cellId = hit.kind === 'burial' ? hit.record.cellId : plotsOfOwner(ledger, id)[0]?.id;
  if (cellId) showOnMap(cellId);
  else router.push(hit.kind === 'burial' ? `/burial/${id}` : `/owner/${id}`);
}

/** A plot's label has a line of its own, or it would break at its dashes. */
function linesFor(ledger: Ledger, hit: Hit): [title: string, ...details: string[]] {
  if (hit.kind === 'plot') {
    const { label = '', reference = '', status } = plotAt(ledger, hit.id) ?? {};
    return [label, `No burial, ${status}`, reference];
  }
  if (hit.kind === 'deed')
    return [hit.record.name, deedName(hit.record), plotsHeld(ledger, hit.record)];
  const { fullName, otherNames } = hit.record;
  return [
    otherNames ? `${fullName} (${otherNames})` : fullName,
    formatLifespan(hit.record),
    placeOf(ledger, hit.record),
  ];
}

export function HitRow({ ledger, hit }: { ledger: Ledger; hit: Hit }): ReactElement {
  const [title, ...details] = linesFor(ledger, hit);
  return (
    <CardSlice>
      <RecordRow
        icon={ICONS[hit.kind]}
        title={title}
        detail={details.filter(Boolean).join('\n')}
        onPress={() => open(ledger, hit)}
      />
    </CardSlice>
  );
}
