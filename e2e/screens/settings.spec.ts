import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { DevOptions } from '../../dev/devOptions';
import { chooseBackupFile, downloadBackup } from '../support/backupActions';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openPreview, selectTab, setFailure } from '../support/preview';

async function openSettings(page: Page, options?: Partial<DevOptions>) {
  await openPreview(page, options);
  await selectTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Chimes' })).toBeVisible();
}

/** Makes the preview's file reads after the first stay pending. */
async function suspendFileReads(page: Page) {
  await page.evaluate(() => {
    const readBuffer = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      Blob.prototype.arrayBuffer = () => new Promise(() => {});
      return readBuffer.call(this);
    };
  });
}

test('settings', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings/top', OTHER_VIEWPORTS);

  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/bottom', OTHER_VIEWPORTS);

  await getButton(page, 'About and attribution').click();
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible();
  await captureScreen(page, 'settings/about', OTHER_VIEWPORTS);
});

test('settings, chimes off and a failed change', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Chimes' }).click();
  await expect(getButton(page, 'Play the chime')).toBeHidden();
  await setFailure(page, 'writes');
  await page.getByRole('switch', { name: 'Wait for me' }).click();
  await expect(page.getByText("Couldn't save that change.")).toBeVisible();
  await captureScreen(page, 'settings/change-failed');
});

test('delete all data', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'settings/delete-all', OTHER_VIEWPORTS);

  await setFailure(page, 'writes');
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText(/Nothing has changed/)).toBeVisible();
  await captureScreen(page, 'settings/delete-all-failed');
});

test('backup, empty and failed', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Back up lessons').click();
  await expect(page.getByText('No lessons to back up yet')).toBeVisible();
  await captureScreen(page, 'backup/empty');

  await getButton(page, 'Done').click();
  await setFailure(page, 'reads');
  await getButton(page, 'Back up lessons').click();
  await expect(page.getByText("Couldn't make the backup")).toBeVisible();
  await captureScreen(page, 'backup/failed');
});

test('backup, ready and saved', async ({ page }) => {
  await openSettings(page, { samples: 'typical' });
  await getButton(page, 'Back up lessons').click();
  await expect(getButton(page, 'Save to Files')).toBeVisible();
  await captureScreen(page, 'backup/ready', OTHER_VIEWPORTS);

  await downloadBackup(page);
  await expect(page.getByText('Backup made')).toBeVisible();
  await captureScreen(page, 'backup/saved');
});

test('restore', async ({ page }) => {
  const backupText = readFileSync('test/fixtures/backup-version-1.json', 'utf8');
  await openSettings(page);
  await getButton(page, 'Restore from a backup').click();
  await captureScreen(page, 'backup/restore');

  await chooseBackupFile(page, backupText.replace('"plannedMinutes": 5', '"plannedMinutes": 0'));
  await expect(page.getByText('A lesson in this backup is damaged')).toBeVisible();
  await captureScreen(page, 'backup/restore-refused', OTHER_VIEWPORTS);

  await chooseBackupFile(page, backupText);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreen(page, 'backup/restore-done', OTHER_VIEWPORTS);
});

test('restore, in progress', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Restore from a backup').click();
  await suspendFileReads(page);
  await chooseBackupFile(page, ' '.repeat(200_000));
  await expect(page.getByText('20%')).toBeVisible();
  await captureScreen(page, 'backup/restore-progress');
});
