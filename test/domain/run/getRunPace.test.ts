import { getRunPace } from '@/domain/run';
import { applySteps, createRun, MINUTE_MS } from '../../support/runStates';

it.each([
  ['on time with no command', [], 3, 0, 20],
  ['ahead after an early Next', [[2, 'next']], 3, -3, 17],
  ['on time when less than a minute ahead', [[4.5, 'next']], 5, 0, 19],
  ['behind after an extension', [[1, { type: 'extend', minutes: 5 }]], 3, 5, 25],
  ['on time, with a later finish, during a pause', [[1, 'pause']], 11, 0, 30],
])('is %s', (_name, steps, nowMinutes, delayMinutes, finishMinutes) => {
  const pace = getRunPace(applySteps(createRun(), ...steps), nowMinutes * MINUTE_MS);

  expect(pace).toEqual({ delayMinutes, finishAtMs: finishMinutes * MINUTE_MS });
});

it('falls behind while a segment waits for the teacher', () => {
  const state = createRun([5, 10], { autoAdvance: false });

  expect(getRunPace(state, 7 * MINUTE_MS)).toEqual({ delayMinutes: 2, finishAtMs: 17 * MINUTE_MS });
});

it('has no finish time when the last segment overruns', () => {
  expect(getRunPace(createRun([5]), 6 * MINUTE_MS)).toEqual({ delayMinutes: 1, finishAtMs: null });
});
