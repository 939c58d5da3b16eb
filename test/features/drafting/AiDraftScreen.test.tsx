import { screen } from '@testing-library/react-native';
import { getTotalPlannedMinutes } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/FakeLocalModel';
import {
  createAppWithModel,
  DRAFT_FAILED_MESSAGE,
  generateDraft,
  launchAppOnNewDraft,
  launchAppOnStoredDraft,
  readLessons,
  UNAVAILABLE_MESSAGE,
} from '../../support/aiActions';
import { createSegments, readLesson } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { advanceTime, fillField, pressButton } from '../../support/userActions';

const DRAFT_TITLES = [
  'Mystery bottle',
  'How particles move',
  'Diffusion stations',
  'Compare results',
  'Exit ticket',
];
const WHOLE_DRAFT_MS = (DRAFT_TITLES.length + 1) * SLOW_RESPONSE_MS;

async function launchAppOnPreview() {
  const app = await launchAppOnNewDraft();
  await generateDraft();
  await screen.findByText('Your draft is ready');
  return app;
}

async function launchAppOnProgress() {
  const app = await launchAppOnNewDraft(createAppWithModel('slow'));
  await generateDraft();
  return app;
}

describe('the form', () => {
  it('asks for learning intentions', async () => {
    await launchAppOnStoredDraft({ learningIntentions: '' });

    await generateDraft();

    expect(await screen.findByText('Fill this in to continue')).toBeOnTheScreen();
  });

  it('rejects a target over 180 minutes', async () => {
    await launchAppOnNewDraft();
    await fillField('Target minutes', '181');

    await generateDraft();

    expect(await screen.findByText('Enter a whole number from 10 to 180')).toBeOnTheScreen();
  });

  it('goes back to the New lesson sheet with what was typed there', async () => {
    await launchAppOnNewDraft();

    await pressButton('Close');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Particles and diffusion');
  });

  it('asks before discarding edited intentions', async () => {
    await launchAppOnNewDraft();
    await fillField('Learning intentions', 'Describe osmosis.');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('while the model writes', () => {
  it('shows the outline, then each activity as it is written', async () => {
    await launchAppOnProgress();

    await advanceTime(2 * SLOW_RESPONSE_MS);

    expect(screen.getByRole('progressbar', { name: 'Writing segment 2 of 5' })).toBeOnTheScreen();
    expect(screen.getByText('Exit ticket')).toBeOnTheScreen();
    expect(screen.getByText(/^Put your hand up/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Watch the marbles/)).toBeNull();
  });

  it('keeps the screen awake until the draft is ready', async () => {
    // The preset's lookup returns new wrappers on each call, so only the actual one sees the calls.
    const keepAwake = jest.requireActual('expo-modules-core').requireNativeModule('ExpoKeepAwake');
    await launchAppOnProgress();
    const [tag] = keepAwake.activate.mock.lastCall;
    expect(keepAwake.deactivate).not.toHaveBeenCalledWith(tag);

    await advanceTime(WHOLE_DRAFT_MS);

    expect(keepAwake.deactivate).toHaveBeenCalledWith(tag);
  });

  it('stays on the form when a response arrives after Cancel', async () => {
    await launchAppOnProgress();

    await pressButton('Cancel');
    await advanceTime(WHOLE_DRAFT_MS);

    expect(screen.getByRole('heading', { name: 'Draft with AI' })).toBeOnTheScreen();
    expect(screen.queryByText(DRAFT_FAILED_MESSAGE)).toBeNull();
  });

  it('makes no further call after the screen closes', async () => {
    const app = await launchAppOnProgress();
    const generate = jest.spyOn(app.localModel, 'generate');

    await pressButton('Close');
    await advanceTime(WHOLE_DRAFT_MS);

    expect(generate).not.toHaveBeenCalled();
  });

  it('reports malformed output and saves nothing', async () => {
    const app = await launchAppOnNewDraft(createAppWithModel('malformed'));

    await generateDraft();

    expect(await screen.findByText(DRAFT_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(await readLessons(app)).toEqual([]);
  });
});

describe('the preview', () => {
  it('stores nothing before Accept', async () => {
    const app = await launchAppOnPreview();

    expect(await readLessons(app)).toEqual([]);
  });

  it('opens the lesson with its segments on Accept', async () => {
    await launchAppOnPreview();

    await pressButton('Accept');

    await screen.findByRole('tab', { name: 'Plan' });
    expect(getSegmentTitles()).toEqual(DRAFT_TITLES);
  });

  it('saves the edited intentions and target with a new lesson', async () => {
    const app = await launchAppOnNewDraft();
    await fillField('Learning intentions', 'Describe osmosis.');
    await fillField('Target minutes', '75');
    await generateDraft();

    await pressButton('Accept');

    const [{ id }] = await readLessons(app);
    const { lesson, segments } = await readLesson(app.database, id);
    expect(lesson).toMatchObject({ learningIntentions: 'Describe osmosis.', targetMinutes: 75 });
    expect(getTotalPlannedMinutes(segments)).toBe(75);
  });

  it('shows a different plan on Regenerate', async () => {
    await launchAppOnPreview();

    await pressButton('Regenerate');

    expect(await screen.findByText('Notice and wonder')).toBeOnTheScreen();
    expect(screen.queryByText('Mystery bottle')).toBeNull();
  });

  it('keeps the draft when Regenerate fails', async () => {
    const app = await launchAppOnPreview();
    app.localModel.mode = 'malformed';

    await pressButton('Regenerate');

    expect(await screen.findByText(DRAFT_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Mystery bottle')).toBeOnTheScreen();
  });

  it('returns to the form with what was typed on Cancel', async () => {
    await launchAppOnNewDraft();
    await fillField('Learning intentions', 'Describe osmosis.');
    await generateDraft();
    await screen.findByText('Your draft is ready');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Learning intentions')).toHaveDisplayValue('Describe osmosis.');
  });

  it('asks before closing', async () => {
    await launchAppOnPreview();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the draft when the save fails', async () => {
    const app = await launchAppOnPreview();
    app.connection.failWrites();

    await pressButton('Accept');

    expect(await screen.findByText(/Your draft is still here/)).toBeOnTheScreen();
    expect(screen.getByText('Mystery bottle')).toBeOnTheScreen();
  });
});

it('replaces the message of a failed draft with that of an invalid field', async () => {
  await launchAppOnNewDraft(createAppWithModel('malformed'));
  await generateDraft();
  await screen.findByText(DRAFT_FAILED_MESSAGE);
  await fillField('Target minutes', '200');

  await generateDraft();

  expect(await screen.findByText('Enter a whole number from 10 to 180')).toBeOnTheScreen();
  expect(screen.queryByText(DRAFT_FAILED_MESSAGE)).toBeNull();
});

describe('a lesson that has segments', () => {
  it.each([
    ['Add to the end', ['Segment 1', ...DRAFT_TITLES]],
    ['Replace the plan', DRAFT_TITLES],
  ])('applies "%s"', async (actionLabel, expectedTitles) => {
    await launchAppOnStoredDraft({ segments: createSegments(5) });
    await generateDraft();

    await pressButton('Accept');
    await pressButton(actionLabel);

    await screen.findByRole('tab', { name: 'Plan' });
    expect(getSegmentTitles()).toEqual(expectedTitles);
  });

  it('can only be replaced if the draft would exceed the segment limit', async () => {
    await launchAppOnStoredDraft({
      segments: createSegments(...Array(MAX_SEGMENT_COUNT - 4).fill(1)),
    });
    await generateDraft();

    await pressButton('Accept');

    expect(await screen.findByText(/can only replace the plan/)).toBeOnTheScreen();
    expect(screen.queryByText('Add to the end')).toBeNull();
  });
});

describe('with no model', () => {
  it('keeps the edits in Create blank if the model proves unavailable at Generate', async () => {
    const app = await launchAppOnNewDraft();
    await fillField('Learning intentions', 'Describe osmosis.');
    app.localModel.mode = 'unavailable';
    await generateDraft();
    await screen.findByText(UNAVAILABLE_MESSAGE);

    await pressButton('Create blank');

    expect(await readLessons(app)).toMatchObject([{ learningIntentions: 'Describe osmosis.' }]);
  });

  it('offers the templates', async () => {
    const app = await launchAppOnNewDraft(createAppWithModel('unavailable'));

    await pressButton('Use a template');

    expect(await screen.findByRole('heading', { name: /template/i })).toBeOnTheScreen();
    expect(await readLessons(app)).toEqual([]);
  });

  it('leaves the plan of a stored lesson unchanged', async () => {
    await launchAppOnStoredDraft(
      { segments: createSegments(5) },
      createAppWithModel('unavailable'),
    );

    await pressButton('Back to the lesson');

    await screen.findByRole('tab', { name: 'Plan' });
    expect(getSegmentTitles()).toEqual(['Segment 1']);
  });
});
