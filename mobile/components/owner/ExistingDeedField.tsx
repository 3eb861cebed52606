import type { OwnerEntry } from '@cemetery/core/actions/deedsForm';
import { deedIndex } from '@cemetery/core/deeds/directory';
import { deedTitle } from '@cemetery/core/records/names';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Picker } from '@/components/ui/Picker';
import type { Form } from '@/hooks/useForm';
import { useLedger } from '@/hooks/useLedger';

export function ExistingDeedField({ form }: { form: Form<OwnerEntry> }): ReactElement {
  const ledger = useLedger();
  const deeds = deedIndex(ledger);
  const options = useMemo(
    () =>
      deeds.map(({ record }) => ({
        value: record.id,
        label: deedTitle(record),
        detail: record.contact.split('\n', 1)[0],
      })),
    [deeds],
  );
  const { existingId } = form.values;
  const chosen = existingId && ledger.live('owner', existingId);
  return (
    <>
      <Picker
        label="Deed"
        options={options}
        value={existingId}
        onChange={(id) => void form.setFieldValue('existingId', id)}
      />
      {chosen && (
        <Button
          label="New deed for this person"
          kind="plain"
          onPress={() =>
            form.setValues({
              ...form.values,
              to: 'new',
              name: chosen.name,
              contact: chosen.contact,
            })
          }
        />
      )}
    </>
  );
}
