import { useState, type ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSignal } from '@/hooks/useSignal';
import { openDialogs } from '@/lib/dialogs';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const [dialog] = useSignal(openDialogs);
  const [closing, setClosing] = useState<{ value: unknown } | null>(null);
  if (!dialog) return null;

  const finish = (value: unknown): void => {
    setClosing(null);
    openDialogs.set(openDialogs.get().filter((open) => open !== dialog));
    dialog.answer(value);
  };
  // iOS can't present the camera or a share sheet until the dialog has left the screen.
  const choose = (value: unknown): void =>
    Platform.OS === 'ios' ? setClosing({ value }) : finish(value);

  return (
    <Overlay
      title={dialog.title}
      visible={!closing}
      onClose={() => choose(null)}
      onGone={() => closing && finish(closing.value)}
    >
      <ScrollView className="-m-1 grow-0" contentContainerClassName="gap-3 p-1">
        {Boolean(dialog.message) && <Text selectable>{dialog.message}</Text>}
        {dialog.choices.map(({ label, value, kind }, index) => (
          <Button key={index} label={label} kind={kind} onPress={() => choose(value)} />
        ))}
        <Button
          label={dialog.dismiss ?? 'Cancel'}
          kind={dialog.choices.length > 1 ? 'plain' : 'secondary'}
          onPress={() => choose(null)}
        />
      </ScrollView>
    </Overlay>
  );
}
