import { expect, type Page } from '@playwright/test';
import type { DevOptions } from '../../dev/devOptions';
import { setSafeArea } from './viewport';

const START_TIME = '2027-01-11T09:10:00Z';

/** Opens a fresh install. The clock runs from `START_TIME`, and `page.clock` can move it. */
export async function openPreview(page: Page, options: Partial<DevOptions> = {}) {
  await setSafeArea(page, page.viewportSize());
  await page.clock.install({ time: START_TIME });
  await page.goto(`/?${new URLSearchParams(options)}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

/** Starts or stops simulated database failures without a reload. */
export async function setFailure(page: Page, fail: DevOptions['fail']) {
  await page.evaluate((value) => history.replaceState(null, '', `?fail=${value}`), fail);
}

/** Returns the last match, which is the topmost when a dialog repeats a label of its screen. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true }).last();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openLesson(page: Page, titlePrefix: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${titlePrefix}`) })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
}
