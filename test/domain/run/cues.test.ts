import {
  applyDueTransitions,
  findRecentBoundaryCue,
  getBoundaryCues,
  getDueCueType,
  getNextTickAtMs,
} from '@/domain/run';
import { applySteps, createRun, MINUTE_MS } from '../../support/runStates';

function getCueTypeBetween(state, fromMinutes: number, toMinutes: number) {
  const nowMs = toMinutes * MINUTE_MS;
  return getDueCueType(
    { state, nowMs: fromMinutes * MINUTE_MS },
    { state: applyDueTransitions(state, nowMs), nowMs },
  );
}

describe('getBoundaryCues', () => {
  it('lists each transition, then the overrun of the last segment', () => {
    expect(getBoundaryCues(createRun())).toEqual([
      { type: 'transition', atMs: 5 * MINUTE_MS, segmentIndex: 1 },
      { type: 'transition', atMs: 15 * MINUTE_MS, segmentIndex: 2 },
      { type: 'overrun', atMs: 20 * MINUTE_MS, segmentIndex: 2 },
    ]);
  });

  it('lists only the current boundary when autoAdvance is off', () => {
    expect(getBoundaryCues(createRun([5, 10], { autoAdvance: false }))).toEqual([
      { type: 'overrun', atMs: 5 * MINUTE_MS, segmentIndex: 0 },
    ]);
  });

  it.each(['pause', 'end'] as const)('is empty after %s', (type) => {
    expect(getBoundaryCues(applySteps(createRun(), [1, type]))).toEqual([]);
  });
});

describe('getDueCueType', () => {
  it.each([
    ['nothing in the middle of a segment', [5, 10], 1, 2, null],
    ['a warning one minute before the boundary', [5, 10], 3.5, 4, 'warning'],
    ['no second warning', [5, 10], 4, 4.5, null],
    ['no warning in a one-minute segment', [1, 10], 0, 0.5, null],
    ['a transition at the boundary', [5, 10], 4.5, 5, 'transition'],
    ['one transition for several that are overdue', [1, 1, 1, 10], 0, 4, 'transition'],
    ['an overrun at the end of the last segment', [5], 4.5, 5, 'overrun'],
    ['the overrun in place of an overdue warning', [5], 1, 6, 'overrun'],
    ['no second overrun', [5], 5, 6, null],
  ])('returns %s', (_name, plannedMinutes, fromMinutes, toMinutes, expectedType) => {
    expect(getCueTypeBetween(createRun(plannedMinutes), fromMinutes, toMinutes)).toBe(expectedType);
  });

  it('does not repeat a warning after a pause', () => {
    const state = applySteps(createRun(), [4.25, 'pause'], [10, 'resume']);

    expect(getCueTypeBetween(state, 10, 10.5)).toBeNull();
  });

  it('warns again before the end of an extension', () => {
    const state = applySteps(createRun(), [4.5, { type: 'extend', minutes: 5 }]);

    expect(getCueTypeBetween(state, 8.5, 9)).toBe('warning');
  });
});

describe('getNextTickAtMs', () => {
  it('returns the next whole second of elapsed time', () => {
    expect(getNextTickAtMs({ state: createRun([5], { nowMs: 250 }), nowMs: 1400 })).toBe(2250);
  });

  it('returns a boundary that falls between two seconds', () => {
    const state = applySteps(createRun([5, 1, 5]), [400 / MINUTE_MS, 'next']);

    expect(getNextTickAtMs({ state, nowMs: 60_000 })).toBe(60_400);
  });

  it('returns null while paused', () => {
    const state = applySteps(createRun(), [1, 'pause']);

    expect(getNextTickAtMs({ state, nowMs: MINUTE_MS })).toBeNull();
  });
});

describe('findRecentBoundaryCue', () => {
  it.each([
    [-1, undefined],
    [0, 2],
    [14_999, 2],
    [15_000, undefined],
  ])('at %d ms after the second boundary finds segmentIndex %s', (delayMs, expectedIndex) => {
    const cue = findRecentBoundaryCue({ state: createRun(), nowMs: 0 }, 15 * MINUTE_MS + delayMs);

    expect(cue?.segmentIndex).toBe(expectedIndex);
  });

  it('ignores an overrun that the previous snapshot had already reached', () => {
    const previous = { state: createRun([5]), nowMs: 5 * MINUTE_MS };

    expect(findRecentBoundaryCue(previous, previous.nowMs + 1000)).toBeUndefined();
  });
});
