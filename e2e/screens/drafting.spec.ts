import { generateDraft, openDraftScreen } from '../support/aiActions';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, openLesson, openPreview, setFailure } from '../support/preview';

test('draft form and preview', async ({ page }) => {
  await openPreview(page);
  await openDraftScreen(page);
  await expect(page.getByRole('heading', { name: 'Draft with AI' })).toBeVisible();
  await captureScreen(page, 'drafting/form', OTHER_VIEWPORTS);
  await generateDraft(page);
  await expect(page.getByText('Your draft is ready')).toBeVisible();
  await captureScreen(page, 'drafting/preview', OTHER_VIEWPORTS);
  await setFailure(page, 'writes');
  await getButton(page, 'Accept').click();
  await expect(page.getByText(/Your draft is still here/)).toBeVisible();
  await captureScreen(page, 'drafting/save-failed');
});

test('draft in progress', async ({ page }) => {
  await openPreview(page, { model: 'slow' });
  await openDraftScreen(page);
  await generateDraft(page);
  await captureScreen(page, 'drafting/outlining');
  await expect(page.getByText(/^Put your hand up/)).toBeVisible();
  await captureScreen(page, 'drafting/writing', OTHER_VIEWPORTS);
});

test('draft failed and invalid input', async ({ page }) => {
  await openPreview(page, { model: 'malformed' });
  await openDraftScreen(page);
  await generateDraft(page);
  await expect(page.getByText("Couldn't build a plan, try again")).toBeVisible();
  await captureScreen(page, 'drafting/failed');
  await getTextbox(page, 'Learning intentions').fill('');
  await getTextbox(page, 'Target minutes').fill('200');
  await generateDraft(page);
  await expect(page.getByText('Enter a whole number from 10 to 180')).toBeVisible();
  await captureScreen(page, 'drafting/invalid');
});

test('draft unavailable', async ({ page }) => {
  await openPreview(page, { model: 'unavailable' });
  await openDraftScreen(page);
  await expect(page.getByText("On-device AI isn't available on this device")).toBeVisible();
  await captureScreen(page, 'drafting/unavailable', OTHER_VIEWPORTS);
});

test('draft of an extreme lesson that has a plan', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openLesson(page, 'Comparing primary');
  await getButton(page, 'Lesson options').click();
  await getButton(page, 'Draft with AI').click();
  await expect(getButton(page, 'Generate')).toBeVisible();
  await captureScreen(page, 'drafting/form-extreme', OTHER_VIEWPORTS);
  await generateDraft(page);
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Replace the plan')).toBeVisible();
  await captureScreen(page, 'drafting/add-or-replace');
});
