import { parsePlanText } from '@/domain/plan-import';
import { summarizePlan } from './planSummary';
import samples from './planTextSamples.json';

function mapLines(text: string, mapLine: (line: string) => string) {
  return text.split(/\r?\n/).map(mapLine).join('\n');
}

function replaceDelimiter(text: string, delimiter: string) {
  return text.replace(/^\| ?| ?\|$/gm, '').replace(/ ?[\t|;] ?/g, delimiter);
}

/** Each changes how a plan is written and leaves its segments the same. */
const VARIANTS: Record<string, (text: string) => string> = {
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'CRLF line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'CR line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'Unicode line separators': (text) => text.replace(/\r?\n/g, '\u2028'),
  'blank lines': (text) => `\n\n${mapLines(text, (line) => `${line}\n`)}`,
  'a byte order mark': (text) => `\uFEFF${text}`,
  'double spaces': (text) => text.replaceAll(' ', '  '),
  'non-breaking spaces': (text) => text.replaceAll(' ', '\u00A0'),
  'a tab before brackets': (text) => text.replaceAll(' (', '\t('),
  'padded lines': (text) => mapLines(text, (line) => `   ${line}  `),
  'trailing tabs': (text) => mapLines(text, (line) => `${line}\t`),
  'no space before units': (text) => text.replace(/(\d) (min|h|am|pm)/gi, '$1$2'),
  'spaces around range dashes': (text) => text.replace(/(\d)[-–](\d[\d:]*)(?! \()\b/g, '$1 - $2'),
  hyphens: (text) => text.replace(/[–—]/g, '-'),
  'en dashes': (text) => text.replace(/[-—]/g, '–'),
  'em dashes': (text) => text.replace(/[-–]/g, '—'),
  'square brackets': (text) => text.replace(/\((.*?)\)/g, '[$1]'),
  'full-width characters': (text) =>
    text.replace(/[\d():]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
  'tab delimiters': (text) => replaceDelimiter(text, '\t'),
  'comma delimiters': (text) => replaceDelimiter(text, ','),
  'semicolon delimiters': (text) => replaceDelimiter(text, ';'),
  'pipe delimiters': (text) => replaceDelimiter(text, ' | '),
  'a title line': (text) => `Monday, room 12\n\n${text}`,
};

/** Removes the differences that a variant carries into the titles. */
function normalizeSummary(summary: string) {
  return summary.normalize('NFKC').toLowerCase().replace(/[–—]/g, '-');
}

describe.each(samples)('$name', ({ text, expectedSegments, expectedUnusedLines }) => {
  it('gives the expected plan', () => {
    const plan = parsePlanText(text);

    expect(plan).toMatchObject({
      segments: expectedSegments,
      ...(expectedUnusedLines && { unusedLines: expectedUnusedLines }),
    });
  });

  it.each(Object.entries(VARIANTS))('gives the same segments with %s', (_name, createVariant) => {
    const summary = summarizePlan(createVariant(text));

    expect(normalizeSummary(summary)).toBe(normalizeSummary(summarizePlan(text)));
  });
});
