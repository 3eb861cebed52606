import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function SearchTab(): ReactElement {
  return <Screen tab>{null}</Screen>;
}
