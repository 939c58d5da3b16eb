import fc from 'fast-check';
import { fitSegmentsToTarget, getStartMinutes, getTotalPlannedMinutes } from '@/domain/lesson';

function createPlan(minutes: number[]) {
  return minutes.map((plannedMinutes) => ({ plannedMinutes }));
}

const planArbitrary = fc
  .array(fc.integer({ min: 1, max: 120 }), { minLength: 1, maxLength: 20 })
  .map(createPlan);
const targetArbitrary = fc.integer({ min: 10, max: 480 });

it('starts each segment where the previous one ends', () => {
  expect(getStartMinutes(createPlan([5, 10, 20]))).toEqual([0, 5, 15]);
});

describe('fitSegmentsToTarget', () => {
  it('keeps the proportions', () => {
    expect(fitSegmentsToTarget(createPlan([5, 10, 5]), 60)).toEqual(createPlan([15, 30, 15]));
  });

  it('totals the target, or the nearest reachable total', () => {
    fc.assert(
      fc.property(planArbitrary, targetArbitrary, (plan, targetMinutes) => {
        const expectedMinutes = Math.min(Math.max(targetMinutes, plan.length), plan.length * 120);

        expect(getTotalPlannedMinutes(fitSegmentsToTarget(plan, targetMinutes))).toBe(
          expectedMinutes,
        );
      }),
      { seed: 1 },
    );
  });

  it('keeps every segment from 1 to 120 minutes', () => {
    fc.assert(
      fc.property(planArbitrary, targetArbitrary, (plan, targetMinutes) => {
        const minutes = fitSegmentsToTarget(plan, targetMinutes).map(
          ({ plannedMinutes }) => plannedMinutes,
        );

        expect(minutes.filter((value) => value < 1 || value > 120)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
