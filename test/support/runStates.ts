import { applyRunCommand, createRunState, type RunCommand, type RunState } from '@/domain/run';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;

export function createRunSegments(plannedMinutes: readonly number[]) {
  return plannedMinutes.map((minutes, index) => ({ id: `s${index}`, plannedMinutes: minutes }));
}

/** Returns a run of segments `s0`, `s1` and so on. It starts at time 0 by default. */
export function createRun(plannedMinutes = [5, 10, 5], { autoAdvance = true, nowMs = 0 } = {}) {
  return createRunState({ segments: createRunSegments(plannedMinutes), autoAdvance, nowMs });
}

type Step = [atMinutes: number, command: RunCommand | Exclude<RunCommand['type'], 'extend'>];

export function applySteps(state: RunState, ...steps: Step[]) {
  return steps.reduce(
    (currentState, [atMinutes, command]) =>
      applyRunCommand(
        currentState,
        typeof command === 'string' ? { type: command } : command,
        atMinutes * MINUTE_MS,
      ),
    state,
  );
}
