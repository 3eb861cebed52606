/** Matching by the starts of words, whatever their case, accents, punctuation and order. */
import { fold } from '../text/fold';

const APOSTROPHES = /['’‘`]/g;

/** Text ready for `matches`. O’Brien is there both as one word and as two. */
export function searchable(text: string): string {
  const split = text.replace(APOSTROPHES, ' ');
  return split === text ? ` ${fold(text)}` : ` ${fold(text)} ${fold(split)}`;
}

/** A surname of several words as one, so that "vanderberg" finds van der Berg. */
export function closedUp(folded: string): string {
  return folded.includes(' ') ? ` ${folded.replaceAll(' ', '')}` : '';
}

interface Query {
  /** Each word after a space, as `searchable` text has them. */
  starts: string[];
  /** All of them as one word, so that "mc donald" finds McDonald. */
  closed: string;
}

export function queryOf(typed: string): Query {
  const words = fold(typed).split(' ').filter(Boolean);
  return { starts: words.map((word) => ` ${word}`), closed: ` ${words.join('')}` };
}

/** An empty query matches everything. */
export function matches(text: string, { starts, closed }: Query): boolean {
  return (
    starts.every((start) => text.includes(start)) || (starts.length > 1 && text.includes(closed))
  );
}
