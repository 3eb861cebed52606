import type { Entity, FieldsOf, RecordOf } from './types';

/** What a field holds until someone sets it. Ops leave these values out, so they must not change. */
export const BLANK: { [E in Entity]: FieldsOf<E> } = {
  cemetery: {
    name: '',
    town: '',
    tier: 'standard',
    lifetimeSolo: false,
    currency: 'USD',
    deedWording: '',
  },
  section: {
    name: '',
    rows: 0,
    cols: 0,
    sortOrder: 0,
    rowStyle: 'numbers',
    firstRow: 1,
    firstPlot: 1,
    corner: 'top-left',
    deletedAt: null,
  },
  cell: {
    kind: 'plot',
    groupId: null,
    capacity: 'single',
    reserved: false,
    ownerId: null,
    reference: '',
    notes: '',
  },
  owner: {
    name: '',
    contact: '',
    deedNumber: '',
    purchaseDate: null,
    priceCents: null,
    releasedCellIds: [],
    deletedAt: null,
  },
  burial: {
    cellId: null,
    locationNote: '',
    fullName: '',
    surname: '',
    otherNames: '',
    birth: null,
    death: null,
    burialDate: null,
    remains: null,
    veteran: false,
    funeralHome: '',
    officiant: '',
    inscription: '',
    notes: '',
    photoId: null,
    photoPublic: false,
    deletedAt: null,
  },
  transfer: {
    cellIds: [],
    fromOwnerId: null,
    toOwnerId: null,
    kind: 'transfer',
    date: null,
    note: '',
    recordedAt: '',
    deletedAt: null,
  },
  photo: { width: 0, height: 0, storageKey: null, deletedAt: null },
  notice: { kind: 'unplaced', message: '', cellId: null, burialId: null, deletedAt: null },
};

/** Fields whose blank is no valid value, so a new record has to set them. */
export const REQUIRED_FIELDS: { [E in Entity]: readonly (keyof FieldsOf<E> & string)[] } = {
  cemetery: ['name'],
  section: ['name', 'rows', 'cols'],
  cell: [],
  owner: ['name'],
  burial: ['fullName'],
  transfer: ['recordedAt'],
  photo: ['width', 'height'],
  notice: [],
};

export function makeRecord<E extends Entity>(
  entity: E,
  id: string,
  fields?: Partial<FieldsOf<E>>,
): RecordOf<E> {
  return { id, ...BLANK[entity], ...fields } as RecordOf<E>;
}
