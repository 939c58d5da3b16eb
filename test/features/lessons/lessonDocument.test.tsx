import { screen } from '@testing-library/react-native';
import type { LessonOptions } from '../../support/factories';
import { launchApp, launchAppOnLesson } from '../../support/TestApp';
import { advanceTime, openLesson, pressButton } from '../../support/userActions';

it('returns to the list after its lesson is deleted', async () => {
  await launchAppOnLesson();
  await pressButton('Lesson options');
  await pressButton('Delete lesson');

  await pressButton('Delete');

  expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
});

it('recovers from a failed read with Try again', async () => {
  // The list itself reads today's next lesson, for its Start button.
  const app = await launchApp({ title: 'Fractions', date: '2027-01-04' });
  await screen.findByText('Fractions');
  app.connection.failReads();
  await pressButton(/^Fractions,/);
  await screen.findByText("Couldn't load this");
  app.connection.stopFailing();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Fractions' })).toBeOnTheScreen();
});

describe("the previous lesson's next step", () => {
  const PREVIOUS_LESSON: LessonOptions = {
    title: 'Cells',
    className: '7b',
    date: '2027-01-04',
    actualMinutes: [5, 10, 5],
    summary: { actionStep: 'Shorten the talk.' },
  };

  async function openLessonAfter(previousLessons: LessonOptions[], lesson: LessonOptions = {}) {
    await launchApp(...previousLessons, { title: 'Fractions', className: '7B', ...lesson });
    await openLesson('Fractions');
    await advanceTime(0);
  }

  it('shows in a draft for the same class', async () => {
    await openLessonAfter([PREVIOUS_LESSON]);

    expect(screen.getByText('Shorten the talk.')).toBeOnTheScreen();
  });

  it.each([
    ['another class', [PREVIOUS_LESSON], { className: '8A' }],
    ['a taught lesson', [PREVIOUS_LESSON], { actualMinutes: [5] }],
    ['a draft dated before it', [PREVIOUS_LESSON], { date: '2027-01-01' }],
    [
      'a draft two lessons later',
      [PREVIOUS_LESSON, { date: '2027-01-06', actualMinutes: [5] }],
      {},
    ],
  ])('does not show in %s', async (_name, previousLessons, lesson) => {
    await openLessonAfter(previousLessons, lesson);

    expect(screen.queryByText('Shorten the talk.')).not.toBeOnTheScreen();
  });
});
