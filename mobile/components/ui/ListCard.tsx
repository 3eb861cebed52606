import { formatCount } from '@cemetery/core/text/phrases';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { Card } from './Card';

const AT_FIRST = 5;
const AT_A_TIME = 100;

interface Props<T> {
  title: string;
  items: readonly T[];
  draw(item: T): ReactElement;
  /** Stands above the list. */
  children?: ReactNode;
}

/** A list that starts short, since a file may put thousands of rows in it. Nothing when empty. */
export function ListCard<T>({ title, items, draw, children }: Props<T>): ReactElement | null {
  const [most, setMost] = useState(AT_FIRST);
  if (items.length === 0) return null;
  const more = Math.min(items.length - most, AT_A_TIME);
  return (
    <Card title={`${title} (${formatCount(items.length)})`}>
      {children}
      {items.slice(0, most).map((item, index) => (
        <Fragment key={index}>{draw(item)}</Fragment>
      ))}
      {more > 0 && (
        <Button label={`Show ${more} more`} kind="plain" onPress={() => setMost(most + more)} />
      )}
    </Card>
  );
}
