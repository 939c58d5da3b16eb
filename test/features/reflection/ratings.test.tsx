import { fireEvent, screen } from '@testing-library/react-native';
import { markAsTaught } from '@/services/database/mutations/runMutations';
import { readLesson } from '../../support/factories';
import { getRatingName, openSegmentReflection, pressRating } from '../../support/reflectionActions';
import { launchAppOnLesson, TestApp } from '../../support/TestApp';
import { TEST_NOW_MS } from '../../support/testClock';
import { advanceTime, openLesson, pressButton, pressByRole } from '../../support/userActions';

const TAUGHT_LESSON = { actualMinutes: [5, 14, 4] };
const UNFINISHED_LESSON = { actualMinutes: [5, 14] };

function getRatingOption(segmentTitle: string, rating: number) {
  return screen.getByRole('radio', { name: getRatingName(segmentTitle, rating) });
}

/** Takes the database's mutex and never releases it, so that every later write stays pending. */
function blockDatabase(app: TestApp) {
  void app.database.runQuery(() => new Promise(() => {}));
}

async function launchAppOnUntimedLesson() {
  const app = new TestApp();
  const { lessonId } = await app.storeLesson({ title: 'Fractions' });
  await markAsTaught(app.database, { lessonId, nowMs: TEST_NOW_MS });
  await app.launch();
  await openLesson('Fractions');
}

describe('in Reflect', () => {
  it('draws planned against actual time', async () => {
    await launchAppOnLesson(TAUGHT_LESSON);

    expect(screen.getByRole('img', { name: 'Planned 20 min, actual 23 min' })).toBeOnTheScreen();
  });

  it('updates the average after a rating', async () => {
    await launchAppOnLesson({ ...TAUGHT_LESSON, ratings: [{ rating: 5 }] });

    await pressRating('Segment 2', 2);

    expect(await screen.findByText('3.5')).toBeOnTheScreen();
  });

  it('selects a value before its write finishes', async () => {
    const { app } = await launchAppOnLesson(TAUGHT_LESSON);
    blockDatabase(app);

    await pressRating('Segment 1', 4);

    expect(getRatingOption('Segment 1', 4)).toBeChecked();
  });

  it('clears a value on a second tap that comes before the first write', async () => {
    const { app, lessonId } = await launchAppOnLesson(TAUGHT_LESSON);

    fireEvent.press(getRatingOption('Segment 1', 4));
    fireEvent.press(getRatingOption('Segment 1', 4));
    await advanceTime(0);

    expect(getRatingOption('Segment 1', 4)).not.toBeChecked();
    expect((await readLesson(app.database, lessonId)).ratings).toMatchObject([{ rating: null }]);
  });

  it('stores fast taps on different rows', async () => {
    await launchAppOnLesson(TAUGHT_LESSON);

    for (const title of ['Segment 1', 'Segment 2', 'Segment 3']) {
      fireEvent.press(getRatingOption(title, 3));
    }

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  it('restores the stored value and shows an error when the write fails', async () => {
    const { app } = await launchAppOnLesson({ ...TAUGHT_LESSON, ratings: [{ rating: 2 }] });
    app.connection.failWrites();

    await pressRating('Segment 1', 4);

    expect(await screen.findByText("Couldn't save that change.")).toBeOnTheScreen();
    expect(getRatingOption('Segment 1', 2)).toBeChecked();
  });

  it('stores the failed rating on Try again', async () => {
    const { app } = await launchAppOnLesson(TAUGHT_LESSON);
    app.connection.failWrites();
    await pressRating('Segment 1', 4);
    app.connection.stopFailing();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /Segment 1, Engaged$/ })).toBeOnTheScreen();
  });

  it('offers barriers, analysis and export, and no rating, before teaching', async () => {
    await launchAppOnLesson();

    const actions = screen.getAllByRole('button', {
      name: /^(Add barrier|Analyse with AI|Export report)$/,
    });

    expect(actions).toHaveLength(3);
    expect(screen.queryByText('How engaged were they?')).toBeNull();
  });

  it('shows Not timed for a lesson marked as taught', async () => {
    await launchAppOnUntimedLesson();

    expect(screen.getByRole('img', { name: 'Planned 20 min, actual Not timed' })).toBeOnTheScreen();
  });
});

describe('Not taught', () => {
  it('is offered only for the segment that the run never reached', async () => {
    await launchAppOnLesson(UNFINISHED_LESSON);

    const checkbox = screen.getByRole('checkbox', { name: /Not taught$/ });

    expect(checkbox).toHaveAccessibleName('Segment 3: Not taught');
  });

  it('completes the reflection in place of a rating', async () => {
    await launchAppOnLesson({ ...UNFINISHED_LESSON, ratings: [{ rating: 4 }, { rating: 3 }] });

    await pressByRole('checkbox', 'Segment 3: Not taught');

    expect(await screen.findByText('Reflected')).toBeOnTheScreen();
  });

  it('is cleared by a rating', async () => {
    await launchAppOnLesson({ ...UNFINISHED_LESSON, ratings: [null, null, { isSkipped: true }] });

    await pressRating('Segment 3', 3);

    expect(screen.getByRole('checkbox', { name: 'Segment 3: Not taught' })).not.toBeChecked();
  });

  it('is not offered in the detail of a reached segment', async () => {
    await launchAppOnLesson(UNFINISHED_LESSON);

    await openSegmentReflection('Segment 2');

    expect(screen.queryByRole('switch', { name: 'Not taught' })).toBeNull();
  });

  it('can be set in the detail of a lesson marked as taught', async () => {
    await launchAppOnUntimedLesson();
    await openSegmentReflection('Segment 1');

    await pressByRole('switch', 'Not taught');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Segment 1, Not taught$/ })).toBeOnTheScreen();
  });
});

describe('evidence of learning', () => {
  it('stores the answer', async () => {
    const { app, lessonId } = await launchAppOnLesson(TAUGHT_LESSON);
    await openSegmentReflection('Segment 1');

    await pressByRole('radio', 'From a few');

    const { ratings } = await readLesson(app.database, lessonId);
    expect(ratings).toMatchObject([{ learningEvidence: 'minority' }]);
  });

  it('clears the answer on a second tap', async () => {
    await launchAppOnLesson({ ...TAUGHT_LESSON, ratings: [{ learningEvidence: 'majority' }] });
    await openSegmentReflection('Segment 1');

    await pressByRole('radio', 'From most');

    expect(screen.getByRole('radio', { name: 'From most' })).not.toBeChecked();
  });
});
