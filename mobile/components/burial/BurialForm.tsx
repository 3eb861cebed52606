import type { BurialEntry, BurialFields as Fields } from '@cemetery/core/actions/burialsForm';
import { plotAt } from '@cemetery/core/grid/plots';
import type { Burial } from '@cemetery/core/records/types';
import { listInWords } from '@cemetery/core/text/phrases';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useBurialForm } from '@/hooks/useBurialForm';
import { useIsWide } from '@/hooks/useIsWide';
import { useCemetery } from '@/hooks/useLedger';
import { confirm } from '@/lib/dialogs';
import { goBack } from '@/lib/navigation';
import { BurialFields } from './BurialFields';

interface Props {
  title: string;
  burial: Burial;
  memoKey: string;
  /** Typing kept from an earlier visit. */
  typed?: Partial<BurialEntry>;
  /** Stands above the form. */
  notice?: ReactNode;
  onDiscard(): void;
  /** Goes on to the next burial. Only for new ones. */
  onNext?(last: Pick<Fields, 'cellId' | 'locationNote'>): void;
}

export function BurialForm({ title, notice, onDiscard, onNext, ...options }: Props): ReactElement {
  // Not `useLedger`, which would redraw the whole form between its save and the map.
  const { ledger } = useCemetery().replica;
  const wide = useIsWide();
  const afterSave = useRef<(fields: Fields) => void>(goBack);
  const [form, forget] = useBurialForm({
    ...options,
    onSaved: (fields) => afterSave.current(fields),
  });
  const { values } = form;
  const plot = values.cellId ? plotAt(ledger, values.cellId) : undefined;
  const neighbours = plot?.burials.filter(({ id }) => id !== options.burial.id) ?? [];

  function saveAnd(then: (fields: Fields) => void): void {
    afterSave.current = then;
    form.submit();
  }

  function finishByKey(): void {
    if (!onNext) saveAnd(goBack);
    else if (plot && !form.dirty && !options.typed) onNext(values);
    else saveAnd(onNext);
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard what you typed?', action: 'Discard', danger: true };
    if (!(await confirm(question))) return;
    forget();
    onDiscard();
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {onNext && (
            <Button
              label="Save and next"
              kind="secondary"
              className="flex-1"
              onPress={() => saveAnd(onNext)}
            />
          )}
          <Button label="Save" className="flex-1" onPress={() => saveAnd(goBack)} />
        </>
      }
    >
      {options.typed && (
        <>
          <Callout>This is what you had typed. It has not been saved yet.</Callout>
          <Button label="Discard it" kind="secondary" onPress={discard} />
        </>
      )}
      {notice}
      {values.cellId && !plot && (
        <Callout problem>That ground is no longer a plot, so the burial will be unplaced.</Callout>
      )}
      {onNext && neighbours.length > 0 && (
        <Callout>
          Already in this plot: {listInWords(neighbours.map(({ fullName }) => fullName))}.
        </Callout>
      )}
      <BurialFields
        form={form}
        ledger={ledger}
        plot={plot}
        autoFocus={Boolean(onNext)}
        onLastEnter={wide ? finishByKey : undefined}
      />
      {wide && onNext && plot && (
        <Text variant="small" tone="bark" className="text-center">
          Enter moves to the next field. After Buried it saves and opens the next plot, or skips a
          plot left blank.
        </Text>
      )}
    </Screen>
  );
}
