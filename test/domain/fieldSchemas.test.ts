import { paragraphSchema, parseMinutes } from '@/domain/fieldSchemas';

describe('parseMinutes', () => {
  it.each([
    '10',
    ' 10 ',
    '10 min',
    '10min',
    '10 MINS.',
    '10 minutes',
    '10m',
    "10'",
    '１０',
    '١٠',
    '010',
    '10\u00A0min',
  ])('reads %j as 10', (text) => {
    expect(parseMinutes(text)).toBe(10);
  });

  it.each(['', 'ten', '7.5', '7,5', '-5', '1 0', '1e1', '10-15', '1 hour', '1:30', '0x10'])(
    'rejects %j',
    (text) => {
      expect(parseMinutes(text)).toBeNull();
    },
  );
});

describe('paragraphSchema', () => {
  it('converts Windows line ends', () => {
    expect(paragraphSchema.parse('First\r\nSecond\r\n')).toBe('First\nSecond');
  });

  it('removes NUL, at which SQLite would end the text', () => {
    expect(paragraphSchema.parse('a\u0000b')).toBe('ab');
  });

  it('keeps the joiners inside an emoji', () => {
    expect(paragraphSchema.parse('👩‍🏫')).toBe('👩‍🏫');
  });

  it('rejects 5,001 characters', () => {
    expect(paragraphSchema.safeParse('a'.repeat(5001)).success).toBe(false);
  });
});
