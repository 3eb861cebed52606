import {
  addSection,
  deleteSection,
  deletionWarning,
  editSection,
  renumberingWarning,
  type SectionFields,
} from '@cemetery/core/actions/sections';
import { newSectionId } from '@cemetery/core/ids';
import { changedFields, type Draft } from '@cemetery/core/ops/draft';
import { makeRecord } from '@cemetery/core/records/blank';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Section } from '@cemetery/core/records/types';
import { sectionDeletionRefusal, shrinkRefusal } from '@cemetery/core/rules/ground';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { TextField } from '@/components/ui/TextField';
import { useGuard } from '@/hooks/useAccess';
import { useForm, type Form } from '@/hooks/useForm';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { useLedger } from '@/hooks/useLedger';
import { useSave } from '@/hooks/useSave';
import { confirm } from '@/lib/dialogs';
import { showSectionOnMap } from '@/lib/navigation';
import { NumberingCard } from './NumberingCard';
import { SectionPreview } from './SectionPreview';
import {
  NEW_SECTION,
  readSection,
  sectionSchema,
  valuesOf,
  type SectionValues,
} from './sectionValues';

/** The section as typed so far, if enough of it can be read to draw it. */
function previewOf(id: string, values: SectionValues): Section | undefined {
  const { data } = readSection({ ...values, name: values.name.trim() || 'Section' });
  return data && makeRecord('section', id, data);
}

function placesAmong(ledger: Ledger, id: string): { value: number; label: string }[] {
  const others = ledger.sections.filter((section) => section.id !== id);
  return ['First', ...others.map(({ name }) => `After ${name}`)].map((label, value) => ({
    value,
    label,
  }));
}

/** Edits a section, or adds one when given none. */
export function SectionForm({ section }: { section?: Section }): ReactElement {
  const ledger = useLedger();
  const save = useSave();
  const guard = useGuard();
  const [id] = useState(() => section?.id ?? newSectionId());
  const [opened] = useState(() => {
    const place = ledger.sections.findIndex((other) => other.id === id);
    return { section, values: section ? valuesOf(section, place) : NEW_SECTION };
  });

  async function finish(draft: Draft, done?: string): Promise<void> {
    if (!(await save(draft, { done }))) return;
    allowLeaving();
    showSectionOnMap(id);
  }

  async function submit(fields: SectionFields): Promise<void> {
    if (!opened.section) return finish(addSection(ledger, id, fields));
    if (!guard(shrinkRefusal(ledger, { id, ...fields }))) return;
    const message = renumberingWarning(ledger, opened.section, fields);
    const question = { title: 'Change the numbering?', action: 'Change numbering' };
    if (message && !(await confirm({ ...question, message }))) return;
    const { place } = form.values;
    const changed = changedFields(opened.section, fields);
    const moved = place === opened.values.place ? undefined : place;
    await finish(editSection(ledger, opened.section, changed, moved), `Saved ${fields.name}`);
  }

  async function remove(doomed: Section): Promise<void> {
    if (!guard(sectionDeletionRefusal(ledger, id))) return;
    const sure = await confirm({
      title: `Delete ${doomed.name}?`,
      message: deletionWarning(ledger, doomed),
      action: 'Delete section',
      danger: true,
    });
    if (sure) await finish(deleteSection(doomed), `Deleted ${doomed.name}`);
  }

  const form: Form<SectionValues> = useForm({
    initialValues: opened.values,
    schema: sectionSchema(ledger, id),
    onSubmit: submit,
  });
  const allowLeaving = useLeaveWarning(form.dirty);
  const preview = useMemo(() => previewOf(id, form.values), [id, form.values]);
  const tooSmall = useMemo(() => preview && shrinkRefusal(ledger, preview), [ledger, preview]);
  const sizeField = { required: true, inputMode: 'numeric', className: 'flex-1' } as const;

  return (
    <Screen
      title={section ? `Edit section · ${section.name}` : 'New section'}
      footer={
        <Button label="Save" className="flex-1" busy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Card>
        <TextField
          label="Section name"
          required
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.text('name')}
        />
        <View className="flex-row gap-3">
          <TextField
            label="Rows"
            onSubmitEditing={form.submit}
            {...sizeField}
            {...form.text('rows')}
          />
          <TextField
            label="Plots per row"
            onSubmitEditing={form.submit}
            {...sizeField}
            {...form.text('cols')}
          />
        </View>
        {tooSmall && <Callout problem>{tooSmall.message}</Callout>}
        {preview && <SectionPreview ledger={ledger} section={preview} />}
      </Card>
      <NumberingCard form={form} />
      {section && (
        <Card>
          {ledger.sections.length > 1 && (
            <Picker
              label="Place among the sections"
              options={placesAmong(ledger, id)}
              value={form.values.place}
              onChange={(place) => form.setFieldValue('place', place)}
            />
          )}
          <Button label="Delete section" kind="danger" onPress={() => remove(section)} />
        </Card>
      )}
    </Screen>
  );
}
