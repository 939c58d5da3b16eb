import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { readLesson } from '../../support/factories';
import { openSegmentReflection } from '../../support/reflectionActions';
import { launchAppOnLesson, type TestApp } from '../../support/TestApp';
import { advanceTime, fillField, pressButton } from '../../support/userActions';

const NOTE = 'The back row lost the thread.';
const OVERLONG_TEXT = 'a'.repeat(5001);
const TYPING_PAUSE_MS = 1000;

async function launchAppOnTaughtLesson() {
  const { app, lessonId } = await launchAppOnLesson({ actualMinutes: [5, 10, 5] });
  return { app, readDocument: () => readLesson(app.database, lessonId) };
}

async function launchAppOnNotes() {
  const { app, readDocument } = await launchAppOnTaughtLesson();
  await openSegmentReflection('Segment 1');
  return { app, readNotes: async () => (await readDocument()).ratings.map(({ note }) => note) };
}

async function moveAppToBackground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('background')));
  await advanceTime(0);
}

/** Blocks the database's queue until the returned function is called. */
function suspendWrites(app: TestApp) {
  let resumeWrites: () => void;
  const suspension = new Promise<void>((resolve) => (resumeWrites = resolve));
  void app.database.runTransaction(() => suspension);
  return resumeWrites;
}

describe('segment notes', () => {
  it('saves after a pause in typing', async () => {
    const { readNotes } = await launchAppOnNotes();

    await fillField('Notes', NOTE);
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await readNotes()).toEqual([NOTE]);
  });

  it('writes nothing when nothing is typed', async () => {
    const { readNotes } = await launchAppOnNotes();

    await advanceTime(TYPING_PAUSE_MS);
    await pressButton('Back');

    expect(await readNotes()).toEqual([]);
  });

  it('saves and closes on Back straight after typing', async () => {
    const { readNotes } = await launchAppOnNotes();
    await fillField('Notes', NOTE);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Reflect' })).toBeOnTheScreen();
    expect(await readNotes()).toEqual([NOTE]);
  });

  it('saves before it moves to the next segment', async () => {
    const { readNotes } = await launchAppOnNotes();
    await fillField('Notes', NOTE);

    await pressButton('Next segment');

    expect(screen.getByText('Segment 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(await readNotes()).toEqual([NOTE]);
  });

  it('saves at once when the app moves to the background', async () => {
    const { readNotes } = await launchAppOnNotes();
    await fillField('Notes', NOTE);

    await moveAppToBackground();

    expect(await readNotes()).toEqual([NOTE]);
  });

  it('keeps a trailing space in the field after a save', async () => {
    await launchAppOnNotes();

    await fillField('Notes', 'The back ');
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('The back ', {
      normalizer: (text) => text,
    });
  });

  it('shows a failed save and keeps the text', async () => {
    const { app } = await launchAppOnNotes();
    app.connection.failWrites();

    await fillField('Notes', NOTE);
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByText(/^Couldn't save\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(NOTE);
  });

  it('saves on Try again after a failure', async () => {
    const { app, readNotes } = await launchAppOnNotes();
    app.connection.failWrites();
    await fillField('Notes', NOTE);
    await advanceTime(TYPING_PAUSE_MS);
    app.connection.stopFailing();

    await pressButton('Try again');

    expect(await readNotes()).toEqual([NOTE]);
  });

  it('stays open with the text when the save on Back fails', async () => {
    const { app } = await launchAppOnNotes();
    app.connection.failWrites();
    await fillField('Notes', NOTE);

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(NOTE);
  });

  it('keeps the discard dialog open while a failed save is retried', async () => {
    const { app } = await launchAppOnNotes();
    app.connection.failWrites();
    await fillField('Notes', NOTE);
    await pressButton('Back');
    suspendWrites(app);

    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves and closes on Back once writes work again', async () => {
    const { app, readNotes } = await launchAppOnNotes();
    app.connection.failWrites();
    await fillField('Notes', NOTE);
    await advanceTime(TYPING_PAUSE_MS);
    app.connection.stopFailing();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Reflect' })).toBeOnTheScreen();
    expect(await readNotes()).toEqual([NOTE]);
  });

  it('saves a deletion that is made while the deleted text is being written', async () => {
    const { app, readNotes } = await launchAppOnNotes();
    const resumeWrites = suspendWrites(app);
    await fillField('Notes', NOTE);
    await advanceTime(TYPING_PAUSE_MS);
    await fillField('Notes', '');

    await pressButton('Back');
    resumeWrites();
    await advanceTime(TYPING_PAUSE_MS);
    await advanceTime(TYPING_PAUSE_MS);

    expect(await readNotes()).toEqual(['']);
  });

  it('closes when text that cannot be saved is discarded', async () => {
    await launchAppOnNotes();
    await fillField('Notes', OVERLONG_TEXT);

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('tab', { name: 'Reflect' })).toBeOnTheScreen();
  });

  it('refuses text over the limit with a message, and keeps it in the field', async () => {
    const { readNotes } = await launchAppOnNotes();

    await fillField('Notes', OVERLONG_TEXT);
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByText('Use 5,000 characters or fewer. This has 5,001.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(OVERLONG_TEXT);
    expect(await readNotes()).toEqual([]);
  });

  it('clears the error when the text is changed back to its saved value', async () => {
    await launchAppOnNotes();
    await fillField('Notes', OVERLONG_TEXT);
    await advanceTime(TYPING_PAUSE_MS);

    await fillField('Notes', '');
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('What worked and My next step', () => {
  it('shows both texts in Reflect after Done', async () => {
    await launchAppOnTaughtLesson();
    await pressButton(/^What worked/);
    await fillField('What worked', 'The bottle');
    await fillField('My next step', 'Talk less');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'What worked: The bottle' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'My next step: Talk less' })).toBeOnTheScreen();
  });

  it('saves one text while the other is over the limit', async () => {
    const { readDocument } = await launchAppOnTaughtLesson();
    await pressButton(/^My next step/);

    await fillField('What worked', OVERLONG_TEXT);
    await fillField('My next step', 'Talk less');
    await advanceTime(TYPING_PAUSE_MS);

    const { lesson } = await readDocument();
    expect(lesson).toMatchObject({ strengthsSummary: '', actionStep: 'Talk less' });
  });

  it('shows a failed save and keeps the text', async () => {
    const { app } = await launchAppOnTaughtLesson();
    await pressButton(/^What worked/);
    app.connection.failWrites();

    await fillField('What worked', 'The bottle');
    await advanceTime(TYPING_PAUSE_MS);

    expect(screen.getByText(/^Couldn't save\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('What worked')).toHaveDisplayValue('The bottle');
  });
});
