import { getQuickChecks, type QuickCheck } from '@/domain/reflection';
import { createOutcomeDocument, type OutcomeOptions } from '../../support/createOutcomeDocument';

function findCheck(kind: QuickCheck['kind'], outcomes: OutcomeOptions[]) {
  return getQuickChecks(createOutcomeDocument(outcomes)).find((check) => check.kind === kind);
}

describe('low engagement', () => {
  it('applies at exactly a quarter of the taught time', () => {
    const check = findCheck('lowEngagement', [
      { actualMinutes: 10, rating: 2 },
      { actualMinutes: 30, rating: 3 },
    ]);

    expect(check).toMatchObject({
      segments: [{ id: 'segment-1' }],
      lowRatedSeconds: 600,
      taughtSeconds: 2400,
      percent: 25,
      checkpointIds: ['7.2', '8.2'],
    });
  });

  it('adds up the time of every segment rated 1 or 2', () => {
    const check = findCheck('lowEngagement', [
      { actualMinutes: 6, rating: 1 },
      { actualMinutes: 28 },
      { actualMinutes: 6, rating: 2 },
    ]);

    expect(check).toMatchObject({ percent: 30 });
  });

  it('leaves breaks out of the taught time', () => {
    const check = findCheck('lowEngagement', [
      { actualMinutes: 10, rating: 2 },
      { actualMinutes: 20, intent: 'transition' },
      { actualMinutes: 30 },
    ]);

    expect(check).toMatchObject({ percent: 25 });
  });

  it.each<[string, OutcomeOptions[]]>([
    ['under a quarter', [{ actualMinutes: 9.9, rating: 1 }, { actualMinutes: 30 }]],
    ['a rating of 3', [{ actualMinutes: 30, rating: 3 }]],
    ['a break', [{ actualMinutes: 30, rating: 1, intent: 'transition' }, { actualMinutes: 5 }]],
    ['a lesson with no timings', [{ rating: 1 }]],
    ['a run of no length', [{ actualMinutes: 0, rating: 1 }]],
  ])('does not apply to %s', (_name, outcomes) => {
    expect(findCheck('lowEngagement', outcomes)).toBeUndefined();
  });
});

describe('engagement without evidence of learning', () => {
  it('lists each segment rated 4 or 5 with learning unchecked or seen from a few', () => {
    const check = findCheck('unseenLearning', [
      { rating: 4, learningEvidence: 'unchecked' },
      { rating: 5, learningEvidence: 'majority' },
      { rating: 5, learningEvidence: 'minority' },
    ]);

    expect(check).toMatchObject({
      segments: [{ id: 'segment-1' }, { id: 'segment-3' }],
      checkpointIds: ['6.4', '8.5'],
    });
  });

  it.each<[string, OutcomeOptions]>([
    ['a rating of 3', { rating: 3, learningEvidence: 'unchecked' }],
    ['an unanswered question', { rating: 5 }],
    ['an unrated segment', { learningEvidence: 'minority' }],
    ['a break', { rating: 5, learningEvidence: 'unchecked', intent: 'transition' }],
  ])('does not apply to %s', (_name, outcome) => {
    expect(findCheck('unseenLearning', [outcome])).toBeUndefined();
  });
});

