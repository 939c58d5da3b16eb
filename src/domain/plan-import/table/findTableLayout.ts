import { getWords, hasLetter } from '../text/characters';
import { isTotalLabel, TITLE_HEADER_WORDS } from '../text/planWords';
import { getTimeHeaderKind } from './getTimeHeaderKind';
import { type CellTime, parseTimeCell, removeTimeNote } from './parseTimeCell';
import type { TableRow } from './readRows';
import { readTimeColumn } from './readTimeColumn';

export interface TableLayout {
  /** -1 if the table has no header row. */
  headerIndex: number;
  /** The minutes of each row, or null for a row that gives none. */
  rowMinutes: (number | null)[];
  titleColumnIndex: number;
  /** The columns of times and row numbers, which are left out of the activity. */
  numericColumnIndexes: Set<number>;
  /** False if nothing but their position suggests that the numbers are minutes. */
  hasTimeEvidence: boolean;
}

interface Column {
  index: number;
  header: string;
  /** One for each row. Empty for the rows that are not in the table's body. */
  cells: string[];
  /** The time of each of `cells`. */
  cellTimes: (CellTime | null)[];
  /** `cellTimes` without the nulls. */
  times: CellTime[];
}

/** Bounds the search for the time and title columns. Later cells still reach the activity. */
const MAX_COLUMN_COUNT = 20;

/** Returns the index of the last row above the first times that has a header of a time column. */
function findHeaderIndex(rows: readonly TableRow[]): number {
  let headerIndex = -1;
  let timeColumnIndexes: number[] = [];
  for (const [rowIndex, { cells }] of rows.entries()) {
    if (timeColumnIndexes.some((index) => parseTimeCell(removeTimeNote(cells[index] ?? ''))))
      return headerIndex;
    const firstCells = cells.slice(0, MAX_COLUMN_COUNT);
    const indexes = firstCells.flatMap((cell, index) => (getTimeHeaderKind(cell) ? index : []));
    if (indexes.length > 0 && cells.length > 1 && !firstCells.some(parseTimeCell)) {
      headerIndex = rowIndex;
      timeColumnIndexes = indexes;
    }
  }
  return -1;
}

function readColumns(rows: readonly TableRow[], headerIndex: number): Column[] {
  const bodyRows = rows.map(({ cells }, index) =>
    index > headerIndex && cells.length > 1 && !cells.some(isTotalLabel) ? cells : [],
  );
  const columnCount = bodyRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_column, index) => {
    const header = rows[headerIndex]?.cells[index] ?? '';
    const rawCells = bodyRows.map((rowCells) => rowCells[index] ?? '');
    const cells = getTimeHeaderKind(header) ? rawCells.map(removeTimeNote) : rawCells;
    const cellTimes = cells.map(parseTimeCell);
    return { index, header, cells, cellTimes, times: cellTimes.filter((time) => time !== null) };
  });
}

function isClockColumn({ times }: Column): boolean {
  return times.length > 0 && times.every(({ clockTime }) => clockTime);
}

function hasUnits({ times }: Column): boolean {
  return times.some(({ clockTime, duration }) => clockTime ?? duration?.certainty !== 'unitless');
}

function isRowNumberColumn(column: Column): boolean {
  const numbers = column.times.map(({ duration }) => duration?.minutes);
  return (
    numbers.length > 0 &&
    !hasUnits(column) &&
    numbers.every((number, index) => number === index + 1)
  );
}

/** Joins a start column and the end column after it into one column of ranges. */
function joinRangeColumns(columns: readonly Column[]): Column[] {
  return columns.map((column) => {
    const next = columns[column.index + 1];
    const end =
      getTimeHeaderKind(column.header) === 'start'
        ? columns.find(({ header }) => getTimeHeaderKind(header) === 'end')
        : column.header === '' && next && isClockColumn(column) && isClockColumn(next) && next;
    if (!end) return column;
    const cells = column.cells.map((cell, index) =>
      [cell, end.cells[index]].filter(Boolean).join('-'),
    );
    return { ...column, cells, cellTimes: cells.map(parseTimeCell) };
  });
}

/** Prefers a column of durations to one of clock times, whose last row may have no end. */
function findTimeColumn(columns: readonly Column[], hasHeader: boolean): Column | undefined {
  const candidates = joinRangeColumns(columns).filter(
    (column) =>
      column.times.length > 0 &&
      getTimeHeaderKind(column.header) !== 'end' &&
      (hasHeader ? getTimeHeaderKind(column.header) : !isRowNumberColumn(column)),
  );
  const getRank = (column: Column): number => {
    if (hasHeader && getTimeHeaderKind(column.header) === 'duration') return 3;
    if (isClockColumn(column)) return 1;
    return hasUnits(column) ? 2 : 0;
  };
  const maxTimeCount = Math.max(...candidates.map(({ times }) => times.length));
  return candidates
    .filter(({ times }) => times.length > maxTimeCount / 2)
    .sort((a, b) => getRank(b) - getRank(a))[0];
}

function findTitleColumn(
  columns: readonly Column[],
  rowMinutes: readonly (number | null)[],
): Column | undefined {
  const textColumns = columns.filter(({ cells }) =>
    cells.some((cell, index) => rowMinutes[index] !== null && hasLetter(cell)),
  );
  const namedColumns = TITLE_HEADER_WORDS.flatMap((words) =>
    textColumns.filter(({ header }) => getWords(header).some((word) => words.has(word))),
  );
  return namedColumns[0] ?? textColumns[0];
}

/** Finds the header, time and title of a table. Null if `rows` have no time or no title column. */
export function findTableLayout(rows: readonly TableRow[]): TableLayout | null {
  const headerIndex = findHeaderIndex(rows);
  const columns = readColumns(rows, headerIndex);
  const timeColumn = findTimeColumn(columns, headerIndex !== -1);
  if (!timeColumn) return null;

  const rowMinutes = readTimeColumn(timeColumn.cellTimes, timeColumn.header);
  const isNumeric = (column: Column): boolean =>
    column.index === timeColumn.index ||
    isRowNumberColumn(column) ||
    isClockColumn(column) ||
    (column.times.length > 0 && getTimeHeaderKind(column.header) !== null);
  const titleColumn = findTitleColumn(
    columns.filter((column) => !isNumeric(column)),
    rowMinutes,
  );
  const hasTimeEvidence = headerIndex !== -1 || hasUnits(timeColumn);
  // Bare numbers under a header that names no time are something else, such as marks.
  const hasOtherHeader = hasLetter(
    timeColumn.cells[rowMinutes.findIndex((minutes) => minutes !== null) - 1] ?? '',
  );
  if (!titleColumn || (!hasTimeEvidence && hasOtherHeader)) return null;

  const numericColumnIndexes = new Set(columns.filter(isNumeric).map(({ index }) => index));
  return {
    headerIndex,
    rowMinutes,
    titleColumnIndex: titleColumn.index,
    numericColumnIndexes,
    hasTimeEvidence,
  };
}
