import { expect, test } from '../support/fixtures';
import { openPreview } from '../support/preview';
import { normalizePdfText, openReportPreview, printReport } from '../support/reportPdf';

const ATTRIBUTION =
  'CAST (2024). CAST Universal Design for Learning Guidelines version 3.0. Retrieved from https://udlguidelines.cast.org. Lesson Arc is not affiliated with or endorsed by CAST.';
const NOTE = 'The back row lost the thread at "concentration".';
const LEARNERS_AFFECTED = 'Students new to English';

function expectPhrases(pdfText: string, phrases: string[]) {
  for (const phrase of phrases) expect(pdfText).toContain(normalizePdfText(phrase));
}

function countPhrase(pdfText: string, phrase: string) {
  return pdfText.split(normalizePdfText(phrase)).length - 1;
}

test.describe('a reflected lesson', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { samples: 'typical' });
    await openReportPreview(page, 'Diffusion in liquids');
  });

  test('prints every section on one page, without private text', async ({ page }) => {
    const pdf = await printReport(page, 'reflected');

    expect(pdf.pageTexts).toHaveLength(1);
    expectPhrases(pdf.text, [
      'Instructional Coaching Report',
      'Diffusion in liquids',
      '8C · Science · Friday 8 January 2027',
      'Explain diffusion using the particle model.',
      '53 min Planned 51 min Taught 3.8 / 5 Engagement 1 Barrier',
      'Segment Planned Actual Engagement Learning seen',
      'Mystery bottle 5 min 4 min 5 · Highly engaged Not checked',
      'How particles move 10 min 14 min 2 · Drifting From a few',
      'New vocabulary arrived faster than the class could use it.',
      'Next time: Picture cards for the key terms, explained in pairs.',
      '2.1 Clarify vocabulary, symbols, and language structures',
      'What worked The bottle got everyone predicting straight away.',
      'My next step Cap the explanation at 8 minutes to protect the exit ticket.',
      ATTRIBUTION,
    ]);
    expect(countPhrase(pdf.text, NOTE)).toBe(0);
    expect(countPhrase(pdf.text, LEARNERS_AFFECTED)).toBe(0);
  });

  test('prints notes and learners affected when they are switched on', async ({ page }) => {
    await page.getByRole('switch', { name: 'Include my notes' }).click();
    await page.getByRole('switch', { name: 'Include learners affected' }).click();

    const pdf = await printReport(page, 'reflected-with-notes');

    expectPhrases(pdf.text, [`Note: ${NOTE}`, `Learners affected: ${LEARNERS_AFFECTED}`]);
  });

  test('is a self-contained A4 file with its fonts embedded', async ({ page }) => {
    const pdf = await printReport(page, 'a4');

    expect(pdf.fileName).toBe('Diffusion in liquids - 8C - 2027-01-08.pdf.html');
    expect([pdf.widthPt, pdf.heightPt].map(Math.round)).toEqual([595, 842]);
    expect(pdf.embeddedFontNames).toEqual(['Nunito-ExtraBold', 'Nunito-SemiBold']);
    expect(pdf.requestedUrls).toEqual([]);
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('prints on US Letter', async ({ page }) => {
    await openPreview(page, { samples: 'typical' });
    await openReportPreview(page, 'Diffusion in liquids');

    const pdf = await printReport(page, 'letter');

    expect([pdf.widthPt, pdf.heightPt]).toEqual([612, 792]);
  });
});

test('prints "Not rated" for each segment of an unrated lesson', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openReportPreview(page, 'Food webs');

  const pdf = await printReport(page, 'unrated');

  expectPhrases(pdf.text, [
    'Food chain recap 6 min 6 min Not rated',
    'From chains to webs 18 min 22 min Not rated',
    'Copy the pond web 8 min 9 min Not rated',
    'Remove a species 12 min 11 min Not rated',
    'Whiteboard check 6 min 2 min Not rated',
    ATTRIBUTION,
  ]);
});

test('paginates 30 segments and 20 long barriers without splitting one', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openReportPreview(page, 'Thirty stations');

  const pdf = await printReport(page, 'long');

  const rowCounts = pdf.pageTexts.map((text) => text.match(/min\d+min\d·/g)?.length ?? 0);
  const tablePageTexts = pdf.pageTexts.filter((_, index) => rowCounts[index] > 0);
  expect(rowCounts[0] + rowCounts[1]).toBe(30);
  expect(tablePageTexts).toHaveLength(2);
  for (const text of tablePageTexts) expectPhrases(text, ['Segment Planned Actual Engagement']);

  const sentence = 'underline each claim, and decide which account is the more reliable.';
  expect(pdf.text.match(/barrier\d+\./g)).toHaveLength(20);
  for (const text of pdf.pageTexts) {
    const barrierCount = text.match(/barrier\d+\./g)?.length ?? 0;
    expect(countPhrase(text, sentence)).toBe(16 * barrierCount);
    expect(countPhrase(text, '8.3 Foster collaboration')).toBe(barrierCount);
  }
  expectPhrases(pdf.pageTexts.at(-1), [ATTRIBUTION]);
});

// Requires system fonts that cover Arabic, Chinese and emoji.
test('prints markup, Arabic, Chinese and emoji as typed', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openReportPreview(page, '水的三态');

  const pdf = await printReport(page, 'other-scripts');

  expectPhrases(pdf.text, ['<b>Science</b> & "more"']);
  // A PDF stores right-to-left text in visual order.
  const reversedArabicTitle = [...'تجربة التبخر'].reverse().join('');
  expectPhrases(pdf.text, ['水的三态 💧', '描述水的三种状态', '复习 🧊', reversedArabicTitle]);
});

test('wraps the longest title and segment name without clipping them', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openReportPreview(page, 'Comparing primary');

  const pdf = await printReport(page, 'long-titles');

  expectPhrases(pdf.text, [
    'Comparing primary and secondary accounts of the Industrial Revolution in northern mill towns between 1780 and about 1850',
    'Weighing the evidence in two eyewitness accounts of child labour in cotton mills',
    '120 min Not timed Not rated',
  ]);
});
