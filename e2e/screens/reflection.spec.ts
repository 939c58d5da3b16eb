import type { Page } from '@playwright/test';
import type { DevOptions } from '../../dev/devOptions';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getTextbox,
  openLesson,
  openPreview,
  selectTab,
  setFailure,
} from '../support/preview';

async function openReflect(page: Page, title: string, samples: DevOptions['samples'] = 'typical') {
  await openPreview(page, { samples });
  await page.getByRole('searchbox').fill(title);
  await openLesson(page, title);
  await scrollToHeading(page, 'Reflect');
}

/** Scrolls the heading to just below the lesson's section control. */
async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '64px';
    heading.scrollIntoView({ block: 'start' });
  });
}

function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).last();
}

test('Reflect, while rating', async ({ page }) => {
  await openReflect(page, 'Food webs');
  await captureScreen(page, 'reflection/unrated');

  await getRadio(page, 'Food chain recap: 5').click();
  await getRadio(page, 'From chains to webs: 2').click();
  await expect(page.getByText('2 of 5')).toBeVisible();
  await selectTab(page, 'Reflect');
  await captureScreen(page, 'reflection/rating', OTHER_VIEWPORTS);

  await setFailure(page, 'writes');
  await getRadio(page, 'From chains to webs: 3').click();
  await expect(page.getByText("Couldn't save that change.")).toBeVisible();
  await captureScreen(page, 'reflection/rating-failed');
});

test('Reflect, completed', async ({ page }) => {
  await openReflect(page, 'Diffusion in liquids');
  await scrollToHeading(page, 'Quick checks');
  await captureScreen(page, 'reflection/quick-checks', OTHER_VIEWPORTS);

  await scrollToHeading(page, 'Barriers');
  await captureScreen(page, 'reflection/barriers-and-summary', OTHER_VIEWPORTS);
});

test('Reflect, before teaching', async ({ page }) => {
  await openReflect(page, 'Particles and diffusion');
  await captureScreen(page, 'reflection/draft', OTHER_VIEWPORTS);
});

test('Reflect, for a lesson marked as taught', async ({ page }) => {
  await openReflect(page, 'Particles and diffusion');
  await getButton(page, 'Mark as taught').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as taught' }).click();
  await expect(page.getByText('How engaged were they?')).toBeVisible();
  await scrollToHeading(page, 'Reflect');
  await captureScreen(page, 'reflection/not-timed', OTHER_VIEWPORTS);
});

test('a segment that was not taught', async ({ page }) => {
  await openReflect(page, 'Photosynthesis');
  await page.getByRole('checkbox', { name: 'Quick quiz: Not taught' }).click();
  await expect(page.getByText('3 of 4')).toBeVisible();
  await scrollToHeading(page, 'How engaged were they?');
  await captureScreen(page, 'reflection/not-taught', OTHER_VIEWPORTS);

  await getButton(page, /^Reflect on Quick quiz/).click();
  await expect(page.getByRole('switch', { name: 'Not taught' })).toBeChecked();
  await captureScreen(page, 'reflection/segment-not-taught');
});

test('segment detail', async ({ page }) => {
  await openReflect(page, 'Diffusion in liquids');
  await getButton(page, /^Reflect on How particles move/).click();
  await expect(page.getByText('Segment 2 of 5')).toBeVisible();
  await captureScreen(page, 'reflection/segment', OTHER_VIEWPORTS);

  await setFailure(page, 'writes');
  await getTextbox(page, 'Notes').fill('Half the class was still copying the diagram.');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'reflection/segment-save-failed');

  await getButton(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'reflection/segment-discard');
});

test('summary editor', async ({ page }) => {
  await openReflect(page, 'Food webs');
  await scrollToHeading(page, 'Barriers');
  await captureScreen(page, 'reflection/summary-empty');

  await getButton(page, /^What worked/).click();
  await getTextbox(page, 'What worked').fill('Removing a species started real arguments.');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await captureScreen(page, 'reflection/summary', OTHER_VIEWPORTS);

  await getTextbox(page, 'My next step').fill('Less copying. '.repeat(400));
  await expect(page.getByText(/^Use 5,000 characters or fewer/)).toBeVisible();
  await captureScreen(page, 'reflection/summary-too-long');
});

test('barrier editor, new', async ({ page }) => {
  await openReflect(page, 'Food webs');
  await getButton(page, 'Add barrier').click();
  await expect(page.getByText('New barrier')).toBeVisible();
  await captureScreen(page, 'reflection/barrier-new');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Fill this in to continue')).toBeVisible();
  await captureScreen(page, 'reflection/barrier-invalid');

  await getTextbox(page, 'What got in the way?').fill('Copying the web took too long.');
  await setFailure(page, 'writes');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Couldn't save\./)).toBeVisible();
  await captureScreen(page, 'reflection/barrier-save-failed');
});

test('barrier editor, stored', async ({ page }) => {
  await openReflect(page, 'Diffusion in liquids');
  await getButton(page, /New vocabulary arrived/).click();
  await page.getByRole('checkbox', { name: /^Keep a word bank/ }).click();
  await captureScreen(page, 'reflection/barrier', OTHER_VIEWPORTS);

  await getButton(page, 'Delete barrier').click();
  await expect(page.getByText('Delete this barrier?')).toBeVisible();
  await captureScreen(page, 'reflection/barrier-delete');
});

test('Reflect, with 30 segments and 20 long barriers', async ({ page }) => {
  await openReflect(page, 'Thirty stations', 'extreme');
  await captureScreen(page, 'reflection/extreme');

  await scrollToHeading(page, 'Quick checks');
  await captureScreen(page, 'reflection/extreme-barriers');
});

test('Reflect, in other scripts', async ({ page }) => {
  await openReflect(page, '水的三态', 'extreme');
  await captureScreen(page, 'reflection/other-scripts');
});
