import type { z } from 'zod';
import type { Entity, FIELD_SCHEMAS } from './schemas';

export type { Entity };
export type FieldsOf<E extends Entity> = z.infer<(typeof FIELD_SCHEMAS)[E]>;
type Records = { [E in Entity]: Readonly<FieldsOf<E> & { id: string }> };
export type RecordOf<E extends Entity> = Records[E];

export type Cemetery = RecordOf<'cemetery'>;
export type Section = RecordOf<'section'>;
export type Cell = RecordOf<'cell'>;
export type Owner = RecordOf<'owner'>;
export type Burial = RecordOf<'burial'>;
export type Transfer = RecordOf<'transfer'>;
export type Photo = RecordOf<'photo'>;

export type Tier = Cemetery['tier'];
export type Capacity = Cell['capacity'];
export type CellKind = Cell['kind'];
export type Role = 'keeper' | 'volunteer';

/** Records grouped by kind, deleted ones included: how they are stored, sent and exported. */
export type RecordSet = { [E in Entity]?: RecordOf<E>[] };

export interface RecordKey {
  entity: Entity;
  id: string;
}
