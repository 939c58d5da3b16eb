import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/TestApp';

it('check 1: shows the empty state with both actions on a fresh install', async () => {
  await launchApp();

  expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New lesson' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate with AI' })).toBeOnTheScreen();
});
