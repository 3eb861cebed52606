import { addBurial, editBurial } from '@cemetery/core/actions/burials';
import {
  burialEntryOf,
  burialEntrySchema,
  burialFieldsOf,
  type BurialEntry,
  type BurialFields,
} from '@cemetery/core/actions/burialsForm';
import { likelyTwin } from '@cemetery/core/actions/burialsTwins';
import { photoEdits } from '@cemetery/core/actions/photos';
import { cellLabel } from '@cemetery/core/grid/labels';
import { plotAt } from '@cemetery/core/grid/plots';
import { changedFields } from '@cemetery/core/ops/draft';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Burial } from '@cemetery/core/records/types';
import { describeBurial } from '@cemetery/core/search/describe';
import { useMemo, useRef, useState } from 'react';
import { NUMERIC_ORDER } from '@/constants/locale';
import { confirm } from '@/lib/dialogs';
import { makeRoom } from '@/lib/makeRoom';
import { useForm, type Form } from './useForm';
import { useKeepForm } from './useKeptForm';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

const schema = burialEntrySchema(NUMERIC_ORDER);

/** Only what was typed is kept, so that other phones' changes to the rest still show. */
export interface KeptBurial {
  id: string;
  typed: Partial<BurialEntry>;
}

interface Options {
  /** The burial as the form opens: a blank one, or the stored one. */
  burial: Burial;
  memoKey: string;
  typed?: Partial<BurialEntry>;
  onSaved(fields: BurialFields): void;
}

async function isNoTwin(ledger: Ledger, fields: BurialFields): Promise<boolean> {
  const twin = likelyTwin(ledger, fields);
  if (!twin) return true;
  return confirm({
    title: 'Already recorded?',
    message: `There is already a burial of ${twin.fullName}: ${describeBurial(ledger, twin)}. Is this someone else?`,
    action: 'Save as another person',
    dismiss: 'Go back',
  });
}

/** The form, and a function that drops the typing kept for it. */
export function useBurialForm({
  burial,
  memoKey,
  typed,
  onSaved,
}: Options): [Form<BurialEntry>, () => void] {
  const { replica } = useCemetery();
  const save = useSave();
  const [opened] = useState(() => burialEntryOf(replica.ledger, burial));
  const saving = useRef(false);
  const saved = useRef(false);
  const [initialValues] = useState({ ...opened, ...typed });

  async function store(entry: BurialEntry): Promise<void> {
    const { ledger } = replica;
    const { id } = burial;
    const stored = ledger.stored('burial', id);
    const fields = burialFieldsOf(entry, NUMERIC_ORDER);
    const changes = changedFields(burialFieldsOf(opened, NUMERIC_ORDER), fields);
    if (!stored && !(await isNoTwin(ledger, fields))) return;

    const { cellId, remains } = stored ? { ...stored, ...changes } : fields;
    const plot = cellId ? plotAt(ledger, cellId) : undefined;
    const room = plot ? await makeRoom(plot, [{ id, remains }]) : [];
    if (!room) return;
    const others = [...room, ...photoEdits(ledger, entry.photo)];
    const draft = stored
      ? editBurial(stored, changes, others)
      : addBurial(ledger, id, fields, others);
    const place = plot && cellId ? ` in ${cellLabel(ledger, cellId)}` : ', unplaced';
    if (!(await save(draft, { done: `Saved ${fields.fullName}${place}` }))) return;
    saved.current = true;
    forget();
    onSaved(fields);
  }

  const form = useForm({ initialValues, schema, onSubmit: async () => undefined });
  const kept = useMemo<KeptBurial | null>(() => {
    const changed = changedFields(opened, form.values);
    return Object.keys(changed).length > 0 ? { id: burial.id, typed: changed } : null;
  }, [burial.id, opened, form.values]);
  const forget = useKeepForm(memoKey, kept);

  // Formik redraws every field several times as it submits, so it is only asked to show mistakes.
  function submit(): void {
    const entry = schema.safeParse(form.values).data;
    if (!entry) return form.submit();
    if (saving.current || saved.current) return;
    saving.current = true;
    void store(entry).finally(() => (saving.current = false));
  }
  return [{ ...form, submit }, forget];
}
