import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { getButton, openLesson, selectTab } from './preview';

const OUTPUT_DIRECTORY = 'screenshots/report';

export async function openReportPreview(page: Page, titlePrefix: string) {
  await page.getByRole('searchbox', { name: 'Search lessons' }).fill(titlePrefix);
  await openLesson(page, titlePrefix);
  await selectTab(page, 'Reflect');
  await getButton(page, 'Export report').click();
  await expect(getButton(page, 'Share')).toBeVisible();
}

/** Removes whitespace and case, which line wrapping and the stylesheet change. */
export function normalizePdfText(text: string) {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Saves the open report, prints the exported HTML to `<name>.pdf`, and reads that file. */
export async function printReport(page: Page, name: string) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save to Files').click();
  const download = await downloadPromise;

  const printPage = await page.context().newPage();
  const requestedUrls: string[] = [];
  printPage.on('request', (request) => requestedUrls.push(request.url()));
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  const bytes = await printPage.pdf({
    path: `${OUTPUT_DIRECTORY}/${name}.pdf`,
    preferCSSPageSize: true,
  });
  await printPage.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map(normalizePdfText);
  const [, , widthPt, heightPt] = (await pdf.getPage(1)).view;
  const fontNames = [...bytes.toString('latin1').matchAll(/\/FontName \/\w+\+([\w-]+)/g)];
  return {
    fileName: download.suggestedFilename(),
    pageTexts,
    text: pageTexts.join(''),
    widthPt,
    heightPt,
    embeddedFontNames: fontNames.map(([, fontName]) => fontName).sort(),
    requestedUrls,
  };
}
