import { readFileSync, writeFileSync } from 'node:fs';
import { newId } from '@cemetery/core/ids';
import { makeRecord } from '@cemetery/core/records/blank';
import { availabilityReport } from '@cemetery/core/reports/availability';
import { deedCertificate, setDeedWording } from '@cemetery/core/reports/deed';
import { documentHtml } from '@cemetery/core/reports/layout/document';
import { burialRegister } from '@cemetery/core/reports/register';
import { generateCemetery } from '@cemetery/core/sample/generate';
import { expect, test } from '@playwright/test';
import { apply, cemeteryWithSection } from '../core/test/support/cemetery';
import { FONT_FILES } from '../scripts/lib/documentFonts.js';
import { pagesOf, pdfOf } from './support/pdf';

const fonts = Object.fromEntries(
  Object.entries(FONT_FILES).map(([face, file]) => [face, readFileSync(file, 'base64')]),
);
const now = new Date(2026, 4, 30);
const EVERYTHING = {
  sectionId: null,
  fromYear: null,
  toYear: null,
  veteransOnly: false,
  order: 'surname',
  inscriptions: true,
  plans: true,
  volume: 1,
};
const LONG_NAMES = [
  'Wolfeschlegel '.repeat(13),
  'W'.repeat(185),
  '山田花子'.repeat(45),
  'Αλέξανδρος Жуковский '.repeat(8),
  'محمد عبد الرحمن '.repeat(11),
  '<b>Bold</b> <script>alert(1)</script> &amp;',
];

