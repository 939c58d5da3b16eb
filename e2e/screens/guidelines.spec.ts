import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openLesson, openPreview, selectTab } from '../support/preview';

test('Guidelines tab and checkpoint detail', async ({ page }) => {
  await openPreview(page);
  await selectTab(page, 'Guidelines');
  await expect(getButton(page, /^7\.1 /)).toBeVisible();
  await captureScreen(page, 'guidelines/browse', OTHER_VIEWPORTS);

  await page.getByText('Whose words are these?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guidelines/attribution');

  await getButton(page, /^7\.2 /).click();
  await expect(page.getByText('Try tomorrow')).toBeVisible();
  await captureScreen(page, 'guidelines/detail', OTHER_VIEWPORTS);
});

test('Guidelines search', async ({ page }) => {
  await openPreview(page);
  await selectTab(page, 'Guidelines');
  const searchBox = page.getByRole('searchbox', { name: 'Search by word or number' });

  await searchBox.fill('whiteboard');
  await expect(page.getByText('2 checkpoints found')).toBeVisible();
  await captureScreen(page, 'guidelines/search');

  await searchBox.fill('zebra');
  await expect(page.getByText('No checkpoints match')).toBeVisible();
  await captureScreen(page, 'guidelines/no-results');
});

test('checkpoint field and picker', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Particles and diffusion');
  await getButton(page, /^Diffusion stations/).click();
  await getButton(page, 'Link checkpoints').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guidelines/field');

  await getButton(page, 'Link checkpoints').click();
  await page.getByRole('checkbox', { name: /^7\.3 / }).click();
  await expect(page.getByText('Linked: 7.1, 2.5, 7.3')).toBeVisible();
  await captureScreen(page, 'guidelines/picker', OTHER_VIEWPORTS);
});
