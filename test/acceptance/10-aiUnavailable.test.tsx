import { screen } from '@testing-library/react-native';
import {
  createAppWithModel,
  launchAppOnNewDraft,
  readLessons,
  UNAVAILABLE_MESSAGE,
} from '../support/aiActions';
import { pressButton } from '../support/userActions';

it('check 10: shows the unavailable message after Generate', async () => {
  await launchAppOnNewDraft(createAppWithModel('unavailable'));

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it('check 10: creates a blank lesson from the unavailable message', async () => {
  const app = await launchAppOnNewDraft(createAppWithModel('unavailable'));
  await screen.findByText(UNAVAILABLE_MESSAGE);

  await pressButton('Create blank');

  expect(await screen.findByRole('button', { name: 'Add segment' })).toBeOnTheScreen();
  expect(await readLessons(app)).toMatchObject([
    {
      title: 'Particles and diffusion',
      learningIntentions: 'Explain diffusion using the particle model.',
    },
  ]);
});
