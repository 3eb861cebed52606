import { hasLostGrave, restoreBurial } from '@cemetery/core/actions/burials';
import { fateOfReleased, restoreDeed } from '@cemetery/core/actions/deeds';
import { nameOnRestore, restoreSection, type DeletedItem } from '@cemetery/core/actions/deleted';
import { listCells } from '@cemetery/core/grid/labels';
import { plotAt } from '@cemetery/core/grid/plots';
import type { Draft } from '@cemetery/core/ops/draft';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Burial, Owner, Section } from '@cemetery/core/records/types';
import { accessRefusal } from '@cemetery/core/rules/access';
import { useRef } from 'react';
import { confirm } from '@/lib/dialogs';
import { makeRoom } from '@/lib/makeRoom';
import { showToast } from '@/lib/toasts';
import { useGuard } from './useAccess';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

export const RESTORE_ABILITIES = { burial: 'edit', owner: 'deeds', section: 'sections' } as const;
/** The next record moves up under the finger, where a second tap would restore it too. */
const DOUBLE_TAP_MS = 400;
const SECTION_FIRST = 'If the section was deleted, restore that first.';

async function burialDraft(ledger: Ledger, burial: Burial): Promise<Draft | null> {
  if (hasLostGrave(ledger, burial)) {
    const sure = await confirm({
      title: 'Its plot is no longer on the map',
      message: `${burial.fullName} would come back unplaced. ${SECTION_FIRST}`,
      action: 'Restore as unplaced',
    });
    return sure ? restoreBurial(ledger, burial) : null;
  }
  const plot = burial.cellId && plotAt(ledger, burial.cellId);
  const room = plot ? await makeRoom(plot, [burial]) : [];
  return room && restoreBurial(ledger, burial, room);
}

async function deedDraft(ledger: Ledger, owner: Owner): Promise<Draft | null> {
  const { free, sold, gone } = fateOfReleased(ledger, owner);
  const losses = [
    sold.length > 0 && `Sold since, and staying with the new owner: ${listCells(ledger, sold)}.`,
    gone.length > 0 && `No longer on the map: ${listCells(ledger, gone)}. ${SECTION_FIRST}`,
  ].filter(Boolean);
  const sure =
    losses.length === 0 ||
    (await confirm({
      title: 'Not every plot can be given back',
      message: [...losses, `The deed gets back ${listCells(ledger, free) || 'no plots'}.`].join(
        '\n\n',
      ),
      action: 'Restore the deed',
    }));
  return sure ? restoreDeed(ledger, owner) : null;
}

async function sectionDraft(ledger: Ledger, section: Section): Promise<Draft | null> {
  const name = nameOnRestore(ledger, section);
  const sure =
    name === section.name ||
    (await confirm({
      title: `There is another ${section.name} now`,
      message: `This one would come back as “${name}”. You can rename it afterwards.`,
      action: 'Restore the section',
    }));
  return sure ? restoreSection(ledger, section) : null;
}

function draftFor(ledger: Ledger, { entity, record }: DeletedItem): Promise<Draft | null> {
  if (entity === 'burial') return burialDraft(ledger, record);
  return entity === 'owner' ? deedDraft(ledger, record) : sectionDraft(ledger, record);
}

/** Brings a record back, asking first only where it can't come back as it was. */
export function useRestore(): (item: DeletedItem) => Promise<void> {
  const { replica } = useCemetery();
  const guard = useGuard();
  const save = useSave();
  const busy = useRef(false);
  return async (item) => {
    const { ledger, copy } = replica;
    const refusal = accessRefusal(RESTORE_ABILITIES[item.entity], copy.role, ledger.cemetery.tier);
    if (busy.current || !guard(refusal)) return;
    busy.current = true;
    const draft = await draftFor(ledger, item);
    const name = item.entity === 'burial' ? item.record.fullName : item.record.name;
    if (draft && (await save(draft))) showToast({ message: `Restored ${name}` });
    setTimeout(() => (busy.current = false), DOUBLE_TAP_MS);
  };
}
