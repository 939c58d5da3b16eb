import type { CDPSession, Page, ViewportSize } from '@playwright/test';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The safe areas of the Apple devices that have these sizes. */
const INSETS_BY_SIZE = {
  '390x844': { top: 47, bottom: 34 },
  '844x390': { left: 47, right: 47, bottom: 21 },
  '320x568': { top: 20 },
  '820x1180': { top: 24, bottom: 20 },
};

/** react-native-safe-area-context detects a change through a CSS transition of 50 ms. */
const INSET_TRANSITION_MS = 200;

const sessions = new WeakMap<Page, CDPSession>();

export async function setSafeArea(page: Page, { width, height }: ViewportSize) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  const insets = { ...NO_INSETS, ...INSETS_BY_SIZE[`${width}x${height}`] };
  await sessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resizes the page, with the safe area of a device of that size. */
export async function setViewport(page: Page, viewport: ViewportSize) {
  await setSafeArea(page, viewport);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(INSET_TRANSITION_MS);
}
