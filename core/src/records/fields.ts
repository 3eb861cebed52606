import { z } from 'zod';
import { positionOf, sectionIdOf } from '../ids';
import { LIMITS } from '../limits';
import { formatCount } from '../text/phrases';

export function textField(most: number): z.ZodString {
  return (
    z
      .string()
      // PostgreSQL can't store NUL.
      .overwrite((text) => text.replaceAll('\0', ''))
      .max(most, `Use at most ${formatCount(most)} characters.`)
  );
}

export function nameField(most: number = LIMITS.shortText): z.ZodString {
  return textField(most).regex(/\S/, 'Enter a name.');
}

export const shortText = textField(LIMITS.shortText);
export const longText = textField(LIMITS.longText);

export const idField = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID.');

export const sectionIdField = idField.refine(
  (id) => id === sectionIdOf(id),
  'A section’s id ends in 0000.',
);

export const cellIdField = idField.refine((id) => {
  const { row, col } = positionOf(id);
  return Math.min(row, col) >= 1 && Math.max(row, col) <= LIMITS.sectionSide;
}, 'A cell’s id ends in its row and column, each from 1 to 200, in hex.');

export const timeField = z.iso.datetime();
