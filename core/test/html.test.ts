import { expect, test } from 'vitest';
import { markup } from '../src/text/html';

test('text stays text, between tags and in attributes', () => {
  const name = `<b>"O'Neil" & sons`;
  const escaped = '&lt;b&gt;&quot;O&#39;Neil&quot; &amp; sons';
  expect(markup`<p title="${name}">${name}</p>`.html).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('nested markup is escaped once, and only absent values vanish', () => {
  const items = ['a&b', 0, null, false, undefined].map((item) => markup`<i>${item}</i>`);
  expect(markup`${items}`.html).toBe('<i>a&amp;b</i><i>0</i><i></i><i></i><i></i>');
});
