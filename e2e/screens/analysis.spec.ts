import { openAnalysisScreen } from '../support/aiActions';
import { captureScreen, OTHER_VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openPreview, selectTab, setFailure } from '../support/preview';

test('findings and history', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openAnalysisScreen(page, 'Diffusion in liquids');
  await expect(page.getByText('2 things to look at')).toBeVisible();
  await captureScreen(page, 'analysis/findings', OTHER_VIEWPORTS);
  await getButton(page, 'Add as barrier').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('1 thing to look at')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('All looked at')).toBeVisible();
  await captureScreen(page, 'analysis/reviewed');
  await getButton(page, 'Analyse again').click();
  await expect(page.getByText('1 thing to look at')).toBeVisible();
  await getButton(page, 'Past analyses').click();
  await captureScreen(page, 'analysis/history');
});

test('analysis in progress', async ({ page }) => {
  await openPreview(page, { samples: 'typical', model: 'slow' });
  await openAnalysisScreen(page, 'Diffusion in liquids');
  await expect(page.getByText(/^Reading segment [2-5] of 5/)).toBeVisible();
  await captureScreen(page, 'analysis/progress', OTHER_VIEWPORTS);
});

test('analysis with no findings, then a failed save', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openAnalysisScreen(page, 'Comparing primary');
  await expect(page.getByText('Nothing stood out')).toBeVisible();
  await captureScreen(page, 'analysis/no-findings');
  await setFailure(page, 'writes');
  await getButton(page, 'Analyse again').click();
  await expect(page.getByText("Couldn't save the analysis")).toBeVisible();
  await captureScreen(page, 'analysis/save-failed');
});

test('analysis of thirty segments', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openAnalysisScreen(page, 'Thirty stations');
  await expect(page.getByText(/things to look at/)).toBeVisible();
  await captureScreen(page, 'analysis/extreme');
});

test('analysis unavailable', async ({ page }) => {
  await openPreview(page, { samples: 'typical', model: 'unavailable' });
  await openAnalysisScreen(page, 'Diffusion in liquids');
  await expect(page.getByText("On-device AI isn't available on this device")).toBeVisible();
  await captureScreen(page, 'analysis/unavailable', OTHER_VIEWPORTS);
});

test('analysis failed', async ({ page }) => {
  await openPreview(page, { samples: 'typical', model: 'malformed' });
  await openAnalysisScreen(page, 'Diffusion in liquids');
  await expect(page.getByText("Couldn't analyse this lesson")).toBeVisible();
  await captureScreen(page, 'analysis/failed');
});

test('analysis of a lesson with no segments', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openAnalysisScreen(page, 'Energy stores');
  await expect(page.getByText('Nothing to analyse yet')).toBeVisible();
  await captureScreen(page, 'analysis/empty');
});

test('model status in Settings', async ({ page }) => {
  await openPreview(page, { model: 'unavailable' });
  await selectTab(page, 'Settings');
  await page.getByText(/^AI needs an iPhone/).scrollIntoViewIfNeeded();
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreen(page, 'analysis/model-status', OTHER_VIEWPORTS);
});
