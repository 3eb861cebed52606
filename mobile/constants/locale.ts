import { numericOrderOf } from '@cemetery/core/dates/dateEntry';

/** How this device reads 3/4/1912. */
export const NUMERIC_ORDER = numericOrderOf();
