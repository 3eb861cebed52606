import { FIELD_SCHEMAS } from '@cemetery/core/records/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/shell/Page';
import { InvitedButton } from '@/components/team/InvitedButton';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useCreateCemetery } from '@/hooks/useCemeteries';
import { useForm } from '@/hooks/useForm';
import { goHome } from '@/lib/navigation';
import { SampleButton } from './SampleButton';

const schema = FIELD_SCHEMAS.cemetery.pick({ name: true, town: true });

export function CreateCemeteryForm(): ReactElement {
  const create = useCreateCemetery();
  const form = useForm({
    initialValues: { name: '', town: '' },
    schema,
    onSubmit: ({ name, town }) =>
      create.mutateAsync({ name: name.trim(), town: town.trim() }).then(
        () => goHome(),
        () => undefined,
      ),
  });
  return (
    <Page
      title="Create cemetery"
      back={router.canGoBack()}
      actions={
        <IconButton
          icon="person-circle-outline"
          label="Your account"
          onPress={() => router.push('/my-account')}
        />
      }
    >
      <Card>
        <TextField
          label="Cemetery name"
          required
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.text('name')}
        />
        <TextField
          label="Town"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.text('town')}
        />
        {create.error && <Callout problem>{create.error.message}</Callout>}
      </Card>
      <Button label="Create cemetery" busy={create.isPending} onPress={form.submit} />
      <InvitedButton />
      <SampleButton />
    </Page>
  );
}
