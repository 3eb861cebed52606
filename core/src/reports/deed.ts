import { formatDate } from '../dates/partialDate';
import { plotsOfOwner } from '../grid/plots';
import { positionOf } from '../ids';
import type { Draft } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { Cemetery, Owner } from '../records/types';
import { formatPrice } from '../text/money';
import { countOf } from '../text/phrases';
import {
  centredLines,
  fitsOnePage,
  lines,
  signatureLine,
  space,
  stacked,
  together,
  type Block,
} from './layout/blocks';
import { makeDocument, titleBlocks, type PrintedDocument, type Printing } from './layout/document';
import { frameOf, type Frame, type TypeName } from './layout/style';
import { runLabels } from './runs';

const TITLE = 'Certificate of interment rights';

const USUAL_WORDING =
  'The cemetery grants the holder named above, and the holder’s heirs, the right of burial in the ' +
  'graves listed. This right is subject to the cemetery’s rules, conveys no title to the land, and ' +
  'may be transferred only with the cemetery’s consent, entered in its records.';

export function deedWordingOf({ deedWording }: Cemetery): string {
  return deedWording || USUAL_WORDING;
}

/** Empty wording brings back the usual one. */
export function setDeedWording(ledger: Ledger, wording: string): Draft {
  const deedWording = wording.trim() === USUAL_WORDING ? '' : wording.trim();
  return {
    title: 'Change the wording of deeds',
    edits: [{ entity: 'cemetery', id: ledger.cemeteryId, set: { deedWording } }],
  };
}

/** "North–A–1 to 2; South–4–7 (3 graves)". Every grave of a joined plot is named. */
export function gravesOfDeed(ledger: Ledger, ownerId: string): string {
  const graves = plotsOfOwner(ledger, ownerId)
    .flatMap((plot) => plot.cells.filter((cell) => cell.ownerId === ownerId))
    .map((cell) => cell.id)
    .sort()
    .map(positionOf);
  if (graves.length === 0) return 'None';
  const runs = ledger.sections.flatMap((section) =>
    runLabels(
      section,
      graves.filter(({ sectionId }) => sectionId === section.id),
    ),
  );
  return `${runs.join('; ')} (${countOf(graves.length, 'grave')})`;
}

/** The usual certificate, and a closer one for long wording or many plots. */
const SETTINGS = {
  roomy: { type: 'body', gap: 14 },
  close: { type: 'small', gap: 4 },
} as const;

function deedBlocks(
  ledger: Ledger,
  deed: Owner,
  frame: Frame,
  setting: keyof typeof SETTINGS,
): Block[] {
  const { cemetery } = ledger;
  const { type, gap } = SETTINGS[setting];
  const fact = (label: string, text: string, factType: TypeName = type): Block[] =>
    together(
      [
        space(gap),
        ...centredLines(label, 'label', frame.width),
        ...centredLines(text || 'Not recorded', factType, frame.width),
      ],
      frame,
    );
  const wording = lines(deedWordingOf(cemetery), type, frame.width);
  const signatures = [signatureLine('For the cemetery'), signatureLine('Holder')];
  return [
    ...titleBlocks(cemetery, TITLE, frame),
    ...fact('Holder', deed.name, 'heading'),
    ...fact('Deed number', deed.deedNumber),
    ...fact('Date of purchase', formatDate(deed.purchaseDate, 'long')),
    ...fact('Price paid', formatPrice(deed.priceCents, cemetery.currency)),
    ...fact('Plots', gravesOfDeed(ledger, deed.id)),
    space(2 * gap),
    ...wording.slice(0, -1),
    ...together([...wording.slice(-1), ...signatures], frame),
  ];
}

/** One page, unless even small type can't fit it all on one: nothing is ever left out. */
export function deedCertificate(ledger: Ledger, deed: Owner, printing: Printing): PrintedDocument {
  const frame = frameOf(printing.paper);
  const roomy = deedBlocks(ledger, deed, frame, 'roomy');
  const blocks = fitsOnePage(stacked(roomy), frame)
    ? roomy
    : deedBlocks(ledger, deed, frame, 'close');
  const subject = `deed ${deed.deedNumber || deed.name}`;
  return makeDocument({ cemetery: ledger.cemetery, title: TITLE, subject }, blocks, printing);
}
