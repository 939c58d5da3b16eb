import { execFileSync } from 'node:child_process';

/** Evaluates `expression` in a new process, because a Jest worker cannot change its time zone. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { parseCalendarDate, toCalendarDate } = require(${JSON.stringify(require.resolve('@/domain/time'))});
    console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

// UTC-11, a zone whose daylight-saving change skips midnight, and UTC+14.
describe.each(['Pacific/Pago_Pago', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    it('round-trips a calendar date', () => {
      const dates = ['2027-01-01', '2027-09-05', '2028-02-29'];

      const roundTrippedDates = evaluateInTimeZone(
        timeZone,
        `${JSON.stringify(dates)}.map(parseCalendarDate).map(toCalendarDate)`,
      );

      expect(roundTrippedDates).toEqual(dates);
    });

    it('gives the first and last minute of a day the same date', () => {
      const dates = evaluateInTimeZone(
        timeZone,
        '[new Date(2027, 0, 11, 0, 0), new Date(2027, 0, 11, 23, 59)].map(toCalendarDate)',
      );

      expect(dates).toEqual(['2027-01-11', '2027-01-11']);
    });
  },
);