describe('long explanation', () => {
  const LONG_EXPLANATION: OutcomeOptions = { intent: 'explain', plannedMinutes: 16 };

  it('applies to the planned minutes of a draft', () => {
    const check = findCheck('longExplanation', [LONG_EXPLANATION, { intent: 'reflect' }]);

    expect(check).toMatchObject({
      minutes: 16,
      nextTitle: 'Segment 2',
      checkpointIds: ['5.3', '6.4'],
    });
  });

  it('applies to the actual minutes of a taught lesson', () => {
    const check = findCheck('longExplanation', [{ intent: 'explain', actualMinutes: 19 }]);

    expect(check).toMatchObject({ minutes: 19, nextTitle: null });
  });

  it('adds up consecutive explanations', () => {
    const check = findCheck('longExplanation', [{ intent: 'explain' }, { intent: 'explain' }]);

    expect(check).toMatchObject({ minutes: 20 });
  });

  it('applies when more explaining comes before the practice', () => {
    const check = findCheck('longExplanation', [
      LONG_EXPLANATION,
      { intent: 'explain' },
      { intent: 'guidedPractice' },
    ]);

    expect(check).toMatchObject({ minutes: 16, nextTitle: 'Segment 2' });
  });

  it('applies when the run never reached the practice', () => {
    const check = findCheck('longExplanation', [
      { intent: 'explain', actualMinutes: 20 },
      { intent: 'guidedPractice' },
    ]);

    expect(check).toMatchObject({ nextTitle: null });
  });

  it.each(['guidedPractice', 'independentPractice', 'collaborate', 'assess', null] as const)(
    'does not apply when the next intent is %s',
    (intent) => {
      expect(findCheck('longExplanation', [LONG_EXPLANATION, { intent }])).toBeUndefined();
    },
  );

  it.each<[string, OutcomeOptions[]]>([
    ['a time that reads as 15 minutes', [{ intent: 'explain', actualMinutes: 15.2 }]],
    ['an explanation that ran shorter', [{ ...LONG_EXPLANATION, actualMinutes: 12 }]],
    ['an unreached explanation', [{ actualMinutes: 5 }, LONG_EXPLANATION]],
    ['practice after a break', [LONG_EXPLANATION, { intent: 'transition' }, { intent: 'assess' }]],
    [
      'two short explanations with an activity between',
      [{ intent: 'explain' }, { intent: 'explore' }, { intent: 'explain' }],
    ],
  ])('does not apply to %s', (_name, outcomes) => {
    expect(findCheck('longExplanation', outcomes)).toBeUndefined();
  });
});

describe('short check of learning', () => {
  it('applies under half the planned time', () => {
    const check = findCheck('shortAssessment', [{ intent: 'assess', actualMinutes: 4.9 }]);

    expect(check).toMatchObject({
      segments: [{ actualSeconds: 294, plannedMinutes: 10 }],
      checkpointIds: ['6.4', '9.3'],
    });
  });

  it('counts a check that the run never reached as no time', () => {
    const check = findCheck('shortAssessment', [{ actualMinutes: 50 }, { intent: 'assess' }]);

    expect(check).toMatchObject({ segments: [{ actualSeconds: 0 }] });
  });

  it('counts a check marked as not taught in an untimed lesson as no time', () => {
    const document = createOutcomeDocument([{ intent: 'assess', isSkipped: true }], {
      hasRun: true,
    });

    expect(getQuickChecks(document)).toMatchObject([{ kind: 'shortAssessment' }]);
  });

  it.each<[string, OutcomeOptions[]]>([
    ['exactly half', [{ intent: 'assess', actualMinutes: 5 }]],
    ['another intent', [{ intent: 'recall', actualMinutes: 1 }]],
    ['a draft', [{ intent: 'assess' }]],
    [
      'a plan edited after the run',
      [{ intent: 'assess', actualMinutes: 4, plannedMinutesAtRun: 4 }],
    ],
    ['a rated check with no timing', [{ actualMinutes: 50 }, { intent: 'assess', rating: 4 }]],
  ])('does not apply to %s', (_name, outcomes) => {
    expect(findCheck('shortAssessment', outcomes)).toBeUndefined();
  });
});

describe('no check of learning', () => {
  it('applies when every segment has another intent', () => {
    const check = findCheck('noAssessment', [{ intent: 'recall' }, { intent: 'explore' }]);

    expect(check).toMatchObject({ segmentCount: 2, minutes: 20, checkpointIds: ['6.4'] });
  });

  it.each<[string, OutcomeOptions[]]>([
    ['a plan with a check', [{ intent: 'explore' }, { intent: 'assess' }]],
    ['a plan with an unset intent', [{ intent: 'explore' }, { intent: null }]],
    ['a plan of only breaks', [{ intent: 'transition' }]],
    ['an empty plan', []],
  ])('does not apply to %s', (_name, outcomes) => {
    expect(findCheck('noAssessment', outcomes)).toBeUndefined();
  });
});

it('returns the first three checks that apply, in order of priority', () => {
  const document = createOutcomeDocument([
    { intent: 'assess', actualMinutes: 1, rating: 5, learningEvidence: 'unchecked' },
    { intent: 'explain', actualMinutes: 30, rating: 1 },
  ]);

  const kinds = getQuickChecks(document).map(({ kind }) => kind);

  expect(kinds).toEqual(['lowEngagement', 'unseenLearning', 'longExplanation']);
});
