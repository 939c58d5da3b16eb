import { screen, within } from '@testing-library/react-native';
import { linkCheckpoints } from '../support/reflectionActions';
import { launchAppOnLesson } from '../support/TestApp';
import { fillField, pressButton } from '../support/userActions';

async function addMappedBarrier() {
  const { app } = await launchAppOnLesson({ actualMinutes: [5, 10, 5] });
  await pressButton('Add barrier');
  await fillField('What got in the way?', 'Everyone had the same task');
  await linkCheckpoints('7.1', '8.3');
  await pressButton('Save');
  return app;
}

it('check 9: shows checkpoints 7.1 and 8.3 on the barrier', async () => {
  await addMappedBarrier();

  const barrier = within(await screen.findByRole('button', { name: /Everyone had the same task/ }));

  expect(barrier.getByText('7.1')).toBeOnTheScreen();
  expect(barrier.getByText('8.3')).toBeOnTheScreen();
});

it('check 9: prints checkpoints 7.1 and 8.3 with the barrier in the PDF', async () => {
  const app = await addMappedBarrier();

  await pressButton('Export report');
  await pressButton('Share');

  expect(app.reportExporter.getLastPdfText()).toContain(
    'Everyone had the same task 7.1 Optimize choice and autonomy 8.3 Foster collaboration, interdependence, and collective learning',
  );
});
