import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, openLesson, openPreview } from '../support/preview';

test('an empty plan and a new segment', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Energy stores');
  await captureScreen(page, 'planning/plan-empty');

  await getButton(page, 'Add segment').click();
  await getTextbox(page, 'Minutes').fill('7.5');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a whole number from 1 to 120')).toBeVisible();
  await captureScreen(page, 'planning/segment-invalid');
});

test('the segment editor', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Particles and diffusion');
  await getButton(page, /^Diffusion stations, 20 min/).click();
  await expect(page.getByText('Edit segment')).toBeVisible();
  await captureScreen(page, 'planning/segment-editor', OTHER_VIEWPORTS);

  await getButton(page, 'Delete segment').click();
  await captureScreen(page, 'planning/segment-delete');
});
