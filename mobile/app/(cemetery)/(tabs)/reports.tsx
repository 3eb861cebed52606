import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function ReportsTab(): ReactElement {
  return <Screen tab>{null}</Screen>;
}
