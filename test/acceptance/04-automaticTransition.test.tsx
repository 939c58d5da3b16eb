import { screen } from '@testing-library/react-native';
import { createSegments } from '../support/factories';
import { launchAppOnRun, MINUTE_MS } from '../support/runActions';
import { advanceTime } from '../support/userActions';

it('check 4: chimes and shows segment 2 after a one-minute first segment', async () => {
  const { app } = await launchAppOnRun({ segments: createSegments(1, 10, 5) });

  await advanceTime(MINUTE_MS);

  expect(app.chimePlayer.play.mock.calls).toEqual([['bell', 0.8]]);
  expect(screen.getByText('Now · 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Segment 2' })).toBeOnTheScreen();
});
