import { endRunAtPlannedEnd, getRunProgress, isRunForgotten } from '@/domain/run';
import { applySteps, createRun, MINUTE_MS } from '../../support/runStates';

const NEXT_DAY_MS = 19 * 60 * MINUTE_MS;

function getRecordedMinutes(state) {
  const endedState = endRunAtPlannedEnd(state, NEXT_DAY_MS);
  const { actualMsBySegmentId } = getRunProgress(endedState, NEXT_DAY_MS);
  return Object.values(actualMsBySegmentId).map((durationMs) => durationMs / MINUTE_MS);
}

it.each([
  [50 * MINUTE_MS, false],
  [50 * MINUTE_MS + 1, true],
])('at %d ms, a 20-minute run is forgotten: %s', (nowMs, expected) => {
  expect(isRunForgotten(createRun(), nowMs)).toBe(expected);
});

it('does not treat a long pause as forgotten', () => {
  expect(isRunForgotten(applySteps(createRun(), [1, 'pause']), NEXT_DAY_MS)).toBe(false);
});

it('records the planned minutes of a run that was left running', () => {
  expect(getRecordedMinutes(createRun())).toEqual([5, 10, 5]);
});

it('keeps an extension', () => {
  const state = applySteps(createRun([5]), [1, { type: 'extend', minutes: 5 }]);

  expect(getRecordedMinutes(state)).toEqual([10]);
});

it('removes an overrun that was paused later', () => {
  expect(getRecordedMinutes(applySteps(createRun([5]), [90, 'pause']))).toEqual([5]);
});

it('keeps the earlier time of a segment that was entered with no time left', () => {
  const state = applySteps(
    createRun([5, 10], { autoAdvance: false }),
    [7, 'next'],
    [8, 'previous'],
  );

  expect(getRecordedMinutes(state)).toEqual([7, 1]);
});
