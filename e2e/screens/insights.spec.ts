import type { Page } from '@playwright/test';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openLesson, openPreview, setFailure } from '../support/preview';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

test('insights', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await getButton(page, 'Insights').click();
  await expect(page.getByText('Average overrun')).toBeVisible();
  await captureScreen(page, 'insights/overview', OTHER_VIEWPORTS);

  await getButton(page, 'Show figures').click();
  await captureScreen(page, 'insights/figures');
  await scrollToHeading(page, 'Overrun by intent');
  await captureScreen(page, 'insights/overrun', OTHER_VIEWPORTS);
  await selectOption(page, 'Plans');
  await scrollToHeading(page, 'Checkpoints mapped most');
  await captureScreen(page, 'insights/checkpoints', OTHER_VIEWPORTS);
});

test('insights, with too few rated and timed lessons', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openLesson(page, 'Comparing primary');
  await getButton(page, 'Mark as taught').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as taught' }).click();
  await expect(page.getByText('How engaged were they?')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Insights').click();
  await expect(page.getByText(/you have timed 2/)).toBeVisible();
  await captureScreen(page, 'insights/too-few-rated');
});

test('insights, too few lessons and a failed read', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await getButton(page, 'Insights').click();
  await selectOption(page, '8A');
  await expect(page.getByText('2 of 3 taught')).toBeVisible();
  await captureScreen(page, 'insights/too-few', OTHER_VIEWPORTS);

  await setFailure(page, 'reads');
  await selectOption(page, '7B');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'insights/read-failed');
});
