export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 plot", "1,200 plots". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "A, B and C", or "A, B and 7 more" past `most`. */
export function listInWords(items: readonly string[], most = 6): string {
  const shown =
    items.length > most
      ? [...items.slice(0, most), `${formatCount(items.length - most)} more`]
      : items;
  if (shown.length < 2) return shown.join('');
  return `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`;
}

/** "Single plot · full", leaving out the parts that are empty. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function yesOrNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** A stored choice as a reader sees it: "top-left" is "Top left". */
export function choiceInWords(choice: string): string {
  return choice.charAt(0).toUpperCase() + choice.slice(1).replace('-', ' ');
}

/** Text on one line, with single spaces. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function megabytes(bytes: number): string {
  return `${bytes / 1024 / 1024} MB`;
}
