import { expect, test } from '../support/fixtures';
import { dragVertically } from '../support/gestures';
import { getButton, getTextbox, openLesson, openPreview } from '../support/preview';
import { normalizePdfText, printReport } from '../support/reportPdf';

const PLAN = [
  ['Starter', '5'],
  ['Fraction wall', '10'],
  ['Mystery strip', '5'],
  ['Pair problems', '20'],
  ['Exit ticket', '10'],
];

test('a teacher plans, reorders, teaches, rates and exports a lesson', async ({ page }) => {
  const planRows = page.getByRole('button', { name: /, \d+ materials?$/ });
  await openPreview(page);

  await test.step('plan five segments', async () => {
    await getButton(page, 'New lesson').click();
    await getTextbox(page, 'Title').fill('Equivalent fractions');
    await getTextbox(page, 'Class or group').fill('5C');
    await getButton(page, 'Create blank').click();
    for (const [title, minutes] of PLAN) {
      await getButton(page, 'Add segment').click();
      await getTextbox(page, 'Title').fill(title);
      await getTextbox(page, 'Minutes').fill(minutes);
      await getButton(page, 'Save').click();
    }
    await expect(page.getByLabel('50 min planned, target 50 min')).toBeVisible();
  });

  await test.step('drag the third to the top, and reload', async () => {
    await dragVertically(page.getByTestId('drag-handle-2'), -160);
    await expect(page.getByTestId('drag-handle-0').locator('..')).toContainText('Mystery strip');
    await page.reload();
    await openLesson(page, 'Equivalent fractions');
    await expect(planRows).toHaveText([/^Mystery/, /^Starter/, /^Fraction/, /^Pair/, /^Exit/]);
  });

  await test.step('teach it, with one automatic transition', async () => {
    await getButton(page, 'Start lesson').click();
    await expect(page.getByText('Now · 1 of 5')).toBeVisible();
    await page.clock.fastForward('05:00');
    await expect(page.getByText('Now · 2 of 5')).toBeVisible();
    for (const nextPosition of [3, 4, 5]) {
      await page.clock.fastForward('03:00');
      await getButton(page, 'Next segment').click();
      await expect(page.getByText(`Now · ${nextPosition} of 5`)).toBeVisible();
    }
    await getButton(page, 'End lesson').click();
    await expect(page.getByText('How engaged were they?')).toBeInViewport();
  });

  await test.step('rate each segment', async () => {
    for (const [title] of PLAN) await page.getByRole('radio', { name: `${title}: 4,` }).click();
    await expect(page.getByText('5 of 5', { exact: true })).toBeVisible();
  });

  await test.step('export the report', async () => {
    await getButton(page, 'Export report').click();
    const { text } = await printReport(page, 'full-flow');
    expect(text).toContain(normalizePdfText('Mystery strip 5 min 5 min 4 · Engaged'));
    expect(text).toContain(normalizePdfText('CAST (2024)'));
  });
});
