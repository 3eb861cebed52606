/** Made-up people, put together at random from common names. */
import type { PartialDate } from '../dates/partialDate';
import type { FieldsOf } from '../records/types';
import type { Random } from './random';

const WOMEN =
  'Ada Alice Anna Beatrice Clara Cora Dora Edith Eliza Esther Flora Grace Hannah Harriet Ida Inés Jane Lena Lucy Lydia Mabel Martha Mary Nellie Olive Pearl Rose Ruth Sarah Viola Zoë'.split(
    ' ',
  );
const MEN =
  'Albert Amos Arthur Caleb Daniel Edwin Elmer Emil Ezra Frank George Henry Hiram Isaac Jacob James John José Josiah Lewis Nathan Oscar Otto Peter Samuel Silas Thomas Walter William'.split(
    ' ',
  );
const SURNAMES =
  'Abbot Baird Brandt Carver Dunn Eklund Fenwick Garner Hale Ibarra Jensen Kerr Lind Moss Müller Novak O’Brien Ortiz Pike Quinn Reed Smith Thayer Ulrich Voss Walsh Yoder Zeller'.split(
    ' ',
  );
const SURNAME_STARTS =
  'Ash Black Brad Brook Cald Cran Elm Fair Green Hart Haw Holl Kings Lang Marsh Mill Oak Pem Red Rose Stan Thorn Wake West Whit Wood'.split(
    ' ',
  );
const SURNAME_ENDS =
  'berg bury by croft dale den field ford ham land ley lock man more ridge ston ton well wick worth'.split(
    ' ',
  );
const FUNERAL_HOMES = ['Garner & Sons', 'Riverside Funeral Home', 'Thayer Chapel'];
const INSCRIPTIONS = [
  'At rest',
  'Gone but not forgotten',
  'In loving memory',
  'Until we meet again',
];
const LAST_YEAR = 2024;

export function madeUpSurname(random: Random): string {
  return random.chance(0.6)
    ? random.pick(SURNAMES)
    : random.pick(SURNAME_STARTS) + random.pick(SURNAME_ENDS);
}

function madeUpName(random: Random, surname: string, givenNames: string[]): string {
  const middle = random.chance(0.5) ? ` ${random.pick(givenNames)}` : '';
  return `${random.pick(givenNames)}${middle} ${surname}`;
}

/** Older dates are more often a year alone, as on real stones. */
function madeUpDate(random: Random, year: number): PartialDate {
  if (random.chance(year < 1900 ? 0.5 : 0.1))
    return random.chance(0.1) ? { year, about: true } : { year };
  const month = random.between(1, 12);
  return random.chance(0.1) ? { year, month } : { year, month, day: random.between(1, 24) };
}

export function madeUpBurial(random: Random, surname: string): Partial<FieldsOf<'burial'>> {
  const deathYear = random.between(1875, LAST_YEAR);
  const age = random.between(1, 96);
  const death = random.chance(0.96) ? madeUpDate(random, deathYear) : null;
  const recent = deathYear > 1940;
  const woman = random.chance(0.5);
  return {
    fullName: madeUpName(random, surname, woman ? WOMEN : MEN),
    surname,
    otherNames: woman && age > 20 && random.chance(0.2) ? `née ${madeUpSurname(random)}` : '',
    birth: death && random.chance(0.85) ? madeUpDate(random, deathYear - age) : null,
    death,
    burialDate: death?.day && random.chance(0.6) ? { ...death, day: death.day + 3 } : null,
    remains: deathYear > 1970 && random.chance(0.35) ? 'cremains' : 'casket',
    veteran: age > 20 && random.chance(woman ? 0.02 : 0.2),
    funeralHome: recent && random.chance(0.6) ? random.pick(FUNERAL_HOMES) : '',
    officiant: recent && random.chance(0.4) ? `Rev. ${random.pick(SURNAMES)}` : '',
    inscription: random.chance(0.2) ? random.pick(INSCRIPTIONS) : '',
  };
}

export function madeUpDeed(
  random: Random,
  surname: string,
  number: number,
): Partial<FieldsOf<'owner'>> {
  const year = random.between(1900, LAST_YEAR);
  return {
    name: madeUpName(random, surname, random.pick([WOMEN, MEN])),
    contact: random.chance(0.6)
      ? `${random.between(1, 400)} Example Road, 555-01${random.between(10, 99)}`
      : '',
    deedNumber: String(number),
    purchaseDate: madeUpDate(random, year),
    priceCents: (year - 1895) * 500,
  };
}
