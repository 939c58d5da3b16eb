import type { LessonDetails } from '../lesson';
import { normalizeSingleLineText, truncateText } from '../text';

/** Characters that a file system or a URI reserves, and controls that reorder displayed text. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#\u202A-\u202E\u2066-\u2069]/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** At 3 UTF-8 bytes for each code unit, the whole name stays within the limit of 255 bytes. */
const MAX_TITLE_LENGTH = 52;
const MAX_CLASS_NAME_LENGTH = 24;

function sanitizeNamePart(text: string, maxLength: number): string {
  const safeText = normalizeSingleLineText(text.replace(RESERVED_CHARACTERS, ' '));
  return truncateText(safeText.replace(OUTER_DOTS_AND_SPACES, ''), maxLength).trimEnd();
}

/** Returns a name such as "Food webs - 8A - 2027-01-11.pdf", which is always one path segment. */
export function getReportFileName({
  title,
  className,
  date,
}: Pick<LessonDetails, 'title' | 'className' | 'date'>): string {
  const parts = [
    sanitizeNamePart(title, MAX_TITLE_LENGTH),
    sanitizeNamePart(className, MAX_CLASS_NAME_LENGTH),
    date,
  ];
  return `${parts.filter(Boolean).join(' - ')}.pdf`;
}
