import { newId } from '../../src/ids';
import type { Edit } from '../../src/ops/draft';
import type { Ledger } from '../../src/records/ledger';
import type { FieldsOf } from '../../src/records/types';
import { surnameOf } from '../../src/text/surname';
import { apply } from './cemetery';

export function bury(ledger: Ledger, fullName: string, set: Partial<FieldsOf<'burial'>> = {}) {
  const id = newId();
  apply(ledger, [
    { entity: 'burial', id, set: { fullName, surname: surnameOf(fullName), ...set } },
  ]);
  return ledger.stored('burial', id)!;
}

export function sell(
  ledger: Ledger,
  name: string,
  cellIds: string[],
  set: Partial<FieldsOf<'owner'>> = {},
) {
  const ownerId = newId();
  const sales = cellIds.map((id): Edit => ({ entity: 'cell', id, set: { ownerId } }));
  apply(ledger, [{ entity: 'owner', id: ownerId, set: { name, ...set } }, ...sales]);
  return ledger.stored('owner', ownerId)!;
}

export function setCells(ledger: Ledger, cellIds: string[], set: Partial<FieldsOf<'cell'>>) {
  apply(
    ledger,
    cellIds.map((id): Edit => ({ entity: 'cell', id, set })),
  );
}
