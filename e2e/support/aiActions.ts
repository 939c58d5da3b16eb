import { expect, type Page } from '@playwright/test';
import { getButton, getTextbox, openLesson, selectTab } from './preview';

/** Fills in the New lesson sheet of a fresh install, and opens the draft screen. */
export async function openDraftScreen(page: Page) {
  await getButton(page, 'Generate with AI').click();
  await getTextbox(page, 'Title').fill('Particles and diffusion');
  await getTextbox(page, 'Class or group').fill('7B');
  await getTextbox(page, 'Learning intentions').fill('Explain diffusion using the particle model.');
  await getButton(page, 'Generate').click();
}

export async function generateDraft(page: Page) {
  await expect(page.getByRole('heading', { name: 'Draft with AI' })).toBeVisible();
  await getButton(page, 'Generate').click();
}

export async function openAnalysisScreen(page: Page, titlePrefix: string) {
  await openLesson(page, titlePrefix);
  await selectTab(page, 'Reflect');
  await getButton(page, 'Analyse with AI').click();
}
