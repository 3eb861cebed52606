import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function MapTab(): ReactElement {
  return <Screen tab>{null}</Screen>;
}
