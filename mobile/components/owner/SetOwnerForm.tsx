import { namePlots, setOwner } from '@cemetery/core/actions/deeds';
import {
  blankOwnerEntry,
  holdersReplaced,
  ownerChangeOf,
  ownerEntrySchema,
  type OwnerEntry,
} from '@cemetery/core/actions/deedsForm';
import { nextDeedNumber } from '@cemetery/core/deeds/numbers';
import { plotsAt } from '@cemetery/core/grid/plots';
import { deedTitle } from '@cemetery/core/records/names';
import { additionRefusal } from '@cemetery/core/rules/access';
import { listInWords } from '@cemetery/core/text/phrases';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { NUMERIC_ORDER } from '@/constants/locale';
import { useForm } from '@/hooks/useForm';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useLedger } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';
import { goBack } from '@/lib/navigation';
import { DeedFields } from './DeedFields';
import { ExistingDeedField } from './ExistingDeedField';
import { HandoverFields } from './HandoverFields';

const RECIPIENTS = [
  { value: 'new', label: 'New deed' },
  { value: 'existing', label: 'Existing deed' },
  { value: 'nobody', label: 'Nobody' },
] as const;

interface Props {
  title: string;
  cellIds: readonly string[];
  /** Already said by the way in. */
  kind?: OwnerEntry['kind'];
  /** Lets the user choose the plots. Without it they are listed. */
  chooser?: ReactNode;
}

/** Sells, transfers or corrects any number of plots in one save. */
export function SetOwnerForm({ title, cellIds, kind = null, chooser }: Props): ReactElement {
  const ledger = useLedger();
  const save = useSave();
  const current = useMemo(() => plotsAt(ledger, cellIds), [ledger, cellIds]);
  // The form's own save must not redraw it as a transfer while the screen slides away.
  const [savedPlots, setSavedPlots] = useState<typeof current | null>(null);
  const plots = savedPlots ?? current;
  const held = plots.some(({ ownerIds }) => ownerIds.length > 0);
  const [initialValues] = useState({
    ...blankOwnerEntry(nextDeedNumber(ledger)),
    kind,
    // A sale usually takes up its reservation, while a transfer leaves it standing.
    releaseReservations: !held,
  });

  const form = useForm({
    initialValues,
    schema: ownerEntrySchema(plots, NUMERIC_ORDER),
    async onSubmit(entry) {
      if (savedPlots || plots.length === 0) return;
      setSavedPlots(plots);
      const change = ownerChangeOf(plots, entry, NUMERIC_ORDER);
      const done = `Saved the owner of ${namePlots(plots)}`;
      if (!(await save(setOwner(ledger, change), { done }))) return setSavedPlots(null);
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveWarning(form.dirty);

  const { values, errors, submitCount } = form;
  const replaced = holdersReplaced(plots, values).map((id) =>
    deedTitle(ledger.stored('owner', id)),
  );
  const noNewDeed = values.to === 'new' && additionRefusal(ledger);
  const fault =
    plots.length === 0 ? 'Choose at least one plot.' : (errors.kind ?? errors.existingId);

  return (
    <Screen
      title={plots.length > 0 ? `${title} · ${namePlots(plots)}` : title}
      footer={
        <View className="flex-1 gap-2">
          {submitCount > 0 && fault && <Callout problem>{fault}</Callout>}
          <Button label="Save" onPress={form.submit} />
        </View>
      }
    >
      {chooser ??
        (plots.length > 1 && (
          <Card title="Plots">
            <Text>
              {listInWords(
                plots.map(({ label }) => label),
                20,
              )}
            </Text>
          </Card>
        ))}
      {replaced.length > 0 && <HandoverFields form={form} holders={listInWords(replaced)} />}
      {values.to !== 'nobody' && plots.some(({ reserved }) => reserved) && (
        <Card>
          <Checkbox
            label="Release the reservation"
            checked={values.releaseReservations}
            onChange={(release) => void form.setFieldValue('releaseReservations', release)}
          />
        </Card>
      )}
      <Card>
        <Segmented
          label="Goes to"
          options={RECIPIENTS.filter(
            ({ value }) => value !== 'nobody' || held || values.to === value,
          )}
          value={values.to}
          onChange={(to) => void form.setFieldValue('to', to)}
        />
        {noNewDeed && <Callout problem>{noNewDeed.message}</Callout>}
        {values.to === 'new' && <DeedFields form={form} autoFocus={!held} />}
        {values.to === 'existing' && <ExistingDeedField form={form} />}
        {values.to === 'nobody' && (
          <Text>
            It goes back to the cemetery. A plot with no burial or reservation becomes available.
          </Text>
        )}
      </Card>
    </Screen>
  );
}
