import { LIMITS } from '../limits';

/** `cents` is null for an empty field, and beside a fault. */
export interface PriceReading {
  cents: number | null;
  fault: string | null;
}

/** "$", "US$", "€", "USD", "dollars". Not "¢" or "k", which would change the amount. */
const CURRENCY = '(?:[A-Za-z]{0,2}[$£€¥₹]|[A-Z]{3}|[Kk]r\\.?|[Dd]ollars?|[Pp]ounds?|[Ee]uros?)';
const AMOUNT = new RegExp(
  `^(?:${CURRENCY} ?)?([.,]?\\d[\\d.,'’ ]*?)(?:[.,]-?)?(?: ?${CURRENCY})?$`,
);
const DECIMALS = /^(.*)([.,])(\d{1,2})$/;
/** Thousands under one separator, Indian lakhs included. */
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{3}\1)*\d{3}|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const LONGEST_PRICE = 40;
const HOW_TO_WRITE = 'Write it like 1200 or 1,200.50.';

function refused(fault: string): PriceReading {
  return { cents: null, fault };
}

/** Reads "$1,200.50" and "1200,50" by their digits, so nothing is rounded. */
export function parsePrice(typed: string): PriceReading {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (!text) return { cents: null, fault: null };
  if (text.length > LONGEST_PRICE) return refused(`That is too long for a price. ${HOW_TO_WRITE}`);
  if (/^\D*[-−]\D*\d/.test(text)) return refused('A price can’t be less than zero.');
  const amount = AMOUNT.exec(text)?.[1];
  if (!amount) return refused(`“${text}” is not a price. ${HOW_TO_WRITE}`);
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(amount)) {
    const thousands = amount.replace('.', '');
    return refused(
      `The point in “${text}” could mark thousands or cents. Write ${thousands}, or use two digits after the point.`,
    );
  }
  const [, whole = amount, point, fraction = ''] = DECIMALS.exec(amount) ?? [];
  if (!WHOLE.test(whole) || (point && whole.includes(point))) {
    return refused(
      /^\d*\.\d{3,}$/.test(amount)
        ? 'Use at most two digits after the point.'
        : `The commas, points or spaces in “${text}” are out of place. ${HOW_TO_WRITE}`,
    );
  }
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > LIMITS.priceCents
    ? refused(`A price can be at most ${plainPrice(LIMITS.priceCents)}.`)
    : { cents, fault: null };
}

/** "1200.50", for a form's field or a spreadsheet; empty for no price. */
export function plainPrice(cents: number | null): string {
  if (cents === null) return '';
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

const formats = new Map<string, Intl.NumberFormat>();

/** "$1,200.50"; empty for no price. */
export function formatPrice(cents: number | null, currency: string): string {
  if (cents === null) return '';
  let format = formats.get(currency);
  if (!format) {
    format = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    formats.set(currency, format);
  }
  return format.format(cents / 100);
}
