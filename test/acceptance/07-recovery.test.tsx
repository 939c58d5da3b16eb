import { screen } from '@testing-library/react-native';
import { launchAppOnRun, MINUTE_MS, SECOND_MS, skipTime } from '../support/runActions';
import { advanceTime } from '../support/userActions';

it('check 7: offers Resume or End with the elapsed time after a force-quit', async () => {
  const { app } = await launchAppOnRun();
  await advanceTime(20 * SECOND_MS);

  app.forceQuit();
  skipTime(7 * MINUTE_MS);
  await app.launch();

  expect(
    await screen.findByText('“Particles and diffusion” is at 07:20, in “Segment 2”.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
});
