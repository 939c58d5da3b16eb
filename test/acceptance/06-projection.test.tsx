import { screen } from '@testing-library/react-native';
import { getElapsedText, launchAppOnRun, SECOND_MS } from '../support/runActions';
import { advanceTime, pressButton } from '../support/userActions';

it('check 6: projects NOW, NEXT, the clock and the Gantt strip', async () => {
  await launchAppOnRun();
  await advanceTime(12 * SECOND_MS);

  await pressButton('Project');

  expect(screen.getByText('Now')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Segment 1' })).toBeOnTheScreen();
  expect(screen.getByText('Next')).toBeOnTheScreen();
  expect(screen.getByText('Segment 2')).toBeOnTheScreen();
  expect(getElapsedText()).toBe('00:12');
  expect(screen.getByRole('img', { name: 'Lesson timeline, segment 1 of 3' })).toBeOnTheScreen();
});

it('check 6: projects no edit controls', async () => {
  await launchAppOnRun();

  await pressButton('Project');

  expect(screen.getByRole('button')).toHaveAccessibleName('Show the Close button');
});
