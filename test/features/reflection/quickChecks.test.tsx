import { screen } from '@testing-library/react-native';
import { type LessonOptions, readLesson } from '../../support/factories';
import { pressRating } from '../../support/reflectionActions';
import { launchAppOnLesson } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';

const TAUGHT_LESSON: LessonOptions = { actualMinutes: [5, 10, 5] };
const LOW_ENGAGEMENT_LESSON: LessonOptions = { ...TAUGHT_LESSON, ratings: [null, { rating: 2 }] };

it('says so when no check applies', async () => {
  await launchAppOnLesson(TAUGHT_LESSON);

  expect(screen.getByText('Nothing stands out')).toBeOnTheScreen();
});

it('shows a check as soon as a rating triggers it', async () => {
  await launchAppOnLesson(TAUGHT_LESSON);

  await pressRating('Segment 2', 2);

  expect(await screen.findByText(/rated 1 or 2 for 50%/)).toBeOnTheScreen();
});

it('adds a check as a manual barrier with its segment and checkpoints', async () => {
  const { app, lessonId, segmentIds } = await launchAppOnLesson(LOW_ENGAGEMENT_LESSON);

  await pressButton('Add as barrier');
  await pressButton('Save');

  expect((await readLesson(app.database, lessonId)).barriers).toMatchObject([
    { segmentId: segmentIds[1], checkpointIds: ['7.2', '8.2'], source: 'manual' },
  ]);
});

it('stops offering a check that has been added', async () => {
  await launchAppOnLesson(LOW_ENGAGEMENT_LESSON);

  await pressButton('Add as barrier');
  await pressButton('Save');

  expect(await screen.findByText('Added as a barrier')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add as barrier' })).toBeNull();
});

it('opens a suggested checkpoint', async () => {
  await launchAppOnLesson(LOW_ENGAGEMENT_LESSON);

  await pressButton('8.2 Optimize challenge and support');

  expect(await screen.findByRole('heading', { name: 'Checkpoint 8.2' })).toBeOnTheScreen();
});
