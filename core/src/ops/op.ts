import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField, textField, timeField } from '../records/fields';
import { ENTITIES, FIELD_SCHEMAS, idSchemaOf } from '../records/schemas';
import type { Entity, FieldsOf } from '../records/types';

export interface ChangeOf<E extends Entity> {
  entity: E;
  id: string;
  /** What the author saw in the fields being changed; null for a new record. A cell is never new. */
  old: Partial<FieldsOf<E>> | null;
  new: Partial<FieldsOf<E>>;
  /** Only with a section's deletion: see `holdingsChecksum`. */
  holdings?: number;
}

export type Change = { [E in Entity]: ChangeOf<E> }[Entity];

/**
 * - `undo` applies only while every `old` value still stands.
 * - `import` is a spreadsheet's rows.
 * - `load` is a JSON export, taken as it is, with whatever earlier races left in it.
 */
export const OP_KINDS = ['edit', 'undo', 'import', 'load'] as const;
export type OpKind = (typeof OP_KINDS)[number];

/** One save by a user, of any size. */
export interface Proposal {
  kind: OpKind;
  /** What the user did, in their words: "Add Ida Fenwick to North–E–4". */
  title: string;
  changes: Change[];
}

/** A save, or a bounded part of a large one. It applies whole or not at all. */
export interface Op extends Proposal {
  id: string;
  /** Shared by the parts of one save. Once a part is rejected, so are the later ones. */
  saveId: string;
  /** The rejected save that this one tries again. */
  retryOf?: string;
  /** The phone's clock. It is shown in History and decides nothing. */
  at: string;
}

export const TITLE_LENGTH = 500;

function changeSchemaOf(entity: Entity): z.ZodObject {
  const fields = (FIELD_SCHEMAS[entity] as z.ZodObject).partial();
  return z.strictObject({
    entity: z.literal(entity),
    id: idSchemaOf(entity),
    old: entity === 'cell' ? fields : fields.nullable(),
    new: fields,
    holdings: z.int32().optional(),
  });
}

export const changeSchema = z.discriminatedUnion(
  'entity',
  ENTITIES.map(changeSchemaOf) as [z.ZodObject, ...z.ZodObject[]],
) as unknown as z.ZodType<Change>;

export const opSchema: z.ZodType<Op> = z.strictObject({
  id: idField,
  saveId: idField,
  retryOf: idField.optional(),
  at: timeField,
  kind: z.enum(OP_KINDS),
  title: textField(TITLE_LENGTH),
  changes: z.array(changeSchema).min(1).max(LIMITS.changesPerOp),
});

/** "changes.0.new.fullName: Enter a name." */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return issue
    ? [issue.path.join('.'), issue.message].filter(Boolean).join(': ')
    : 'Invalid input.';
}
