/** The fake clock's time at the start of each test: 09:10 local time on `TEST_TODAY`. */
export const TEST_NOW_MS = new Date(2027, 0, 11, 9, 10).getTime();
export const TEST_TODAY = '2027-01-11';
