import { screen } from '@testing-library/react-native';
import { launchAppOnLesson } from '../support/TestApp';
import { pressTab } from '../support/userActions';

it('check 3: disables Start, with a hint, for a lesson with no segments', async () => {
  await launchAppOnLesson({ segments: [] });

  await pressTab('Teach');

  expect(screen.getByRole('button', { name: 'Start lesson' })).toBeDisabled();
  expect(screen.getByText('Add at least one segment to start teaching.')).toBeOnTheScreen();
});
