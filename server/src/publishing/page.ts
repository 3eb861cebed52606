import type { PublicBurial, PublicResults } from '@cemetery/core/api/publishing';
import { formatDate } from '@cemetery/core/dates/partialDate';
import { LIMITS } from '@cemetery/core/limits';
import { markup, type Content, type Markup } from '@cemetery/core/text/html';
import { countOf } from '@cemetery/core/text/phrases';
import type { Edition } from './edition';
import { smallMap } from './smallMap';

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

interface Frame {
  style: Markup;
  heading: string;
  title: string;
  /** Search engines may list a cemetery's page, but not the people on it. */
  listed: boolean;
  footer?: string;
}

function document({ style, heading, title, listed, footer }: Frame, content: Content): string {
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">${!listed && markup`<meta name="robots" content="noindex">`}<title>${title}</title><style>${style}</style></head>
<body><header><h1>${heading}</h1></header><main>${content}</main>${footer && markup`<footer>${footer}</footer>`}</body></html>`
    .html;
}

function card({
  name,
  birth,
  death,
  burialDate,
  section,
  row,
  plot,
  grid,
  photo,
}: PublicBurial): Markup {
  const dates = Object.entries({ Born: birth, Died: death, Buried: burialDate }).map(
    ([word, date]) => date && markup`<p>${word} ${formatDate(date, 'long')}</p>`,
  );
  const place = grid
    ? markup`<p><b>Section ${section?.replace(/^section /i, '')}, row ${row}, plot ${plot}</b></p>`
    : markup`<p class="quiet">The grave is not on the map. Ask the cemetery where it is.</p>`;
  const picture =
    photo && markup`<a href="${photo}"><img src="${photo}" alt="Headstone" loading="lazy"></a>`;
  return markup`<article><div><h2>${name}</h2>${dates}${place}${picture}</div>${grid && smallMap(grid)}</article>`;
}

function resultList(surname: string, { total, page, pages, results }: PublicResults): Content {
  if (total === 0) {
    return markup`<p role="status">No burials found. Type the surname alone, or only its first letters.</p>`;
  }
  const link = (to: number, words: string): Markup =>
    markup`<a href="?${new URLSearchParams({ surname, page: String(to) }).toString()}">${words}</a>`;
  return [
    markup`<p role="status">${countOf(total, 'burial')} found${pages > 1 && `, page ${page} of ${pages}`}</p>`,
    results.map(card),
    pages > 1 &&
      markup`<nav aria-label="Pages">${page > 1 && link(page - 1, 'Previous')}${page < pages && link(page + 1, 'Next')}</nav>`,
  ];
}

export function searchPage(style: Markup, edition: Edition, surname: string, page: number): string {
  const { name, publishedAt } = edition.snapshot;
  let found = edition.search(surname, page);
  // An old link may point past the end.
  if (page > found.pages) found = edition.search(surname, Math.max(found.pages, 1));
  const frame = {
    style,
    heading: name,
    title: `${surname || 'Find a grave'} – ${name}`,
    listed: !surname,
    footer: `From the cemetery’s records of ${DAY_FORMAT.format(new Date(publishedAt))}.`,
  };
  return document(frame, [
    markup`<form role="search" action="${edition.path}"><label for="surname">Find a grave by surname</label><input id="surname" name="surname" type="search" value="${surname}" maxlength="${LIMITS.shortText}" spellcheck="false" required><button>Search</button></form>`,
    surname && resultList(surname, found),
  ]);
}

export function messagePage(style: Markup, message: string): string {
  const frame = { style, heading: 'Find a grave', title: 'Find a grave', listed: false };
  return document(frame, markup`<article><p>${message}</p></article>`);
}
