import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openLesson, openPreview } from '../support/preview';

test('lessons list, empty', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('No lessons yet')).toBeVisible();
  await captureScreen(page, 'lessons/list-empty', OTHER_VIEWPORTS);
  await getButton(page, 'New lesson').click();
  await captureScreen(page, 'lessons/new');
});

test('lessons list and document', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await expect(page.getByText('Food webs')).toBeVisible();
  await captureScreen(page, 'lessons/list', OTHER_VIEWPORTS);
  await openLesson(page, 'Particles and diffusion');
  await captureScreen(page, 'lessons/document', OTHER_VIEWPORTS);
  await getButton(page, /^Diffusion stations/).click();
  await captureScreen(page, 'planning/segment-editor', OTHER_VIEWPORTS);
});
