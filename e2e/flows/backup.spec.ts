import { chooseBackupFile, downloadBackup } from '../support/backupActions';
import { expect, test } from '../support/fixtures';
import { getButton, openPreview, selectTab } from '../support/preview';

test('a backup brings the lessons back after Delete all data', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await selectTab(page, 'Settings');
  await getButton(page, 'Back up lessons').click();
  const backupText = await downloadBackup(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('No lessons yet')).toBeVisible();

  await selectTab(page, 'Settings');
  await getButton(page, 'Restore from a backup').click();
  await chooseBackupFile(page, backupText);
  await getButton(page, 'Done').click();
  await selectTab(page, 'Lessons');

  await expect(page.getByText('Food webs')).toBeVisible();
});
