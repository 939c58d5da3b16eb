import { screen } from '@testing-library/react-native';
import { createSegments } from '../support/factories';
import { pressRating } from '../support/reflectionActions';
import { launchAppOnLesson } from '../support/TestApp';
import { pressButton } from '../support/userActions';

it('check 8: becomes Reflected after five taps on five segments', async () => {
  await launchAppOnLesson({
    segments: createSegments(5, 10, 20, 10, 5),
    actualMinutes: [5, 10, 20, 10, 5],
  });

  await pressRating('Segment 1', 5);
  await pressRating('Segment 2', 2);
  await pressRating('Segment 3', 4);
  await pressRating('Segment 4', 3);
  await pressRating('Segment 5', 1);

  expect(await screen.findByText('Reflected')).toBeOnTheScreen();
});

it('check 8: shows Reflected in the lessons list', async () => {
  await launchAppOnLesson({ segments: createSegments(5), actualMinutes: [5] });

  await pressRating('Segment 1', 4);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /, Reflected$/ })).toBeOnTheScreen();
});

it('check 8: returns to Taught when the ratings are cleared', async () => {
  await launchAppOnLesson({
    segments: createSegments(5),
    actualMinutes: [5],
    ratings: [{ rating: 4 }],
  });

  await pressRating('Segment 1', 4);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /, Taught$/ })).toBeOnTheScreen();
});
