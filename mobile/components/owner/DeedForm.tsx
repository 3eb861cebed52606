import { addDeed, editDeed } from '@cemetery/core/actions/deeds';
import { deedEntryOf, deedEntrySchema, deedFieldsOf } from '@cemetery/core/actions/deedsForm';
import { nextDeedNumber } from '@cemetery/core/deeds/numbers';
import { newId } from '@cemetery/core/ids';
import { changedFields } from '@cemetery/core/ops/draft';
import type { Owner } from '@cemetery/core/records/types';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NUMERIC_ORDER } from '@/constants/locale';
import { useForm } from '@/hooks/useForm';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useLedger } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';
import { goBack } from '@/lib/navigation';
import { DeedFields } from './DeedFields';

const schema = deedEntrySchema(NUMERIC_ORDER);

/** Edits `deed`, or makes a new one, with the name and contact of the deed `likeId` if there is one. */
export function DeedForm({ deed, likeId = '' }: { deed?: Owner; likeId?: string }): ReactElement {
  const ledger = useLedger();
  const save = useSave();
  const [id] = useState(() => deed?.id ?? newId());
  const [opened] = useState(() => {
    const { name = '', contact = '' } = ledger.stored('owner', likeId) ?? {};
    return deedEntryOf(deed ?? { name, contact, deedNumber: nextDeedNumber(ledger) });
  });
  const form = useForm({
    initialValues: opened,
    schema,
    async onSubmit(entry) {
      const fields = deedFieldsOf(entry, NUMERIC_ORDER);
      const draft = deed
        ? editDeed(deed, changedFields(deedFieldsOf(opened, NUMERIC_ORDER), fields))
        : addDeed(id, fields);
      if (!(await save(draft, { done: `Saved the deed of ${fields.name}` }))) return;
      allowLeaving();
      if (deed) goBack();
      else router.replace(`/owner/${id}`);
    },
  });
  const allowLeaving = useLeaveWarning(form.dirty);
  return (
    <Screen
      title={deed ? 'Edit deed' : 'New deed'}
      footer={<Button label="Save" className="flex-1" onPress={form.submit} />}
    >
      <Card>
        <DeedFields form={form} ownId={id} autoFocus={!opened.name} />
      </Card>
    </Screen>
  );
}
