/** HTML that is safe to place in a page. Make it with `markup`; read it with `.html`. */
export class Markup {
  constructor(readonly html: string) {}
}

/** Null, undefined and false leave nothing, so `${note && markup`…`}` works. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[];

const SPECIAL = /[&<>"']/g;
const REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function render(content: Content): string {
  if (typeof content === 'string') return content.replace(SPECIAL, (c) => REFERENCES[c] ?? c);
  if (typeof content === 'number') return String(content);
  if (content instanceof Markup) return content.html;
  return content ? content.map(render).join('') : '';
}

/**
 * A template in which every value stays text unless it is itself `Markup`. Values belong between
 * tags or inside quoted attributes, never in a script or style, and encoded first in an address.
 */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  let html = parts[0] ?? '';
  for (let index = 0; index < values.length; index += 1) {
    html += render(values[index]) + (parts[index + 1] ?? '');
  }
  return new Markup(html);
}

/** For the app's own constants, such as a style sheet. Never for what a user typed. */
export function trusted(html: string): Markup {
  return new Markup(html);
}
