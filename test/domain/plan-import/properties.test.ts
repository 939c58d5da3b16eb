import fc from 'fast-check';
import { createSegmentContent, segmentContentSchema } from '@/domain/lesson';
import { parsePlanText } from '@/domain/plan-import';

const RUN_OPTIONS = { seed: 2027, numRuns: 1000 };
const WORD = 'WORD';
const FRAGMENTS = [
  ...Array(8).fill(WORD),
  ...Array(6).fill('\n'),
  ...[
    '\r\n',
    '\n  ',
    '\n- ',
    '\n## ',
    '\n1. ',
    '\t',
    '\t',
    '|',
    ';',
    ', ',
    '"',
    '**',
    '(',
    ')',
    '[',
    ']',
    ':',
    ' - ',
    '.',
    '🌋',
  ],
  ...[
    '5 min',
    '(10 minutes)',
    '0-5',
    '5-20 min',
    '1h30',
    '3 hours',
    "10'",
    '7',
    '0',
    '9:00',
    '9.05',
    '9:10-9:30',
    '1pm',
  ],
  ...['Time', 'Duration:', 'Total', 'Activity', 'Subject:', 'for', 'and', 'Step 1:'],
];

const fragmentsArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 50, size: 'max' });
const cellArbitrary = fc.constantFrom(
  WORD,
  WORD,
  `${WORD}\n${WORD}`,
  '',
  '5',
  '10 min',
  '9:00',
  '9:10-9:30',
  'Total',
  `5 min ${WORD}`,
);
const tableFragmentsArbitrary = fc
  .tuple(
    fc.constantFrom('\t', ',', ';', '|'),
    fc.constantFrom([], ['Stage', 'Minutes', 'Notes'], ['Start', 'End', 'Activity']),
    fc.array(fc.array(cellArbitrary, { maxLength: 4 }), { maxLength: 6 }),
  )
  .map(([delimiter, header, rows]) =>
    [header, ...rows].map((cells) => `${cells.join(delimiter)}\n`),
  );

/** Text in which each `WORD` is replaced by a word that occurs once. */
const planTextArbitrary = fc.oneof(fragmentsArbitrary, tableFragmentsArbitrary).map((fragments) => {
  let wordCount = 0;
  return fragments.join(' ').replaceAll(WORD, () => {
    wordCount += 1;
    return `Zq${[...String(wordCount)].map((digit) => 'abcdefghij'[digit]).join('')}z`;
  });
});

it('returns segments that can be saved, for any text', () => {
  const textArbitrary = fc.oneof(
    planTextArbitrary,
    fc.string({ unit: 'binary' }).map((text) => `${text} (5 min)\n${text}`),
  );

  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const segment of parsePlanText(text).segments) {
        expect(segmentContentSchema.safeParse(createSegmentContent(segment)).error).toBeUndefined();
      }
    }),
    RUN_OPTIONS,
  );
});

it("puts every word in a segment or the unused lines, unless it is in a table's header", () => {
  fc.assert(
    fc.property(planTextArbitrary, (text) => {
      const bodyText = text.replace(/^(?=.*[\t|;,]).*(?:Time|Duration).*$/gm, '');

      const output = JSON.stringify(parsePlanText(bodyText));

      expect(bodyText.match(/Zq\w+/g)?.filter((word) => !output.includes(word)) ?? []).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('reads back any list of titles and minutes, in each notation', () => {
  const segmentArbitrary = fc.record({
    title: fc.constantFrom('Starter', 'Chapter 12', 'Think, pair, share', 'Übung', '复习', 'Q&A'),
    plannedMinutes: fc.integer({ min: 1, max: 120 }),
  });
  const notationArbitrary = fc.constantFrom(
    'T (M min)',
    '- T - M mins',
    'M minutes: T',
    '## T\nTime: M min',
    'T\tM min',
    '| M min | T |',
  );

  fc.assert(
    fc.property(
      fc.array(segmentArbitrary, { minLength: 1 }),
      notationArbitrary,
      (segments, notation) => {
        const lines = segments.map(({ title, plannedMinutes }) =>
          notation.replace('M', String(plannedMinutes)).replace(/\bT\b/, title),
        );

        expect(parsePlanText(lines.join('\n')).segments).toMatchObject(segments);
      },
    ),
    RUN_OPTIONS,
  );
});
