/** Returns the text in the body of a report's `html`, with whitespace collapsed. */
export function getHtmlText(html: string) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, codePoint) => String.fromCodePoint(Number(codePoint)))
    .replace(/\s+/g, ' ');
}
