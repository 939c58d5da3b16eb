import { parse } from 'papaparse';
import { isBlankOrRule, removeFormatting } from '../text/planLines';

export const DELIMITERS = ['\t', '|', ';', ','] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface TableRow {
  /** Without formatting. The lines of a cell are joined by `\n`. */
  cells: string[];
  /** The row as one line. */
  text: string;
}

/**
 * True if every cell that opens with a quotation mark closes with one. Papa Parse reports this too,
 * but only after searching the rest of the line again at each stray mark, in quadratic time.
 */
function areQuotesBalanced(text: string, delimiter: Delimiter): boolean {
  const boundary = `[\\n${delimiter}]`;
  const quotedCell = new RegExp(`(?:^|${boundary})"([^"]*(?:""[^"]*)*" *(?=${boundary}|$))?`, 'g');
  return [...text.matchAll(quotedCell)].every(([, closedText]) => closedText !== undefined);
}

function splitCells(text: string, delimiter: Delimiter): string[][] {
  const options = { delimiter, newline: '\n' } as const;
  if (delimiter !== '|' && areQuotesBalanced(text, delimiter)) {
    return parse<string[]>(text, options).data;
  }
  // Markdown and word processors do not quote cells, so there a quotation mark is text.
  const unquotedText = delimiter === '|' ? text.replace(/^ {0,8}\|/gm, '') : text;
  return parse<string[]>(unquotedText, { ...options, fastMode: true }).data;
}

function cleanCell(cell: string): string {
  // Papa Parse keeps the quotation marks of a cell that starts with a space.
  const lines = cell
    .replace(/^ "([^"]*)"$/, '$1')
    .split(/\n|<br ?\/?>/i)
    .filter((line) => !isBlankOrRule(line));
  return lines.map(removeFormatting).join('\n');
}

/** Returns the rows of `text` that have content. Its line breaks must be `\n`. */
export function readRows(text: string, delimiter: Delimiter): TableRow[] {
  const displayedDelimiter = delimiter === '\t' || delimiter === '|' ? ' | ' : delimiter;
  return splitCells(text, delimiter)
    .map((cells) => ({
      cells: cells.map(cleanCell),
      text: removeFormatting(cells.filter((cell) => !isBlankOrRule(cell)).join(displayedDelimiter)),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}
