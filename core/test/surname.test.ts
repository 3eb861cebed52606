import { expect, test } from 'vitest';
import { surnameOf } from '../src/text/surname';

test.each([
  ['Ida May Fenwick', 'Fenwick'],
  ['Roy Dodd Jr', 'Dodd'],
  ['Roy Dodd, Jr.', 'Dodd'],
  ['Hill Jr., Ernest', 'Hill'],
  ['Fenwick, Ida, M', 'Fenwick'],
  ['Fenwick,Ida', 'Fenwick'],
  ['Brontë,Émile', 'Brontë'],
  ['Jan van der Berg', 'van der Berg'],
  ['Mrs. Whitlock', 'Whitlock'],
  ['Clara Whitlock (née Moss)', 'Whitlock'],
  ['Clara Whitlock nee Moss', 'Whitlock'],
  ['Amos "Red" Whitlock', 'Whitlock'],
  ['Mary Dodd, wife of John', 'Dodd'],
  ['Infant son of John Dodd', 'Dodd'],
  ['John Dodd, Capt.', 'Dodd'],
  ['Dodd, Mrs', 'Dodd'],
  ['Lin Ma', 'Ma'],
  ['Unknown', 'Unknown'],
  ['(unnamed)', '(unnamed)'],
  ['', ''],
])('%j is filed under %j', (name, surname) => {
  expect(surnameOf(name)).toBe(surname);
});
