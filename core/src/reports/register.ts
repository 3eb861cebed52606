import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { sectionIdOf } from '../ids';
import { countOf, dotted, formatCount } from '../text/phrases';
import { filingDate, inDateOrder, inSurnameOrder, inWalkingOrder } from './burialOrder';
import {
  centredLines,
  lines,
  signatureLine,
  space,
  together,
  under,
  type Block,
} from './layout/blocks';
import { makeDocument, titleBlocks, type PrintedDocument, type Printing } from './layout/document';
import { frameOf } from './layout/style';
import { inscriptionsHeading, registerEntry, registerTable } from './registerEntry';
import { describeScope, selectBurials, type RegisterScope } from './registerScope';
import { sectionPlan } from './sectionPlan';
import { describeVolume, volumesOf } from './volumes';

const TITLE = 'Burial register';

interface Ordering {
  words: string;
  sort(ledger: Ledger, burials: readonly Burial[]): Burial[];
  guide(ledger: Ledger, burial: Burial): string;
}

const ORDERINGS = {
  surname: {
    words: 'in order of surname',
    sort: (_, burials) => inSurnameOrder(burials),
    guide: (_, { surname, fullName }) => surname || fullName,
  },
  date: {
    words: 'in order of burial, or of death where the burial’s date is not known',
    sort: (_, burials) => inDateOrder(burials),
    guide: (_, burial) => String(filingDate(burial)?.year ?? 'Undated'),
  },
  location: {
    words: 'in walking order',
    sort: inWalkingOrder,
    guide: (ledger, { cellId }) =>
      (cellId && ledger.stored('section', sectionIdOf(cellId))?.name) ?? 'Unplaced',
  },
} satisfies Record<string, Ordering>;

export type RegisterOrder = keyof typeof ORDERINGS;

export interface RegisterOptions extends RegisterScope {
  order: RegisterOrder;
  inscriptions: boolean;
  plans: boolean;
  /** Which one to print, of a register that needs several. */
  volume: number;
}

/** "1,200 burials · 900 caskets · 40 cremated · 12 veterans · 3 unplaced". */
function totalsOf(burials: readonly Burial[]): string {
  const count = (test: (burial: Burial) => boolean): number => burials.filter(test).length;
  const parts = [
    countOf(
      count(({ remains }) => remains === 'casket'),
      'casket',
    ),
    `${formatCount(count(({ remains }) => remains === 'cremains'))} cremated`,
    countOf(
      count(({ veteran }) => veteran),
      'veteran',
    ),
    `${formatCount(count(({ cellId }) => !cellId))} unplaced`,
  ].filter((part) => !part.startsWith('0'));
  return dotted(countOf(burials.length, 'burial'), ...parts);
}

export function burialRegister(
  ledger: Ledger,
  options: RegisterOptions,
  printing: Printing,
): PrintedDocument {
  const frame = frameOf(printing.paper);
  const table = registerTable(frame);
  const ordering = ORDERINGS[options.order];
  const { burials, omissions } = selectBurials(ledger, options);
  const scope = `${describeScope(ledger, options)}, ${ordering.words}`;
  const sections = ledger.sections.filter(({ id }) => id === (options.sectionId ?? id));

  const volumes = volumesOf(burials.length);
  const volume = volumes[options.volume - 1] ?? volumes[0];
  const part = volumes.length > 1 ? `volume ${volume.number} of ${volumes.length}` : '';
  const contents = part ? [describeVolume(volume, volumes.length)] : [];
  const planned = options.plans && volume.number === 1 ? sections : [];

  const opening = [
    ...titleBlocks(ledger.cemetery, TITLE, frame),
    ...centredLines(
      [scope, totalsOf(burials), ...omissions, ...contents].join('\n'),
      'body',
      frame.width,
    ),
    space(20),
    ...planned.flatMap((section) => sectionPlan(ledger, section, frame)),
  ];
  const listed = ordering.sort(ledger, burials).slice(volume.first - 1, volume.last);
  const entries = listed.map((burial, index) => {
    const number = String(volume.first + index);
    const entry = registerEntry(ledger, burial, number, table, options.inscriptions);
    for (const block of entry.blocks) block.guide = ordering.guide(ledger, burial);
    return entry;
  });
  const body: Block[] = [
    ...entries.flatMap((entry) => entry.blocks),
    ...under(
      inscriptionsHeading(table),
      entries.flatMap((entry) => entry.overflow),
    ),
  ];
  if (burials.length === 0) {
    body.push(...under(table.heading, lines('There are no burials to list.', 'body', frame.width)));
  }
  // A signature alone on a page would vouch for nothing.
  const closing = [
    ...body.splice(-1),
    space(16),
    ...lines(
      `End of ${part || 'the register'}: ${countOf(listed.length, 'entry', 'entries')}.`,
      'body',
      frame.width,
    ),
    signatureLine('Keeper’s signature'),
  ];

  const title = part ? `${TITLE}, ${part}` : TITLE;
  const subject = ['register', part, options.sectionId && sections[0]?.name]
    .filter(Boolean)
    .join(' ');
  const blocks = [...opening, ...body, ...together(closing, frame)];
  return makeDocument({ cemetery: ledger.cemetery, title, subject }, blocks, printing);
}
