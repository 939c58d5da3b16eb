import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, openLesson, openPreview, setFailure } from '../support/preview';

test('a fresh install and the New lesson sheet', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('No lessons yet')).toBeVisible();
  await captureScreen(page, 'lessons/list-empty', OTHER_VIEWPORTS);

  await getButton(page, 'New lesson').click();
  await getButton(page, 'Create blank').click();
  await expect(page.getByText('Enter a title')).toBeVisible();
  await captureScreen(page, 'lessons/new-invalid');

  await getTextbox(page, 'Title').fill('Fractions');
  await setFailure(page, 'writes');
  await getButton(page, 'Create blank').click();
  await expect(page.getByText(/^Couldn't save/)).toBeVisible();
  await captureScreen(page, 'lessons/new-failed', OTHER_VIEWPORTS);

  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'lessons/new-discard');
});

test('the lessons list', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await expect(page.getByText('Food webs')).toBeVisible();
  await captureScreen(page, 'lessons/list', OTHER_VIEWPORTS);

  await page.getByRole('searchbox').fill('volcano');
  await expect(page.getByText('No lessons match')).toBeVisible();
  await captureScreen(page, 'lessons/list-no-results');

  await setFailure(page, 'reads');
  await page.getByRole('searchbox').fill('cells');
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'lessons/list-failed');
});

test('the lesson document and its menu', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Particles and diffusion');
  await captureScreen(page, 'lessons/document', OTHER_VIEWPORTS);

  await getButton(page, 'Lesson options').click();
  await captureScreen(page, 'lessons/menu');

  await getButton(page, 'Delete lesson').click();
  await expect(page.getByText(/^Delete “/)).toBeVisible();
  await captureScreen(page, 'lessons/delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Teach to another class').click();
  await expect(getButton(page, 'Use 8A')).toBeVisible();
  await captureScreen(page, 'lessons/copy');
});

test('extreme lessons', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await expect(page.getByText('Thirty stations')).toBeVisible();
  await captureScreen(page, 'lessons/list-extreme', OTHER_VIEWPORTS);

  await openLesson(page, 'Comparing primary');
  await captureScreen(page, 'lessons/document-extreme', OTHER_VIEWPORTS);
});

test('a database that cannot open', async ({ page }) => {
  await openPreview(page, { fail: 'open' });
  await expect(page.getByText("Couldn't open your lessons")).toBeVisible();
  await captureScreen(page, 'app/database-failed');
});
