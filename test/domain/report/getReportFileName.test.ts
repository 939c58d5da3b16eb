import fc from 'fast-check';
import { getReportFileName } from '@/domain/report';

const date = '2027-01-11';

it.each([
  ['Food webs', '8A', 'Food webs - 8A - 2027-01-11.pdf'],
  ['Food webs', '', 'Food webs - 2027-01-11.pdf'],
  ['../a/b: c?', '7B/7C', 'a b c - 7B 7C - 2027-01-11.pdf'],
  ['.hidden', '', 'hidden - 2027-01-11.pdf'],
  ['???', '', '2027-01-11.pdf'],
  ['50% of #1', '', '50 of 1 - 2027-01-11.pdf'],
  ['水的三态 💧 حالات', '五年级', '水的三态 💧 حالات - 五年级 - 2027-01-11.pdf'],
  ['report\u202Efdp', '', 'report fdp - 2027-01-11.pdf'],
])('names the title %j and the class %j as %j', (title, className, expectedName) => {
  expect(getReportFileName({ title, className, date })).toBe(expectedName);
});

it('stays within 255 bytes for the longest title and class', () => {
  const text = '水'.repeat(120);

  const fileName = getReportFileName({ title: text, className: text, date });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('returns one visible, URI-encodable path segment for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: 'binary-ascii', maxLength: 120 }),
  );

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, className) => {
      const fileName = getReportFileName({ title, className, date });

      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\u0000-\u001F]*2027-01-11\.pdf$/);
      expect(() => encodeURIComponent(fileName)).not.toThrow();
    }),
    { seed: 1 },
  );
});
