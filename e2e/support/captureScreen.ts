import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import { enlargeText } from './enlargeText';
import { setViewport } from './viewport';

const OUTPUT_DIRECTORY = 'screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A small phone and a tablet. */
export const OTHER_VIEWPORTS: ViewportSize[] = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];

async function saveScreenshot(page: Page, fileName: string) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, animations: 'disabled' });
}

async function getAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/**
 * Writes `<name>.dark.png` and `<name>.light.png`, and asserts that axe finds no violation in
 * either. Also writes `<name>.large-text.png`, and `<name>.<width>.png` for each other viewport.
 */
export async function captureScreen(page: Page, name: string, otherViewports: ViewportSize[] = []) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await getAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }

  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}.large-text`);
  await restoreText();

  const originalViewport = page.viewportSize();
  for (const viewport of otherViewports) {
    await setViewport(page, viewport);
    await saveScreenshot(page, `${name}.${viewport.width}`);
  }
  if (otherViewports.length > 0) await setViewport(page, originalViewport);
}
