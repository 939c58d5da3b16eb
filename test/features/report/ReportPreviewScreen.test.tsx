import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_PDF_URI } from '../../fakes/FakeReportExporter';
import { launchAppOnLesson } from '../../support/TestApp';
import { advanceTime, pressButton, pressByRole } from '../../support/userActions';

const RENDER_DURATION_MS = 5000;

async function launchAppOnPreview() {
  const { app } = await launchAppOnLesson({
    actualMinutes: [5, 10, 5],
    ratings: [{ rating: 2, note: 'Amira left early' }],
    barriers: [
      {
        description: 'Small print',
        learnersAffected: 'Ben and Chloe',
        solution: '',
        checkpointIds: [],
      },
    ],
  });
  await pressButton('Export report');
  await screen.findByText('Instructional Coaching Report');
  return app.reportExporter;
}

function delayRendering(exporter) {
  exporter.createPdf.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, RENDER_DURATION_MS, FAKE_PDF_URI)),
  );
}

it('starts with notes and learners affected out of the preview and the PDF', async () => {
  const exporter = await launchAppOnPreview();

  await pressButton('Share');

  expect(screen.queryByText(/Amira|Chloe/)).toBeNull();
  expect(exporter.getLastPdfText()).not.toMatch(/Amira|Chloe/);
});

it.each([
  ['Include my notes', 'Note: Amira left early'],
  ['Include learners affected', 'Learners affected: Ben and Chloe'],
])('adds text to the preview and the PDF for "%s"', async (switchName, expectedText) => {
  const exporter = await launchAppOnPreview();

  await pressByRole('switch', switchName);
  await pressButton('Share');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(exporter.getLastPdfText()).toContain(expectedText);
});

it('confirms a saved report', async () => {
  const exporter = await launchAppOnPreview();

  await pressButton('Save to Files');

  expect(await screen.findByText('Report saved')).toBeOnTheScreen();
  expect(exporter.savePdf).toHaveBeenCalledWith(FAKE_PDF_URI);
});

it('withdraws the confirmation when the report changes', async () => {
  await launchAppOnPreview();
  await pressButton('Save to Files');
  await screen.findByText('Report saved');

  await pressByRole('switch', 'Include my notes');

  expect(screen.queryByText('Report saved')).toBeNull();
});

it('shows neither an error nor a confirmation after a cancelled save', async () => {
  const exporter = await launchAppOnPreview();
  exporter.savePdf.mockResolvedValue('cancelled');

  await pressButton('Save to Files');
  await advanceTime(RENDER_DURATION_MS);

  expect(exporter.savePdf).toHaveBeenCalled();
  expect(screen.queryByText(/Report saved|Couldn't/)).toBeNull();
});

it.each([
  ['createPdf', 'Share', /^Couldn't share the report/],
  ['sharePdf', 'Share', /^Couldn't share the report/],
  ['savePdf', 'Save to Files', /^Couldn't save the report/],
])('shows an error and keeps the preview when %s fails', async (method, buttonName, message) => {
  const exporter = await launchAppOnPreview();
  exporter[method].mockRejectedValueOnce(new Error('Injected failure'));

  await pressButton(buttonName);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByText('Instructional Coaching Report')).toBeOnTheScreen();
});

it('retries with the switches as they are now', async () => {
  const exporter = await launchAppOnPreview();
  exporter.sharePdf.mockRejectedValueOnce(new Error('Injected failure'));
  await pressByRole('switch', 'Include my notes');
  await pressButton('Share');

  await pressByRole('switch', 'Include my notes');
  await pressButton('Try again');

  expect(exporter.sharePdf).toHaveBeenCalledTimes(2);
  expect(exporter.getLastPdfText()).not.toContain('Amira');
});

it('exports once for a double tap', async () => {
  const exporter = await launchAppOnPreview();
  const shareButton = screen.getByRole('button', { name: 'Share' });

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);
  await advanceTime(0);

  expect(exporter.createPdf).toHaveBeenCalledTimes(1);
});

it('opens no share sheet after the teacher has left the preview', async () => {
  const exporter = await launchAppOnPreview();
  delayRendering(exporter);
  await pressButton('Share');

  await pressButton('Back');
  await advanceTime(RENDER_DURATION_MS);

  expect(exporter.sharePdf).not.toHaveBeenCalled();
});
