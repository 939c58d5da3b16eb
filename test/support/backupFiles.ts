import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Three lessons: a reflected one with every kind of record, one marked as taught, and a draft. */
export const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-version-1.json'),
  'utf8',
);

/** Returns the text of the version 1 fixture after `edit` has changed its parsed value. */
export function editBackup(edit: (backup) => unknown) {
  const backup = JSON.parse(VERSION_1_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}