/** Makes the PDF, and checks that its pages are the ones that were set out, with nothing spilling. */
async function print(page, printed) {
  const html = documentHtml(printed, fonts);
  expect(html).not.toMatch(/<script|url\((?!data:)/);
  const pdf = await pdfOf(page, html);
  writeFileSync(test.info().outputPath(printed.fileName), pdf);
  const pages = await pagesOf(pdf);
  expect(pages.map((text) => /Page ([\d,]+ of [\d,]+)/.exec(text)?.[1])).toEqual(
    printed.sheets.map((_, index) => `${index + 1} of ${printed.sheets.length}`),
  );

  await page.setContent(html);
  const spills = await page.evaluate(async () => {
    await document.fonts.ready;
    const tooTall = [...document.querySelectorAll('main')].filter(
      (main) => main.offsetHeight > parseFloat(getComputedStyle(main).minHeight),
    );
    const tooWide = [...document.querySelectorAll('main p')].filter(
      (line) => line.scrollWidth > line.clientWidth + 1,
    );
    return [...tooTall, ...tooWide].map((element) => element.textContent.slice(0, 60));
  });
  expect(spills).toEqual([]);
  return pages;
}

for (const [burials, paper] of [
  [0, 'letter'],
  [1, 'a4'],
  [2000, 'letter'],
  [300, 'a4'],
]) {
  test(`a register of ${burials} on ${paper} holds each burial once, whole, under headings`, async ({
    page,
  }) => {
    const ledger = generateCemetery(5, { sections: 2, rows: 30, cols: 50, burials, deeds: 40 });
    ledger.allLive('burial').forEach((burial, index) => {
      const long =
        index % 40 === 0 ? LONG_NAMES[(index / 40) % LONG_NAMES.length] : burial.fullName;
      const inscription = index === 80 ? `${'At rest. '.repeat(2200)}Amen` : burial.inscription;
      ledger.put('burial', burial.id, {
        ...burial,
        fullName: `N${index}x ${long}`,
        officiant: `E${index}x`,
        inscription,
      });
    });
    const pages = await print(page, burialRegister(ledger, EVERYTHING, { paper, now }));

    const numbers = (text, letter) =>
      [...text.matchAll(new RegExp(`${letter}(\\d+)x`, 'g'))].map(([, n]) => Number(n));
    expect(numbers(pages.join(), 'N').sort((a, b) => a - b)).toEqual(
      Array.from({ length: burials }, (_, index) => index),
    );
    for (const text of pages) {
      expect(numbers(text, 'E')).toEqual(numbers(text, 'N'));
      if (numbers(text, 'N').length > 0)
        expect(text).toMatch(/No\. Name Born Died Buried Plot Remains/i);
    }
    expect(pages[0]).toMatch(/Maple Hill \(sample\) Made-up records Burial register/i);
    expect(pages[0]).toContain('printed 30 May 2026');
    expect(pages.at(-1)).toMatch(/Keeper’s signature/i);
    if (burials > 200) expect(pages.join(' ')).toMatch(/<b>Bold<\/b>[^]*Amen/);
  });
}

test('a span’s register files by burial date, and says what it leaves out', async ({ page }) => {
  const { ledger, at } = cemeteryWithSection();
  const burials = [
    { fullName: 'Year Only', death: { year: 1912 }, cellId: at(1, 1) },
    {
      fullName: 'Buried Next Year',
      death: { year: 1912, month: 12, day: 30 },
      burialDate: { year: 1913 },
    },
    { fullName: 'No Place', burialDate: { year: 1912, month: 3 }, locationNote: 'By the gate' },
    { fullName: 'No Date', cellId: at(1, 2) },
  ];
  for (const fields of burials) ledger.putAll({ burial: [makeRecord('burial', newId(), fields)] });
  const [text] = await print(
    page,
    burialRegister(
      ledger,
      { ...EVERYTHING, fromYear: 1912, toYear: 1912, order: 'date', plans: false },
      { paper: 'a4', now },
    ),
  );
  expect(text).toMatch(
    /1 Year Only 1912 North–1–1 2 No Place Mar 1912 Unplaced Location: By the gate/,
  );
  expect(text).toContain('1 undated burial is left out');
  expect(text).not.toMatch(/Next Year|No Date/);
});

test('the availability report and a deed say what is free and what is held', async ({ page }) => {
  const { ledger, at } = cemeteryWithSection();
  const id = newId();
  apply(ledger, [
    {
      entity: 'owner',
      id,
      set: {
        name: 'Ann Dale',
        deedNumber: '41',
        priceCents: 120_050,
        purchaseDate: { year: 1990, month: 6 },
      },
    },
    ...[1, 2, 3].map((col) => ({ entity: 'cell', id: at(3, col), set: { ownerId: id } })),
    { entity: 'burial', id: newId(), set: { fullName: 'Tom Dale', cellId: at(3, 10) } },
    { entity: 'burial', id: newId(), set: { fullName: 'Eve Dale' } },
  ]);
  const [report] = await print(page, availabilityReport(ledger, { paper: 'letter', now }));
  expect(report).toMatch(/1 burial is unplaced[^]*North 46 3 1 0 50[^]*North–3–4 to 9/);
  const deed = await print(
    page,
    deedCertificate(ledger, ledger.live('owner', id), { paper: 'letter', now }),
  );
  expect(deed).toEqual([
    expect.stringMatching(/Ann Dale.*41.*June 1990.*\$1,200\.50.*North–3–1 to 3/i),
  ]);
});

test('a deed with long wording is set closer to stay on one page, and loses no word', async ({
  page,
}) => {
  const { ledger, at } = cemeteryWithSection();
  const id = newId();
  apply(ledger, [
    { entity: 'owner', id, set: { name: 'Ann Dale' } },
    { entity: 'cell', id: at(1, 1), set: { ownerId: id } },
  ]);
  const printWith = (clauses) => {
    apply(
      ledger,
      setDeedWording(ledger, `${'Subject to the rules of the vestry. '.repeat(clauses)}Amen`),
    );
    return print(page, deedCertificate(ledger, ledger.live('owner', id), { paper: 'letter', now }));
  };
  expect(await printWith(85)).toEqual([expect.stringMatching(/Ann Dale.*Amen.*For the cemetery/i)]);
  expect((await printWith(300)).join(' ').match(/vestry/g)).toHaveLength(300);
});

test('a plan warns of unplaced burials, and a label that wraps keeps its row and plot', async ({
  page,
}) => {
  const { ledger, at } = cemeteryWithSection();
  apply(ledger, [
    { entity: 'section', id: ledger.sections[0].id, set: { name: 'Church Annex 2005' } },
    { entity: 'burial', id: newId(), set: { fullName: 'Tom Dale', cellId: at(4, 10) } },
    { entity: 'burial', id: newId(), set: { fullName: 'Eve Dale' } },
  ]);
  const [text] = await print(page, burialRegister(ledger, EVERYTHING, { paper: 'letter', now }));
  expect(text).toMatch(
    /49 available.*1 burial is unplaced, and may lie in plots shown as available/,
  );
  expect(text).toContain('Church Annex 2005–4–10');
});
