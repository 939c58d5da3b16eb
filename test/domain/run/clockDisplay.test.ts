import { formatElapsedTime, getCountdown, getPlayheadFraction } from '@/domain/run';
import { applySteps, createRun, MINUTE_MS } from '../../support/runStates';

it.each([
  [999, '00:00'],
  [61_000, '01:01'],
  [75 * MINUTE_MS, '75:00'],
  [120 * MINUTE_MS + 5000, '120:05'],
])('formats %d ms of elapsed time as %s', (nowMs, expectedText) => {
  expect(formatElapsedTime(createRun(), nowMs)).toBe(expectedText);
});

it.each([
  [0, '05:00'],
  [5 * MINUTE_MS - 1, '00:01'],
  [5 * MINUTE_MS, '+00:00'],
  [6 * MINUTE_MS + 20_900, '+01:20'],
])('shows a five-minute countdown at %d ms as %s', (nowMs, expectedText) => {
  expect(getCountdown(createRun([5]), nowMs).clockText).toBe(expectedText);
});

it.each([
  [61_000, 2, 'minutes'],
  [60_000, 1, 'minutes'],
  [59_000, 59, 'seconds'],
])('rounds %d ms left to %d %s', (remainingMs, roundedCount, roundedUnit) => {
  const countdown = getCountdown(createRun([5]), 5 * MINUTE_MS - remainingMs);

  expect(countdown).toMatchObject({ roundedCount, roundedUnit });
});

it('includes an extension in the remaining fraction', () => {
  const state = applySteps(createRun([5]), [1, { type: 'extend', minutes: 5 }]);

  expect(getCountdown(state, 5 * MINUTE_MS).remainingFraction).toBe(0.5);
});

it.each([
  [5, 0.25],
  [45, 1],
])('puts the playhead of a 20-minute plan at minute %d at %d', (minutes, expectedFraction) => {
  expect(getPlayheadFraction(createRun(), minutes * MINUTE_MS)).toBe(expectedFraction);
});
