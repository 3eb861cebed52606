import { labelAt } from '../grid/labels';
import { PLOT_STATUSES } from '../grid/plots';
import { GROUND_WORDS } from '../grid/plotWords';
import { surveySection, type Survey } from '../grid/survey';
import type { Ledger } from '../records/ledger';
import { formatCount } from '../text/phrases';
import { centredLines, lines, space, stacked, textRow, under, type Block } from './layout/blocks';
import { makeDocument, titleBlocks, type PrintedDocument, type Printing } from './layout/document';
import { shortened } from './layout/measure';
import { COLUMN_GAP, frameOf, TYPES, type Frame } from './layout/style';
import { runLabels } from './runs';
import { unplacedWarning } from './unplacedWarning';

const TITLE = 'Plot availability';
const COUNT_HEADINGS = [...PLOT_STATUSES.map((status) => GROUND_WORDS[status]), 'All plots'];
const COUNT_WIDTH = 76;
const RUNS_ACROSS = 3;

function countsTable(surveys: readonly Survey[], frame: Frame): Block[] {
  const nameWidth = frame.width - COUNT_HEADINGS.length * (COUNT_WIDTH + COLUMN_GAP);
  const widths = [nameWidth, ...COUNT_HEADINGS.map(() => COUNT_WIDTH)];
  const row = (name: string, counted: readonly Survey[]): Block => {
    const counts = PLOT_STATUSES.map((status) =>
      counted.reduce((sum, survey) => sum + survey.counts[status], 0),
    );
    const total = counts.reduce((sum, count) => sum + count);
    return textRow([name, ...[...counts, total].map(formatCount)], widths);
  };
  return under(textRow(['Section', ...COUNT_HEADINGS], widths, 'label'), [
    ...surveys.map((survey) => row(survey.section.name, [survey])),
    row('Whole cemetery', surveys),
  ]);
}

/** Single plots as runs, then each joined plot by itself. */
function availableLabels({ section, ground, plotStart }: Survey): string[] {
  const graves = new Map<number, number>();
  ground.forEach((kind, index) => {
    const start = plotStart[index] ?? index;
    if (kind === 'available') graves.set(start, (graves.get(start) ?? 0) + 1);
  });
  const plots = Array.from(graves, ([index, size]) => ({
    row: Math.floor(index / section.cols) + 1,
    col: (index % section.cols) + 1,
    size,
  }));
  return [
    ...runLabels(
      section,
      plots.filter(({ size }) => size === 1),
    ),
    ...plots
      .filter(({ size }) => size > 1)
      .map(({ row, col, size }) => `${labelAt(section, row, col)} (${size} graves joined)`),
  ];
}

function availableList(survey: Survey, { width }: Frame): Block[] {
  const labels = availableLabels(survey);
  const columnWidth = Math.floor((width + COLUMN_GAP) / RUNS_ACROSS) - COLUMN_GAP;
  const widths = new Array<number>(RUNS_ACROSS).fill(columnWidth);
  const rows = Array.from({ length: Math.ceil(labels.length / RUNS_ACROSS) }, (_, row) =>
    textRow(labels.slice(row * RUNS_ACROSS, (row + 1) * RUNS_ACROSS), widths),
  );
  const title = shortened(`Available in ${survey.section.name}`, TYPES.heading, width);
  return under(stacked([space(18), ...lines(title, 'heading', width)]), rows);
}

export function availabilityReport(ledger: Ledger, printing: Printing): PrintedDocument {
  const frame = frameOf(printing.paper);
  const surveys = ledger.sections.map((section) => surveySection(ledger, section));
  const blocks = [
    ...titleBlocks(ledger.cemetery, TITLE, frame),
    ...centredLines(unplacedWarning(ledger) ?? 'No burials are unplaced.', 'body', frame.width),
    space(20),
    ...countsTable(surveys, frame),
    ...surveys.flatMap((survey) => availableList(survey, frame)),
  ];
  return makeDocument({ cemetery: ledger.cemetery, title: TITLE }, blocks, printing);
}
