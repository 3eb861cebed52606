import { z } from 'zod';
import { LIMITS } from '../limits';

/** A date as a headstone gives it. It is never turned into an instant, so no time zone moves it. */
export interface PartialDate {
  year: number;
  month?: number;
  day?: number;
  about?: true;
}

export type DatePrecision = 'day' | 'month' | 'year';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const DAY_MS = 86_400_000;

export function precisionOf(date: PartialDate): DatePrecision {
  return date.day ? 'day' : date.month ? 'month' : 'year';
}

function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Why this is no real date, or null. */
export function dateFault(
  { year, month, day }: PartialDate,
  latestYear = new Date().getFullYear(),
): string | null {
  if (year < LIMITS.earliestYear || year > latestYear) {
    return `The year must be from ${LIMITS.earliestYear} to ${latestYear}.`;
  }
  if (month === undefined) return day === undefined ? null : 'A day needs a month.';
  if (month < 1 || month > 12) return `There is no month ${month}.`;
  if (day === undefined || (day >= 1 && day <= daysInMonth(year, month))) return null;
  return `${MONTH_NAMES[month - 1]} ${year} has no day ${day}.`;
}

export const partialDateSchema: z.ZodType<PartialDate, PartialDate> = z
  .strictObject({
    year: z.int(),
    month: z.int().optional(),
    day: z.int().optional(),
    about: z.literal(true).optional(),
  })
  .superRefine((date, context) => {
    // A phone east of the server reaches the new year first.
    const message = dateFault(date, new Date(Date.now() + DAY_MS).getUTCFullYear());
    if (message) context.addIssue({ code: 'custom', message });
  });

/** Compares at the precision both dates have, so 1912 is neither before nor after March 1912. */
export function compareAtSharedPrecision(a: PartialDate, b: PartialDate): number {
  if (a.year !== b.year || !a.month || !b.month) return a.year - b.year;
  if (a.month !== b.month || !a.day || !b.day) return a.month - b.month;
  return a.day - b.day;
}

export interface LifeDates {
  birth: PartialDate | null;
  death: PartialDate | null;
  burialDate: PartialDate | null;
}

function isBefore(a: PartialDate | null, b: PartialDate | null): boolean {
  return a !== null && b !== null && compareAtSharedPrecision(a, b) < 0;
}

/** A message for each date that comes before one it must follow. */
export function dateOrderFaults({ birth, death, burialDate }: LifeDates): {
  death?: string;
  burialDate?: string;
} {
  const faults: { death?: string; burialDate?: string } = {};
  if (isBefore(death, birth)) faults.death = 'The death can’t come before the birth.';
  if (isBefore(burialDate, death)) faults.burialDate = 'The burial can’t come before the death.';
  else if (isBefore(burialDate, birth))
    faults.burialDate = 'The burial can’t come before the birth.';
  return faults;
}

/** "4 Mar 1912", "Mar 1912", "about 1850"; empty for no date. */
export function formatDate(date: PartialDate | null, months: 'short' | 'long' = 'short'): string {
  if (!date) return '';
  const month = date.month ? MONTH_NAMES[date.month - 1] : undefined;
  const monthText = month ? `${months === 'short' ? month.slice(0, 3) : month} ` : '';
  return `${date.about ? 'about ' : ''}${date.day ? `${date.day} ` : ''}${monthText}${date.year}`;
}

/** "1841 – 4 Mar 1912", "died 1912", "buried 1912" or "born 1841". */
export function formatLifespan({ birth, death, burialDate }: LifeDates): string {
  if (birth && death) return `${formatDate(birth)} – ${formatDate(death)}`;
  if (death) return `died ${formatDate(death)}`;
  const parts = [
    birth && `born ${formatDate(birth)}`,
    burialDate && `buried ${formatDate(burialDate)}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** "1912", "1912-03", "1912-03-04" or "~1850": the form used in databases and data files. */
export function encodeDate({ year, month, day, about }: PartialDate): string {
  return `${about ? '~' : ''}${year}${encodePart(month)}${encodePart(day)}`;
}

function encodePart(value?: number): string {
  return value ? `-${value < 10 ? '0' : ''}${value}` : '';
}

export function decodeDate(text: string): PartialDate {
  const about = text.startsWith('~');
  const [year, month, day] = text.slice(about ? 1 : 0).split('-');
  const date: PartialDate = { year: Number(year) };
  if (month) date.month = Number(month);
  if (day) date.day = Number(day);
  if (about) date.about = true;
  return date;
}
