import type { LifeDates } from '../dates/partialDate';

/** Year, month and day of each date. What isn't known is undefined, and agrees with anything. */
type Parts = (number | undefined)[];

interface Branch {
  /** Of the first row that came this way. */
  line: number;
  next: Map<number | undefined, Branch>;
}

function partsOf({ birth, death, burialDate }: LifeDates): Parts {
  return [death, burialDate, birth].flatMap((date) => [date?.year, date?.month, date?.day]);
}

function earliestAgreeing(branch: Branch | undefined, parts: Parts, depth: number): number {
  if (!branch) return Infinity;
  if (depth === parts.length) return branch.line;
  const part = parts[depth];
  const agreeing =
    part === undefined
      ? [...branch.next.values()]
      : [part, undefined].map((key) => branch.next.get(key));
  return Math.min(...agreeing.map((next) => earliestAgreeing(next, parts, depth + 1)));
}

/** Namesakes' dates as a tree, so that thousands of them need not be compared in pairs. */
export class DatesSeen {
  private readonly root: Branch = { line: 0, next: new Map() };
  /** Most names come once, so the tree is grown only when it is searched. */
  private readonly waiting: [LifeDates, number][] = [];

  add(dates: LifeDates, line: number): void {
    this.waiting.push([dates, line]);
  }

  /** The first line with no date that contradicts one of these. */
  lineAgreeing(dates: LifeDates): number | undefined {
    for (const row of this.waiting.splice(0)) this.grow(...row);
    const line = earliestAgreeing(this.root, partsOf(dates), 0);
    return line === Infinity ? undefined : line;
  }

  private grow(dates: LifeDates, line: number): void {
    let branch = this.root;
    for (const part of partsOf(dates)) {
      const next = branch.next.get(part) ?? { line, next: new Map() };
      branch.next.set(part, next);
      branch = next;
    }
  }
}
