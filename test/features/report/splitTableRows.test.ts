import { splitTableRows } from '@/features/report/pdf/splitTableRows';

function createRows(rowCount: number, row = {}) {
  return Array.from({ length: rowCount }, (_, index) => ({
    title: `Segment ${index + 1}`,
    note: '',
    ...row,
  }));
}

function getRowCounts(rows) {
  return splitTableRows(rows).map((tableRows) => tableRows.length);
}

it('keeps twelve short rows in one table', () => {
  expect(getRowCounts(createRows(12))).toEqual([12]);
});

it('starts a new table after every twelve short rows', () => {
  expect(getRowCounts(createRows(30))).toEqual([12, 12, 6]);
});

it('keeps every row in order', () => {
  const rows = createRows(30);

  expect(splitTableRows(rows).flat()).toEqual(rows);
});

it('counts the wrapped lines of a title', () => {
  expect(getRowCounts(createRows(12, { title: 'a'.repeat(80) }))).toEqual([6, 6]);
});

it('counts the line breaks of a note', () => {
  expect(getRowCounts(createRows(6, { note: 'a\n\nb\nc' }))).toEqual([4, 2]);
});

it('gives a row with a page-long note its own table', () => {
  const rows = [...createRows(2), ...createRows(1, { note: 'a'.repeat(5000) }), ...createRows(2)];

  expect(getRowCounts(rows)).toEqual([2, 1, 2]);
});
