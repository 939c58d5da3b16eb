import { getElapsedText, launchAppOnRun, SECOND_MS } from '../support/runActions';
import { advanceTime, pressButton } from '../support/userActions';

it('check 5: excludes a 30-second pause from the elapsed time', async () => {
  await launchAppOnRun();
  await advanceTime(10 * SECOND_MS);

  await pressButton('Pause');
  await advanceTime(30 * SECOND_MS);
  await pressButton('Resume');
  await advanceTime(5 * SECOND_MS);

  expect(getElapsedText()).toBe('00:15');
});
