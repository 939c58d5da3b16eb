import type { Page } from '@playwright/test';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openPreview, setFailure } from '../support/preview';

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
