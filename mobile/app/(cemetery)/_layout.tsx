import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CemeteryGate } from '@/components/shell/CemeteryGate';
import { STACK_PROPS } from '@/components/shell/navigators';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function CemeteryLayout(): ReactElement {
  return (
    <CemeteryGate>
      <Stack {...STACK_PROPS} />
    </CemeteryGate>
  );
}
