import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, openLesson, openPreview } from '../support/preview';

const NOTE = 'Half the class was still copying.';

test('a double tap on a rating leaves the segment unrated', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Food webs');

  await page.getByRole('radio', { name: 'Food chain recap: 4' }).dblclick();
  await page.getByRole('radio', { name: 'Remove a species: 2' }).click();

  await expect(page.getByText('1 of 5')).toBeVisible();
  await expect(getButton(page, 'Reflect on Food chain recap, Not rated')).toBeVisible();
});

test('a note typed just before leaving survives a restart', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Food webs');
  await getButton(page, /^Reflect on Copy the pond web/).click();

  await getTextbox(page, 'Notes').pressSequentially(NOTE);
  await getButton(page, 'Next segment').click();
  await expect(page.getByText('Segment 4 of 5')).toBeVisible();
  await page.reload();
  await openLesson(page, 'Food webs');
  await getButton(page, /^Reflect on Copy the pond web/).click();

  await expect(getTextbox(page, 'Notes')).toHaveValue(NOTE);
});
