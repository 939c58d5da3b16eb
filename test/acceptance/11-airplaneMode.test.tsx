import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { FAKE_PDF_URI } from '../fakes/FakeReportExporter';
import { generateDraft, launchAppOnNewDraft } from '../support/aiActions';
import { blockNetwork } from '../support/blockNetwork';
import { pressButton } from '../support/userActions';

const networkAttempt = blockNetwork();

it('check 11: generates, analyses and exports with no attempt to use the network', async () => {
  onlineManager.setOnline(false);
  const app = await launchAppOnNewDraft();

  await generateDraft();
  await pressButton('Accept');
  await pressButton('Analyse with AI');
  await screen.findByText('1 thing to look at');
  await pressButton('Add as barrier');
  await pressButton('Save');
  await screen.findByText('All looked at');
  await pressButton('Back');
  await pressButton('Export report');
  await pressButton('Share');

  expect(app.reportExporter.sharePdf).toHaveBeenCalledWith(FAKE_PDF_URI);
  expect(app.reportExporter.getLastPdfText()).toMatch(
    /Mystery bottle.*AI findings I kept.*Students listen for 10 minutes/,
  );
  expect(networkAttempt).not.toHaveBeenCalled();
});

it.each(['fetch', 'XMLHttpRequest', 'WebSocket'])('check 11: would record a use of %s', (name) => {
  expect(globalThis[name]).toBe(networkAttempt);
});
