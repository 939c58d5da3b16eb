import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/domain/time';
import { saveAnalysis } from '@/services/database/mutations/analysisMutations';
import { markAsTaught } from '@/services/database/mutations/runMutations';
import { SLOW_RESPONSE_MS } from '../../../dev/fakes/FakeLocalModel';
import {
  createAppWithModel,
  launchAppOnAnalysis,
  RATED_LESSON,
  readAnalyses,
  UNAVAILABLE_MESSAGE,
} from '../../support/aiActions';
import { readLesson } from '../../support/factories';
import { TestApp } from '../../support/TestApp';
import { advanceTime, openLesson, pressButton } from '../../support/userActions';

const ILLUSION_QUESTION =
  'The class was highly engaged for 21 minutes. What showed that they could explain what they did?';
const WHOLE_ANALYSIS_MS = 2 * SLOW_RESPONSE_MS;

async function launchAppOnFindings() {
  const launchResult = await launchAppOnAnalysis();
  await screen.findByText('2 things to look at');
  return launchResult;
}

describe('findings', () => {
  it('show their type, AI mark, segment, question, checkpoint and strategy', async () => {
    await launchAppOnFindings();

    expect(screen.getAllByText('AI')).toHaveLength(2);
    for (const text of [
      'Instructional illusion',
      'Diffusion stations',
      ILLUSION_QUESTION,
      'Enhance capacity for monitoring progress',
      /^Stop halfway/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('fill in the barrier that is added from them', async () => {
    const { app, lessonId, segmentIds } = await launchAppOnFindings();

    await pressButton('Add as barrier');
    await pressButton('Save');

    expect((await readLesson(app.database, lessonId)).barriers).toMatchObject([
      {
        description: ILLUSION_QUESTION,
        segmentId: segmentIds[1],
        solution: expect.stringMatching(/^Stop halfway/),
        checkpointIds: ['6.4'],
        source: 'ai',
      },
    ]);
  });

  it('become accepted when the barrier is saved', async () => {
    await launchAppOnFindings();

    await pressButton('Add as barrier');
    await pressButton('Save');

    expect(await screen.findByText('Added as a barrier')).toBeOnTheScreen();
  });

  it('stay open when the barrier editor is closed', async () => {
    await launchAppOnFindings();

    await pressButton('Add as barrier');
    await pressButton('Close');

    expect(await screen.findByText('2 things to look at')).toBeOnTheScreen();
  });

  it('can be dismissed and restored', async () => {
    await launchAppOnFindings();
    await pressButton('Dismiss');
    await screen.findByText('1 thing to look at');

    await pressButton('Undo');

    expect(await screen.findByText('2 things to look at')).toBeOnTheScreen();
  });

  it('report a dismissal that fails to save', async () => {
    const { app } = await launchAppOnFindings();
    app.connection.failWrites();

    await pressButton('Dismiss');

    expect(await screen.findByText("Couldn't save that change.")).toBeOnTheScreen();
  });

  it('name a segment that was not analysed', async () => {
    const app = new TestApp();
    jest
      .spyOn(app.localModel, 'generate')
      .mockResolvedValueOnce('No.')
      .mockResolvedValueOnce('No.');

    await launchAppOnAnalysis(RATED_LESSON, app);

    expect(await screen.findByText('Not analysed: How particles move.')).toBeOnTheScreen();
    expect(screen.getByText(ILLUSION_QUESTION)).toBeOnTheScreen();
  });

  it('survive a failed save', async () => {
    const { app } = await launchAppOnAnalysis(RATED_LESSON, createAppWithModel('slow'));
    app.connection.failWrites();
    await advanceTime(WHOLE_ANALYSIS_MS);
    await screen.findByText("Couldn't save the analysis");
    app.connection.shouldFail = () => false;

    await pressButton('Try again');

    expect(await screen.findByText('2 things to look at')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('counts the segments', async () => {
    await launchAppOnAnalysis(RATED_LESSON, createAppWithModel('slow'));

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByRole('progressbar', { name: 'Reading segment 2 of 2' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('stores nothing after %s', async (buttonLabel) => {
    const { app, lessonId } = await launchAppOnAnalysis(RATED_LESSON, createAppWithModel('slow'));
    await advanceTime(SLOW_RESPONSE_MS);

    await pressButton(buttonLabel);
    await advanceTime(WHOLE_ANALYSIS_MS);

    expect(await readAnalyses(app, lessonId)).toEqual([]);
  });

  it('returns to the previous findings when Analyse again is cancelled', async () => {
    const { app } = await launchAppOnFindings();
    app.localModel.mode = 'slow';
    await pressButton('Analyse again');

    await pressButton('Cancel');

    expect(await screen.findByText('2 things to look at')).toBeOnTheScreen();
  });
});

describe('past analyses', () => {
  it('reopen without a new call', async () => {
    const { app } = await launchAppOnFindings();
    const generate = jest.spyOn(app.localModel, 'generate');
    await pressButton('Back');

    await pressButton('Analyse with AI');

    expect(await screen.findByText('2 things to look at')).toBeOnTheScreen();
    expect(generate).not.toHaveBeenCalled();
  });

  it('give way to a new one if the lesson has been taught since', async () => {
    const app = new TestApp();
    const { lessonId } = await app.storeLesson({ segments: RATED_LESSON.segments });
    const result = { modelStatus: 'ok', findings: [], failedSegmentIds: [] };
    await saveAnalysis(app.database, { lessonId, result });
    jest.advanceTimersByTime(MS_PER_MINUTE);
    await markAsTaught(app.database, { lessonId, nowMs: Date.now() });
    await app.launch();
    await openLesson('Particles and diffusion');

    await pressButton('Analyse with AI');

    expect(await screen.findByText('1 thing to look at')).toBeOnTheScreen();
  });

  it('are listed by date and can be reopened', async () => {
    await launchAppOnFindings();
    await pressButton('Dismiss');
    await advanceTime(5 * MS_PER_MINUTE);
    await pressButton('Analyse again');
    await screen.findByText('2 things to look at');

    await pressButton('Past analyses');
    await pressButton('Mon 11 Jan · 09:10');

    expect(await screen.findByText('Dismissed')).toBeOnTheScreen();
  });
});

it.each([
  ['unavailable', UNAVAILABLE_MESSAGE, 'unavailable'],
  ['malformed', "Couldn't analyse this lesson", 'failed'],
] as const)('offers the quick checks when the model is %s', async (mode, message, modelStatus) => {
  const { app, lessonId } = await launchAppOnAnalysis(RATED_LESSON, createAppWithModel(mode));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Quick checks' })).toBeOnTheScreen();
  expect(await readAnalyses(app, lessonId)).toMatchObject([{ modelStatus }]);
});

it('says that a lesson with no segments has nothing to analyse', async () => {
  await launchAppOnAnalysis({ segments: [] });

  expect(await screen.findByText('Nothing to analyse yet')).toBeOnTheScreen();
});
