import { describe, expect, test } from 'vitest';
import { newId } from '../src/ids';
import { propose, type Edit } from '../src/ops/draft';
import { makeRecord } from '../src/records/blank';
import { concernsOf, tickOff } from '../src/rules/attention';
import { apply, cemeteryWithSection } from './support/cemetery';

const burial = (fullName, cellId, more = {}): Edit => ({
  entity: 'burial',
  id: newId(),
  set: { fullName, cellId, ...more },
});

function sale(name, cellId): Edit[] {
  const ownerId = newId();
  return [
    { entity: 'owner', id: ownerId, set: { name } },
    { entity: 'cell', id: cellId, set: { ownerId } },
  ];
}

/** Each phone saves without having seen the others, and the server takes them in order. */
function race(ledger, ...phones: Edit[][]) {
  for (const proposal of phones.map((edits) => propose(ledger, { title: 'Test', edits }))) {
    const { notices } = apply(ledger, proposal);
    ledger.putAll({ notice: notices.map((fields) => makeRecord('notice', newId(), fields)) });
  }
}

const messages = (ledger) => concernsOf(ledger).map(({ message }) => message);

describe('concerns', () => {
  test('two burials in a single plot are one, until its capacity is raised', () => {
    const { ledger, at } = cemeteryWithSection();
    race(ledger, [burial('Ida Fenwick', at(1, 1))], [burial('Tom Reed', at(1, 1))]);
    expect(concernsOf(ledger)).toMatchObject([{ cellId: at(1, 1), noticeId: null }]);
    expect(messages(ledger)[0]).toMatch(/North–1–1 is over capacity.*Ida Fenwick and Tom Reed/);
    apply(ledger, [{ entity: 'cell', id: at(1, 1), set: { capacity: 'double' } }]);
    expect(concernsOf(ledger)).toEqual([]);
  });

  test('a casket in a cremation plot says what is wrong', () => {
    const { ledger, at } = cemeteryWithSection();
    race(
      ledger,
      [{ entity: 'cell', id: at(2, 2), set: { capacity: 'cremation' } }],
      [burial('Ida Fenwick', at(2, 2), { remains: 'casket' })],
    );
    expect(messages(ledger)).toEqual([expect.stringMatching(/cremation plot but holds a casket/)]);
  });

  test('a plot sold twice names both deeds, until it is ticked off', () => {
    const { ledger, at } = cemeteryWithSection();
    race(ledger, sale('Ann Lee', at(1, 2)), sale('Bo Park', at(1, 2)));
    expect(messages(ledger)).toEqual([expect.stringMatching(/Ann Lee and then to Bo Park/)]);
    apply(ledger, tickOff(concernsOf(ledger)[0].noticeId));
    expect(concernsOf(ledger)).toEqual([]);
  });

  test('a burial whose grave became a path is one, until it is placed', () => {
    const { ledger, at } = cemeteryWithSection();
    const ida = burial('Ida Fenwick', at(3, 3));
    race(ledger, [{ entity: 'cell', id: at(3, 3), set: { kind: 'path' } }], [ida]);
    expect(concernsOf(ledger)).toMatchObject([{ burialId: ida.id }]);
    apply(ledger, [{ entity: 'burial', id: ida.id, set: { cellId: at(3, 4) } }]);
    expect(concernsOf(ledger)).toEqual([]);
  });

  test('a join that crossed two sales names both deeds, once', () => {
    const { ledger, at } = cemeteryWithSection();
    const groupId = newId();
    const join = [at(1, 1), at(1, 2)].map((id): Edit => ({ entity: 'cell', id, set: { groupId } }));
    race(ledger, join, sale('Ann Lee', at(1, 1)), sale('Bo Park', at(1, 2)));
    expect(messages(ledger)).toEqual([expect.stringMatching(/deeds: Ann Lee and Bo Park/)]);
  });
});
