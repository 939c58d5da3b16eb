import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openPreview, setFailure } from '../support/preview';
import { openReportPreview } from '../support/reportPdf';

test('report preview', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openReportPreview(page, 'Diffusion in liquids');
  await captureScreen(page, 'report/preview', OTHER_VIEWPORTS);

  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await page.getByRole('switch', { name: 'Include learners affected' }).click();
  await page.getByText('Segment', { exact: true }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'report/preview-segments', OTHER_VIEWPORTS);

  await page
    .getByText(/not affiliated with/)
    .last()
    .evaluate((node) => node.scrollIntoView());
  await setFailure(page, 'writes');
  await getButton(page, 'Save to Files').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'report/preview-failed');

  await setFailure(page, 'none');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Report saved')).toBeVisible();
  await captureScreen(page, 'report/preview-saved');
});

for (const [name, samples, titlePrefix] of [
  ['unrated', 'typical', 'Food webs'],
  ['no-segments', 'typical', 'Energy stores'],
  ['long-titles', 'extreme', 'Comparing primary'],
  ['thirty-segments', 'extreme', 'Thirty stations'],
  ['other-scripts', 'extreme', '水的三态'],
] as const) {
  test(`report preview, ${name}`, async ({ page }) => {
    await openPreview(page, { samples });
    await openReportPreview(page, titlePrefix);
    await captureScreen(page, `report/preview-${name}`);
  });
}
