import type { Page } from '@playwright/test';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, openLesson, openPreview, setFailure } from '../support/preview';

const TYPICAL_PLAN = `Year 10: energy stores

1. Do now (5 mins)
   List five things that store energy.
2. Model the eight stores (15 mins)
3. Energy circus (30 mins)
   Visit each station with your partner.
   Name the store at the start and at the end.
4. Exit ticket (10 mins)

Total: 60 mins`;

const EXTREME_PLAN = `Museum visit (3 hours)
${'Compare the two longest explanations '.repeat(3)}(10 min)
复习 🌋（0分钟）`;

async function openPasteScreen(page: Page) {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Energy stores');
  await getButton(page, 'Paste a plan').click();
  await expect(getTextbox(page, 'Your plan')).toBeVisible();
}

async function submitText(page: Page, text: string) {
  await getTextbox(page, 'Your plan').fill(text);
  await getButton(page, 'Find segments').click();
}

test('paste a plan: empty, invalid and discarding', async ({ page }) => {
  await openPasteScreen(page);
  await captureScreen(page, 'plan-import/empty', OTHER_VIEWPORTS);

  await submitText(page, 'Talk about volcanoes and then draw one.');
  await expect(page.getByText('No timings found')).toBeVisible();
  await captureScreen(page, 'plan-import/no-durations');

  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'plan-import/discard');
});

test('paste a plan: preview, failed save and retry', async ({ page }) => {
  await openPasteScreen(page);
  await submitText(page, TYPICAL_PLAN);
  await page.getByRole('checkbox', { name: /^Model the eight stores/ }).click();
  await captureScreen(page, 'plan-import/preview', OTHER_VIEWPORTS);

  await setFailure(page, 'writes');
  await getButton(page, 'Add 3 segments').click();
  await expect(page.getByText("Couldn't save")).toBeVisible();
  await page.getByText('Total: 60 mins').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-import/save-failed');

  await setFailure(page, 'none');
  await getButton(page, 'Add 3 segments').click();
  await expect(getButton(page, /^Energy circus, 30 min/)).toBeVisible();
});

test('paste a plan: flagged segments', async ({ page }) => {
  await openPasteScreen(page);
  await submitText(page, EXTREME_PLAN);
  await expect(page.getByText('Written as 180 min')).toBeVisible();
  await captureScreen(page, 'plan-import/flagged', OTHER_VIEWPORTS);
});
