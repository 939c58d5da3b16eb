import { FAKE_PDF_URI } from '../fakes/FakeReportExporter';
import { launchAppOnLesson } from '../support/TestApp';
import { pressButton } from '../support/userActions';

it('check 12: shares a PDF with the segment table and the CAST attribution', async () => {
  const { app } = await launchAppOnLesson({
    actualMinutes: [6, 12, 3],
    ratings: [{ rating: 5 }, { rating: 2 }, { rating: 4 }],
  });

  await pressButton('Export report');
  await pressButton('Share');

  const pdfText = app.reportExporter.getLastPdfText();
  expect(app.reportExporter.sharePdf).toHaveBeenCalledWith(FAKE_PDF_URI);
  expect(pdfText).toContain(
    [
      'Segment Planned Actual Engagement',
      'Segment 1 5 min 6 min 5 · Highly engaged',
      'Segment 2 10 min 12 min 2 · Drifting',
      'Segment 3 5 min 3 min 4 · Engaged',
    ].join(' '),
  );
  expect(pdfText).toContain('CAST Universal Design for Learning Guidelines version 3.0');
});
