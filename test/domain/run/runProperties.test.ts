import fc from 'fast-check';
import {
  applyDueTransitions,
  applyRunCommand,
  endRunAtPlannedEnd,
  fromRunRecords,
  getBoundaryCues,
  getNextTickAtMs,
  getRunProgress,
  isRunForgotten,
  type RunState,
  segmentTimingSchema,
  teachRunSchema,
  toRunRecords,
} from '@/domain/run';
import { createRun, createRunSegments, MINUTE_MS } from '../../support/runStates';

const START_MS = Date.UTC(2027, 0, 11, 9);
const HOUR_MS = 60 * MINUTE_MS;

const commandArbitrary = fc.oneof(
  {
    weight: 16,
    arbitrary: fc.record({ type: fc.constantFrom('pause', 'resume', 'next', 'previous') }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('extend'), minutes: fc.constantFrom(1, 5) }),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'end' }) },
);

/** Ordinary gaps, gaps that land on boundaries, and clock jumps in both directions. */
const gapArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 0, max: 4 * MINUTE_MS }) },
  { weight: 3, arbitrary: fc.integer({ min: 0, max: 5 }).map((minutes) => minutes * MINUTE_MS) },
  { weight: 1, arbitrary: fc.integer({ min: -2 * HOUR_MS, max: 20 * HOUR_MS }) },
  { weight: 1, arbitrary: fc.integer({ min: -10 * MINUTE_MS, max: 0 }) },
);

const scenarioArbitrary = fc.record({
  plannedMinutes: fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 8 }),
  autoAdvance: fc.boolean(),
  steps: fc.array(fc.record({ command: commandArbitrary, gapMs: gapArbitrary }), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  }),
});

/** Calls `check` with the state after each command, and the time one gap later. */
function assertAfterEachStep(
  check: (state: RunState, nowMs: number, plannedMinutes: number[]) => void,
) {
  const property = fc.property(scenarioArbitrary, ({ plannedMinutes, autoAdvance, steps }) => {
    let nowMs = START_MS;
    let state = createRun(plannedMinutes, { autoAdvance, nowMs });
    for (const { command, gapMs } of steps) {
      state = applyRunCommand(state, command, nowMs);
      nowMs += gapMs;
      check(state, nowMs, plannedMinutes);
    }
  });
  fc.assert(property, { seed: 20270111, numRuns: 300 });
}

function getDurationsMs(state: RunState, nowMs: number) {
  return Object.values(getRunProgress(state, nowMs).actualMsBySegmentId);
}

function sumDurationsMs(state: RunState, nowMs: number) {
  return getDurationsMs(state, nowMs).reduce((total, durationMs) => total + durationMs, 0);
}

it('has segment durations that add up to the elapsed time', () => {
  assertAfterEachStep((state, nowMs) => {
    expect(sumDurationsMs(state, nowMs)).toBe(getRunProgress(state, nowMs).elapsedMs);
  });
});

it('has no negative duration', () => {
  assertAfterEachStep((state, nowMs) => {
    expect(Math.min(...getDurationsMs(state, nowMs))).toBeGreaterThanOrEqual(0);
  });
});

it('is unchanged by saving and reloading', () => {
  assertAfterEachStep((state, _nowMs, plannedMinutes) => {
    const { run, timings } = toRunRecords({ runId: 'run', lessonId: 'lesson', state });
    const records = {
      run: teachRunSchema.parse(run),
      timings: timings.map((timing) => segmentTimingSchema.parse(timing)),
    };

    expect(fromRunRecords(records, createRunSegments(plannedMinutes)).state).toEqual(state);
  });
});

it('reaches the same state whether transitions are noticed on time or late', () => {
  assertAfterEachStep((state, nowMs) => {
    const punctualState = getBoundaryCues(state)
      .filter(({ atMs }) => atMs <= nowMs)
      .reduce((currentState, { atMs }) => applyDueTransitions(currentState, atMs), state);

    expect(applyDueTransitions(state, nowMs)).toEqual(punctualState);
  });
});

it('schedules the next tick within one second, and never in the past', () => {
  assertAfterEachStep((state, nowMs) => {
    if (state.pausedAt !== null) return;

    const delayMs = getNextTickAtMs({ state, nowMs }) - nowMs;

    expect(delayMs).toBeGreaterThan(0);
    expect(delayMs).toBeLessThanOrEqual(1000);
  });
});

it('has durations that add up when a forgotten run ends at its planned end', () => {
  assertAfterEachStep((state, nowMs) => {
    if (state.endedAt !== null || !isRunForgotten(state, nowMs)) return;

    const endedState = endRunAtPlannedEnd(state, nowMs);

    expect(sumDurationsMs(endedState, nowMs)).toBe(getRunProgress(endedState, nowMs).elapsedMs);
  });
});
