import { sumBy } from '@/domain/collections';
import type { FormattedSegment } from '../formatReport';

type TableRow = Pick<FormattedSegment, 'title' | 'note'>;

/** Twelve one-line rows: under half a page, so a table fits even if its text is twice as wide. */
const MAX_TABLE_LINE_COUNT = 24;
const ROW_PADDING_LINE_COUNT = 1;
const TITLE_LINE_LENGTH = 32;
const NOTE_LINE_LENGTH = 90;

function estimateLineCount(text: string, lineLength: number): number {
  if (text === '') return 0;
  return sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / lineLength)));
}

function estimateRowLineCount({ title, note }: TableRow): number {
  return (
    ROW_PADDING_LINE_COUNT +
    estimateLineCount(title, TITLE_LINE_LENGTH) +
    estimateLineCount(note, NOTE_LINE_LENGTH)
  );
}

/**
 * Splits `rows` into tables that each fit on a page. WebKit, which prints on iOS, neither repeats a
 * `thead` nor keeps a row on one page, but it does keep a whole table on one.
 */
export function splitTableRows<Row extends TableRow>(rows: readonly Row[]): Row[][] {
  const tables: Row[][] = [];
  for (const row of rows) {
    const lastTable = tables.at(-1);
    if (lastTable && sumBy([...lastTable, row], estimateRowLineCount) <= MAX_TABLE_LINE_COUNT) {
      lastTable.push(row);
    } else {
      tables.push([row]);
    }
  }
  return tables;
}
