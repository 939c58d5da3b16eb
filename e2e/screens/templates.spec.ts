import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openLesson, openPreview, setFailure } from '../support/preview';

test('template picker, preview and failed save', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Energy stores');
  await getButton(page, 'Use a template').click();
  await expect(page.getByText('Fitted to 60 min')).toBeVisible();
  await captureScreen(page, 'templates/picker', OTHER_VIEWPORTS);

  await getButton(page, /^Gradual release,/).click();
  await expect(page.getByText('5 segments · 60 min')).toBeVisible();
  await captureScreen(page, 'templates/preview', OTHER_VIEWPORTS);

  await setFailure(page, 'writes');
  await getButton(page, 'Use this template').click();
  await expect(page.getByText("Couldn't add the template")).toBeVisible();
  await captureScreen(page, 'templates/save-failed');

  await setFailure(page, 'none');
  await getButton(page, 'Use this template').click();
  await expect(getButton(page, /^Exit ticket, 7 min/)).toBeVisible();
});

test('template for a lesson that has segments, where AI is unavailable', async ({ page }) => {
  await openPreview(page, { samples: 'typical', model: 'unavailable' });
  await openLesson(page, 'Particles and diffusion');
  await getButton(page, 'Lesson options').click();
  await getButton(page, 'Draft with AI').click();
  await expect(getButton(page, 'Back to the lesson')).toBeVisible();
  await captureScreen(page, 'drafting/unavailable-with-plan');

  await getButton(page, 'Use a template').click();
  await getButton(page, /^5E inquiry,/).click();
  await expect(page.getByText(/^These go after the \d+ segments/)).toBeVisible();
  await captureScreen(page, 'templates/append', OTHER_VIEWPORTS);

  await getButton(page, 'Use this template').click();
  await expect(getButton(page, /^Engage, \d+ min/)).toBeVisible();
});
