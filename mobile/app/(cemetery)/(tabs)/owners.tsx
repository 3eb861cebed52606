import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function OwnersTab(): ReactElement {
  return <Screen tab>{null}</Screen>;
}
