/** Markup that `html` inserts as it is. Every other string is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type HtmlValue = string | number | false | Markup | readonly HtmlValue[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (value instanceof Markup) return value.source;
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return escapeHtml(String(value));
}

/** A template tag that escapes its values, joins arrays and omits `false`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index] ?? '')).join(''),
  );
}
