import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from './preview';

/** Presses Save to Files in the open backup sheet, and returns the file's text. */
export async function downloadBackup(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save to Files').click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

/** Picks a file that holds `text` in the open restore sheet. */
export async function chooseBackupFile(page: Page, text: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
