/** A heading must match whole, so "Place of death" and "Father's name" mean nothing here. */
import { fold } from '../text/fold';
import type { ColumnRole } from './roles';

/** The words for parts of a place, largest first. Which is the row depends on which are there. */
export const PLACE_LEVELS = ['section', 'block', 'row', 'lot', 'plot', 'grave', 'space'] as const;
export type PlaceLevel = (typeof PLACE_LEVELS)[number];

/** `date` is a date of nothing in particular. */
export type Meaning = ColumnRole | PlaceLevel | 'date';

const NOISE = /\b(?:of|the|no|nr|num|number|id|ref|reference|deceaseds?|decedents?|persons?)\b/g;
/** The same in a heading with no spaces, such as PLOTNO or dateofbirth. */
const RUN_IN_NOISE = /^(date|year)of|(?:no|num|number)$/;
const EVENTS = {
  birth: 'birth|born|b',
  death: 'death|died|d|passed|passing',
  burial: 'burial|buried|interment|internment|interred|funeral',
};
const DATE_PARTS = { Year: 'year|yr|yyyy', Month: 'month|mon?|mm', Day: 'day|dd' };

/** Patterns for a heading with its small words and spaces taken out. The first match wins. */
const PATTERNS: [Meaning, string][] = [
  [
    'fullName',
    '(full|complete|burial|interred|occupant)?names?|occupant|(last|sur)(name)?(first|fore).*',
  ],
  ['fullName', 'name(interred|buried|(last|first|sur).*)|(first|fore)(name)?(and)?(last|sur).*'],
  ['surname', 'surnames?|(last|family|l)(name)?'],
  ['givenNames', '(first|fore|given|christian|f)(and)?(middle)?(names?)?'],
  ['middleNames', '(middle|mid)(names?|initials?|init)?|mi|mname|initials?'],
  ['title', 'title|prefix'],
  ['suffix', '(name)?suffix'],
  ['otherNames', '(other|maiden|nick|birth|former)(sur)?names?|maiden|nee|aka|alias|alsoknownas'],
  ['birth', 'dob|birthday'],
  ['death', 'dod'],
  ['burialDate', 'doi'],
  ['lifespan', 'dates|years|lifespan|lifedates|(birth|born)(and)?(death|died)(dates)?'],
  ...Object.entries(EVENTS).flatMap(([event, words]): [Meaning, string][] => [
    [
      (event === 'burial' ? 'burialDate' : event) as Meaning,
      `(date|when)(${words})|(${words})(date|datetime|dt|on)|${words.replace(/\|(b|d|funeral)\b/, '')}`,
    ],
    ...Object.entries(DATE_PARTS).map(([part, unit]): [Meaning, string] => [
      `${event}${part}` as Meaning,
      `(${unit})(${words})|(${words})(${unit})`,
    ]),
  ]),
  ['date', 'date|year'],
  ['section', '(cemetery)?(section|sect?|area|division|div|garden|portion|addition)(name)?'],
  ['block', 'block|blk'],
  ['row', 'row(letter)?|range|tier'],
  ['lot', 'lots?'],
  ['plot', '(burial)?plots?|lair'],
  ['grave', 'graves?|gr|gravesite'],
  ['space', '(grave)?spaces?|sp|site|position'],
  ['locationNote', 'location(notes?|details?|description)'],
  ['location', '(grave|plot|burial)?(location|loc)|place|plotlabel|sec(tion)?row(plot|grave)'],
  ['status', '(plot|grave|lot|burial)?status|reserved'],
  ['remains', 'remains(type)?|(burial|interment)?type|type(burial|interment|remains)|disposition'],
  ['remains', '(casket|coffin|burial)(or)?(cremains|cremation|urn|ashes)'],
  ['cremated', 'cremated|cremation|cremains|ashes'],
  ['veteran', '(war|is)?vet(eran)?(status)?|military(service)?'],
  ['funeralHome', 'funeral(home|director|parlou?r)|undertaker|mortuary'],
  ['officiant', 'officiant|officiated(by)?|(officiating)?(minister|clergy|priest|pastor)'],
  ['inscription', '(headstone|stone|memorial)?inscription|epitaph'],
  ['notes', 'notes?|comments?|remarks?'],
];

const MATCHERS = PATTERNS.map(([meaning, pattern]) => ({
  meaning,
  pattern: new RegExp(`^(?:${pattern})$`),
}));
const HINT = /\(.*\)|\[.*\]|\b[dmy]{1,4}[/.-][dmy]{1,4}[/.-][dmy]{1,4}\b|\by\/n\b/gi;
const LONGEST_HEADING = 80;

function match(heading: string): Meaning | null {
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (/^(deceased|decedent|person)$/.test(words)) return 'fullName';
  const key = words.replace(NOISE, '').replaceAll(' ', '').replace(RUN_IN_NOISE, '$1');
  return MATCHERS.find(({ pattern }) => pattern.test(key))?.meaning ?? null;
}

export function meaningOf(heading: string): Meaning | null {
  if (heading.length > LONGEST_HEADING) return null;
  // "Name (last)" is a surname, while "Name (last, first)" and "Died (d/m/y)" only give a hint.
  const namePart = /^name\W+(last|first|middle)\W*$/i.exec(heading)?.[1];
  return match(namePart ?? heading) ?? match(heading.replace(HINT, ' '));
}
