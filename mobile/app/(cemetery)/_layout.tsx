import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CemeteryGate } from '@/components/shell/CemeteryGate';
import { OVER_THE_MAP, STACK_OPTIONS } from '@/constants/navigation';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function CemeteryLayout(): ReactElement {
  return (
    <CemeteryGate>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="burial/new" options={OVER_THE_MAP} />
      </Stack>
    </CemeteryGate>
  );
}
