import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { dragVertically } from '../support/gestures';
import { getButton, getTextbox, openLesson, openPreview, setFailure } from '../support/preview';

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

  await setFailure(page, 'writes');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Couldn't save/)).toBeVisible();
  await getButton(page, 'Duplicate segment').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning/segment-failed');

  await getButton(page, 'Delete segment').click();
  await captureScreen(page, 'planning/segment-delete');
});

test('a plan of 30 segments', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openLesson(page, 'Thirty stations');
  await page.getByTestId('drag-handle-10').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning/plan-extreme', OTHER_VIEWPORTS);
});

test('a move that cannot be saved', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openLesson(page, 'Thirty stations');
  await setFailure(page, 'writes');
  await dragVertically(page.getByTestId('drag-handle-2'), -90);
  await expect(page.getByText("Couldn't save the new order.")).toBeVisible();
  await captureScreen(page, 'planning/move-failed');
});
