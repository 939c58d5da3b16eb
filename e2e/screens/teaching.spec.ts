import type { Page } from '@playwright/test';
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
import { setViewport } from '../support/viewport';

const PHONE = { width: 390, height: 844 };
const SHORT_PHONE = { width: 375, height: 667 };
const PHONE_LANDSCAPE = { width: 844, height: 390 };
const DISPLAY_VIEWPORTS = [{ width: 1024, height: 768 }, { width: 1920, height: 1080 }, PHONE];

async function startNextLesson(page: Page, samples: 'typical' | 'extreme' = 'typical') {
  await openPreview(page, { samples });
  await getButton(page, 'Start lesson').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}

async function openTeachSection(page: Page) {
  // The document's height can still change just after it opens, which moves the section.
  await expect(async () => {
    await selectTab(page, 'Teach');
    await expect(page.getByRole('tab', { name: 'Teach', selected: true })).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
}

async function openProjection(page: Page) {
  await getButton(page, 'Project').click();
  await setViewport(page, PHONE_LANDSCAPE);
  await expect(getButton(page, 'Show the Close button')).toBeVisible();
}

async function closeProjection(page: Page) {
  await getButton(page, 'Show the Close button').click();
  await getButton(page, 'Close').click();
}

test('Live teach', async ({ page }) => {
  await startNextLesson(page);
  await captureScreen(page, 'teaching/live-alert-offer', OTHER_VIEWPORTS);
  await getButton(page, 'No thanks').click();
  await getButton(page, 'End lesson').click();
  await captureScreen(page, 'teaching/end-dialog-discard', OTHER_VIEWPORTS);
  await getButton(page, 'Keep teaching').click();
  await page.clock.fastForward('22:00');
  await captureScreen(page, 'teaching/live', [...OTHER_VIEWPORTS, SHORT_PHONE, PHONE_LANDSCAPE]);
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'teaching/live-paused');
  await getButton(page, 'Resume').click();
  await page.clock.fastForward('32:00');
  await captureScreen(page, 'teaching/live-overrun');
});

for (const samples of ['typical', 'extreme'] as const) {
  test(`Now and Next need no scrolling at any size, ${samples} lesson`, async ({ page }) => {
    await startNextLesson(page, samples);
    await expect(getButton(page, 'No thanks')).toBeVisible();

    for (const viewport of [PHONE, SHORT_PHONE, PHONE_LANDSCAPE, ...OTHER_VIEWPORTS]) {
      await setViewport(page, viewport);

      await expect(page.getByRole('timer', { name: /left$/ })).toBeInViewport({ ratio: 0.99 });
      await expect(page.getByText('Next', { exact: true }).first()).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('Live teach, sheets and errors', async ({ page }) => {
  await startNextLesson(page);
  await getButton(page, 'No thanks').click();
  await page.clock.fastForward('16:00');
  await getButton(page, 'Materials and notes').click();
  await captureScreen(page, 'teaching/materials-and-notes');
  await getButton(page, 'Close').click();
  await getButton(page, 'Note').click();
  await getTextbox(page, 'What did you notice?').fill('Two groups waited for a stopwatch.');
  await captureScreen(page, 'teaching/quick-note');
  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'What did you notice?')).toBeHidden();
  await setFailure(page, 'writes');
  await getButton(page, '+5 min').click();
  await captureScreen(page, 'teaching/live-save-failed');
  await getButton(page, 'End lesson').click();
  await captureScreen(page, 'teaching/end-dialog');
});

test('projection', async ({ page }) => {
  await startNextLesson(page);
  await page.clock.fastForward('22:00');
  await openProjection(page);
  await captureScreen(page, 'teaching/projection', DISPLAY_VIEWPORTS);
  await closeProjection(page);
  await getButton(page, 'Pause').click();
  await openProjection(page);
  await captureScreen(page, 'teaching/projection-paused');
  await closeProjection(page);
  await getButton(page, 'Resume').click();
  await openProjection(page);
  await page.clock.fastForward('32:00');
  await getButton(page, 'Show the Close button').click();
  await captureScreen(page, 'teaching/projection-overrun');
});

test('live screens, extreme lesson', async ({ page }) => {
  await startNextLesson(page, 'extreme');
  await getButton(page, 'No thanks').click();
  await captureScreen(page, 'teaching/live-extreme', OTHER_VIEWPORTS);
  await openProjection(page);
  await captureScreen(page, 'teaching/projection-extreme', DISPLAY_VIEWPORTS);
});

test('chime failure', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = () => {
      throw new Error('Simulated audio failure');
    };
  });
  await startNextLesson(page);
  // A flash lasts under 3 seconds, so the clock is stopped. axe needs timers, so it is not run.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await getButton(page, 'Next segment').click();
  await expect(page.getByText("Chime didn't play").last()).toBeVisible();
  await page.screenshot({ path: 'screenshots/teaching/live-flash.png' });
  await openProjection(page);
  await page.clock.runFor(100);
  await page.screenshot({ path: 'screenshots/teaching/projection-flash.png' });
});

test('banner and recovery', async ({ page }) => {
  await startNextLesson(page);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'teaching/banner', OTHER_VIEWPORTS);
  await openLesson(page, 'Food webs');
  await openTeachSection(page);
  await getButton(page, 'Teach again').click();
  await captureScreen(page, 'teaching/teach-again-dialog');
  await getButton(page, 'Teach again').click();
  await captureScreen(page, 'teaching/another-lesson-dialog');
  await page.reload();
  await expect(page.getByText('Carry on teaching?')).toBeVisible();
  await captureScreen(page, 'teaching/recovery-dialog');
  await page.clock.fastForward('19:00:00');
  await expect(page.getByText('Did you leave the timer running?')).toBeVisible();
  await captureScreen(page, 'teaching/forgotten-dialog', OTHER_VIEWPORTS);
});

test('Teach section', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Particles and diffusion');
  await openTeachSection(page);
  await captureScreen(page, 'teaching/section-draft');
  await getButton(page, 'Mark as taught').click();
  await getButton(page, 'Mark as taught').click();
  await expect(getButton(page, 'Teach again')).toBeVisible();
  await captureScreen(page, 'teaching/section-not-timed');
  await getButton(page, 'Back').click();
  await openLesson(page, 'Food webs');
  await openTeachSection(page);
  await captureScreen(page, 'teaching/section-taught', OTHER_VIEWPORTS);
  await getButton(page, /^Actual minutes for Food chain recap/).click();
  await captureScreen(page, 'teaching/correct-minutes');
});
