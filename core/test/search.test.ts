import { expect, test } from 'vitest';
import { deleteBurial, editBurial } from '../src/actions/burials';
import { plotLabel } from '../src/grid/plots';
import { newId } from '../src/ids';
import { Ledger } from '../src/records/ledger';
import { generateCemetery, SAMPLE_SHAPE } from '../src/sample/generate';
import { search } from '../src/search/search';
import { apply, cemeteryWithSection } from './support/cemetery';
import { bury, sell, setCells } from './support/records';

function found(ledger: Ledger, typed: string) {
  return search(ledger, typed).map((hit) => {
    if (hit.kind === 'plot') return plotLabel(ledger, hit.id);
    return hit.kind === 'deed' ? `deed of ${hit.record.name}` : hit.record.fullName;
  });
}

const { ledger, sectionId, at } = cemeteryWithSection({ cols: 25 });
apply(ledger, [{ entity: 'section', id: sectionId, set: { rowStyle: 'letters' } }]);
setCells(ledger, [at(2, 2), at(2, 3)], { groupId: newId() });
setCells(ledger, [at(4, 4)], { reference: 'Lot 114' });
bury(ledger, 'Anna Müller', { cellId: at(2, 2), death: { year: 1912 }, otherNames: 'née Voss' });
bury(ledger, 'Pat O’Brien', { cellId: at(2, 20), birth: { year: 1850 } });
bury(ledger, 'John Smith', { death: { year: 1912 }, locationNote: 'By the oak' });
bury(ledger, 'Smith Adams');
bury(ledger, 'Jan van der Berg');
bury(ledger, 'Ian McDonald');
sell(ledger, 'Edwin Whitlock', [at(5, 5)], { deedNumber: '41' });

test.each([
  ['Muller', ['Anna Müller']],
  ['obrien', ['Pat O’Brien']],
  ["o'brien", ['Pat O’Brien']],
  ['o brien', ['Pat O’Brien']],
  ['smith, john', ['John Smith']],
  ['SMI', ['John Smith', 'Smith Adams']],
  ['vanderberg', ['Jan van der Berg']],
  ['mc donald', ['Ian McDonald']],
  ['voss', ['Anna Müller']],
  ['1912', ['Anna Müller', 'John Smith']],
  ['smith 1912', ['John Smith']],
  ['oak', ['John Smith']],
  ['North–B–2', ['Anna Müller']],
  ['north row b plot 3', ['Anna Müller']],
  ['b20', ['Pat O’Brien']],
  ['north c 1', ['North–C–1']],
  ['north z 1', []],
  ['lot 114', ['North–D–4']],
  ['114', ['North–D–4']],
  ['whitlock', ['deed of Edwin Whitlock']],
  ['41', ['deed of Edwin Whitlock']],
  ['.*(', []],
  [
    ' ',
    ['Smith Adams', 'Ian McDonald', 'Anna Müller', 'Pat O’Brien', 'John Smith', 'Jan van der Berg'],
  ],
])('“%s” finds %j', (typed, expected) => expect(found(ledger, typed)).toEqual(expected));

test('after saves the results are those of a fresh start', () => {
  const sample = generateCemetery(7, SAMPLE_SHAPE);
  const [first, second] = sample.allLive('burial');
  const before = found(sample, 'a');
  apply(sample, deleteBurial(first!));
  apply(sample, editBurial(second!, { fullName: 'Al Aaron', surname: 'Aaron' }));
  bury(sample, 'Ann Zyl');
  expect(found(sample, 'a')).not.toEqual(before);
  for (const typed of ['a', '1', first!.fullName])
    expect(found(sample, typed)).toEqual(
      found(Ledger.from(sample.cemeteryId, sample.toRecordSet()), typed),
    );
});

test('every plot is found by its own label', () => {
  const sample = generateCemetery(7, { ...SAMPLE_SHAPE, sections: 10 });
  for (const { cellId, fullName } of sample.allLive('burial'))
    expect(found(sample, plotLabel(sample, cellId!))).toContain(fullName);
});
