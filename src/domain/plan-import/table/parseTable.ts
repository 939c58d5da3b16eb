import { MAX_SEGMENT_COUNT } from '../../limits';
import type { PlanDraft, SegmentDraft } from '../planDraft';
import { getWords } from '../text/characters';
import { parseLines } from '../text/planLines';
import { DESCRIPTION_WORDS, isTimeLabel, isTotalLabel } from '../text/planWords';
import { findTableLayout, type TableLayout } from './findTableLayout';
import { parseTimeCell } from './parseTimeCell';
import { type Delimiter, DELIMITERS, readRows, type TableRow } from './readRows';

export interface TableDraft extends PlanDraft, Pick<TableLayout, 'hasTimeEvidence'> {
  hasHeader: boolean;
}

const MAX_LABEL_LENGTH = 40;

/** Returns each column's prefix in the activity. A table with one column of details needs none. */
function getColumnLabels(header: TableRow | undefined, layout: TableLayout): string[] {
  const names = (header?.cells ?? []).map((cell, index) =>
    index === layout.titleColumnIndex || layout.numericColumnIndexes.has(index) ? '' : cell,
  );
  if (names.filter(Boolean).length < 2) return [];
  return names.map((name) =>
    name.length > MAX_LABEL_LENGTH || getWords(name).every((word) => DESCRIPTION_WORDS.has(word))
      ? ''
      : `${name.replace(/:$/, '')}: `,
  );
}

function getDetailLines(
  { cells }: TableRow,
  layout: TableLayout,
  labels: readonly string[],
): string[] {
  return cells.flatMap((cell, index) => {
    const isNumber = layout.numericColumnIndexes.has(index) && parseTimeCell(cell) !== null;
    if (cell === '' || isNumber || index === layout.titleColumnIndex) return [];
    return `${labels[index] ?? ''}${cell}`.split('\n');
  });
}

function createSegment(
  titleCell: string,
  detailLines: string[],
  minutes: number,
): SegmentDraft | null {
  const [firstLine = '', ...activityLines] = [
    ...titleCell.split('\n').filter(Boolean),
    ...detailLines,
  ];
  const title = parseLines(firstLine)[0]?.content;
  return title && !isTimeLabel(title) ? { title, minutes, activityLines } : null;
}

function parseDelimitedText(text: string, delimiter: Delimiter): TableDraft | null {
  const rows = readRows(text, delimiter);
  const layout = findTableLayout(rows);
  if (!layout) return null;
  const { headerIndex, rowMinutes, titleColumnIndex, hasTimeEvidence } = layout;
  const hasHeader = headerIndex !== -1;
  const header = rows[headerIndex];
  const labels = getColumnLabels(header, layout);
  const lastTimedIndex = rowMinutes.map((minutes) => minutes !== null).lastIndexOf(true);

  const table: TableDraft = { segments: [], unusedLines: [], hasHeader, hasTimeEvidence };
  let current: SegmentDraft | null = null;
  let hasLooseLines = !hasHeader;
  for (const [index, row] of rows.entries()) {
    if (row.text === header?.text) continue;
    const minutes = rowMinutes[index] ?? null;
    const titleCell = row.cells[titleColumnIndex] ?? '';
    const detailLines = getDetailLines(row, layout, labels);
    const isTotal = row.cells.some(isTotalLabel) || isTotalLabel(row.text);
    // A line with no time and too few cells is a further paragraph of a cell, or follows the table.
    const isLooseLine = row.cells.length === 1 || (!hasHeader && !row.cells.some(parseTimeCell));
    if (minutes !== null) {
      current = createSegment(titleCell, detailLines, minutes);
      if (current) table.segments.push(current);
    } else if (current && !isTotal && isLooseLine && (index < lastTimedIndex || hasLooseLines)) {
      hasLooseLines = true;
      current.activityLines.push(...parseLines(row.text).map((line) => line.text));
    } else if (current && !isTotal && !isLooseLine && titleCell === '' && detailLines.length > 0) {
      for (const line of detailLines) current.activityLines.push(line);
    } else {
      current = null;
    }
    if (!current) table.unusedLines.push(row.text);
  }

  // Commas and semicolons are also punctuation, so without a header most lines must be rows.
  const minRowCount = delimiter === ',' || delimiter === ';' ? Math.max(rows.length / 3, 2) : 1;
  const requiredRowCount = hasHeader ? 1 : Math.max(minRowCount, hasTimeEvidence ? 1 : 2);
  return table.segments.length >= requiredRowCount ? table : null;
}

/** Parses a table with the delimiter that gives the most segments. Null if `text` holds none. */
export function parseTable(text: string): TableDraft | null {
  const tables: TableDraft[] = [];
  for (const delimiter of DELIMITERS) {
    const table = text.includes(delimiter) && parseDelimitedText(text, delimiter);
    if (!table) continue;
    // The text will be refused, so the other delimiters need not be tried.
    if (table.segments.length > MAX_SEGMENT_COUNT) return table;
    tables.push(table);
  }
  return (
    tables.sort(
      (a, b) => Number(b.hasHeader) - Number(a.hasHeader) || b.segments.length - a.segments.length,
    )[0] ?? null
  );
}
