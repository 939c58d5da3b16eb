import { fireEvent, screen } from '@testing-library/react-native';
import { createSegmentContent } from '@/domain/lesson';
import { readLesson } from '../../support/factories';
import {
  endLessonEarly,
  launchAppOnRun,
  MINUTE_MS,
  readActualMinutes,
  skipTime,
} from '../../support/runActions';
import { launchApp, launchAppOnLesson, TestApp } from '../../support/TestApp';
import { advanceTime, fillField, openLesson, pressButton } from '../../support/userActions';

const TAUGHT_LESSON = { actualMinutes: [6, 9], ratings: [{ rating: 4 }] };

it("lists each of the lesson's materials once", async () => {
  await launchAppOnLesson({
    segments: [
      createSegmentContent({ title: 'Test', plannedMinutes: 5, materials: ['Dye', 'Beakers'] }),
      createSegmentContent({ title: 'Retest', plannedMinutes: 5, materials: ['beakers', 'Ice'] }),
    ],
  });

  expect(screen.getAllByText(/^(dye|beakers|ice)$/i).map(({ props }) => props.children)).toEqual([
    'Dye',
    'Beakers',
    'Ice',
  ]);
});

describe('Start lesson', () => {
  it("starts today's next lesson from the list in one tap", async () => {
    await launchApp({});

    await pressButton('Start lesson');

    expect(await screen.findByText('Now · 1 of 3')).toBeOnTheScreen();
  });

  it('creates one run on a double tap', async () => {
    const { app } = await launchAppOnLesson();
    const button = screen.getByRole('button', { name: 'Start lesson' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(app.connection.dumpTables().teachRuns).toHaveLength(1);
  });

  it('shows an error if the write fails', async () => {
    const { app } = await launchAppOnLesson();
    app.connection.failWrites();

    await pressButton('Start lesson');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't start the lesson. Try again.");
  });

  it('leads back to Live teach while the lesson is running', async () => {
    await launchAppOnRun();
    await pressButton('Back');

    await pressButton('Return to lesson');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('starting while another lesson is unfinished', () => {
  async function startSecondLesson(delayMs: number) {
    const app = new TestApp();
    await app.storeLesson({ title: 'Food webs' });
    const { lessonId } = await launchAppOnRun({}, app);
    await pressButton('Back');
    await pressButton('Back');
    await openLesson('Food webs');
    skipTime(delayMs);
    await advanceTime(1000);
    await pressButton('Start lesson');
    return { app, firstLessonId: lessonId };
  }

  it('can return to it', async () => {
    await startSecondLesson(0);

    await pressButton('Return to that lesson');

    expect(screen.getByRole('heading', { name: 'Particles and diffusion · 7B' })).toBeOnTheScreen();
  });

  it('can end it and start the new one', async () => {
    const { app, firstLessonId } = await startSecondLesson(2 * MINUTE_MS);

    await pressButton('End it and start this one');

    expect(await screen.findByRole('heading', { name: 'Food webs · 7B' })).toBeOnTheScreen();
    expect(await readActualMinutes(app, firstLessonId)).toEqual([2]);
  });

  it('ends a forgotten one at its planned end', async () => {
    const { app, firstLessonId } = await startSecondLesson(180 * MINUTE_MS);

    await pressButton('End it and start this one');

    expect(await readActualMinutes(app, firstLessonId)).toEqual([5, 10, 5]);
  });
});

describe('Teach again', () => {
  it('replaces the timings and keeps the ratings', async () => {
    const { app, lessonId } = await launchAppOnLesson(TAUGHT_LESSON);
    await pressButton('Teach again');
    await screen.findByText(/timings will be replaced\. Your ratings stay\./);

    await pressButton('Teach again');
    skipTime(2 * MINUTE_MS);
    await endLessonEarly();

    expect(await readActualMinutes(app, lessonId)).toEqual([2]);
    expect((await readLesson(app.database, lessonId)).ratings).toMatchObject([{ rating: 4 }]);
  });

  it('offers a copy for another class', async () => {
    await launchAppOnLesson(TAUGHT_LESSON);
    await pressButton('Teach again');

    await pressButton('Teach to another class');

    expect(await screen.findByLabelText(/^Class/)).toBeOnTheScreen();
  });
});

it('shows "Not timed" after Mark as taught', async () => {
  await launchAppOnLesson();
  await pressButton('Mark as taught');

  await pressButton('Mark as taught');

  expect(screen.getByRole('button', { name: 'Teach again' })).toBeOnTheScreen();
  expect(screen.getAllByText('Not timed').length).toBeGreaterThanOrEqual(3);
});

describe('correcting actual minutes', () => {
  async function saveActualMinutes(text: string) {
    await pressButton('Actual minutes for Segment 1: 6 min');
    await fillField('Actual minutes', text);
    await pressButton('Save');
  }

  it('shows the corrected minutes', async () => {
    await launchAppOnLesson(TAUGHT_LESSON);

    await saveActualMinutes(' 8 min');

    expect(screen.getByLabelText('Actual minutes for Segment 1: 8 min')).toBeOnTheScreen();
  });

  it('refuses a fraction at the field', async () => {
    await launchAppOnLesson(TAUGHT_LESSON);

    await saveActualMinutes('7.5');

    expect(screen.getByText('Enter a whole number from 0 to 480')).toBeOnTheScreen();
  });

  it('shows an error and keeps the input if the write fails', async () => {
    const { app } = await launchAppOnLesson(TAUGHT_LESSON);
    app.connection.failWrites();

    await saveActualMinutes('8');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
    expect(screen.getByLabelText('Actual minutes')).toHaveDisplayValue('8');
  });
});
