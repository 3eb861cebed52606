import { fold } from '@cemetery/core/text/fold';
import { countOf } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLedger } from '@/hooks/useLedger';
import { useDeleteCemetery } from '@/hooks/useTeam';
import { confirm } from '@/lib/dialogs';

export function DeleteCemeteryForm(): ReactElement {
  const ledger = useLedger();
  const { name } = ledger.cemetery;
  const removal = useDeleteCemetery();
  const isItsName = (typed: string): boolean => typed !== '' && fold(typed) === fold(name);
  const form = useForm({
    initialValues: { typed: '' },
    schema: z.object({
      typed: z.string().trim().refine(isItsName, `Type “${name}” to delete it.`),
    }),
    onSubmit: async ({ typed }) => {
      const burials = countOf(ledger.allLive('burial').length, 'burial');
      const deeds = countOf(ledger.allLive('owner').length, 'deed');
      const sure = await confirm({
        title: `Delete ${name} for good?`,
        message: `It holds ${burials} and ${deeds}. This can’t be undone.`,
        action: 'Delete for good',
        danger: true,
      });
      if (sure) removal.mutate(typed);
    },
  });
  return (
    <Card title="Delete this cemetery">
      <Text>
        Its records, photos, history and public page go from the server and from every phone. Print
        or export them first. If you are only stepping down, hand it over instead.
      </Text>
      <TextField label="Type the cemetery’s name" autoCorrect={false} {...form.text('typed')} />
      {removal.error && <Callout problem>{removal.error.message}</Callout>}
      <Button
        label="Delete cemetery"
        kind="danger"
        busy={removal.isPending}
        onPress={form.submit}
      />
    </Card>
  );
}
