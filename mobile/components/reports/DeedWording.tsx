import { LIMITS } from '@cemetery/core/limits';
import { deedWordingOf, setDeedWording } from '@cemetery/core/reports/deed';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { TextField } from '@/components/ui/TextField';
import { useRefusal } from '@/hooks/useAccess';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useLedger } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';

export function DeedWording(): ReactElement {
  const ledger = useLedger();
  const save = useSave();
  const mayEdit = useRefusal('settings') === null;
  const wording = deedWordingOf(ledger.cemetery);
  const [typed, setTyped] = useState<string | null>(null);
  useLeaveWarning(typed !== null && typed !== wording);

  if (typed === null) {
    return (
      <>
        <LabelledValue icon="create-outline" label="Wording" value={wording} />
        {mayEdit && (
          <Button label="Edit the wording" kind="secondary" onPress={() => setTyped(wording)} />
        )}
      </>
    );
  }
  return (
    <>
      <TextField
        label="Wording"
        multiline
        numberOfLines={8}
        autoFocus
        maxLength={LIMITS.longText}
        hint="Printed on every deed. Leave it empty for the usual wording."
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        label="Save the wording"
        onPress={async () =>
          (await save(setDeedWording(ledger, typed), { done: 'Wording saved' })) && setTyped(null)
        }
      />
    </>
  );
}
