import { getSegmentOutcomes } from '@/domain/lesson';
import { getTimeComparison } from '@/domain/reflection';
import { createOutcomeDocument, type OutcomeOptions } from '../../support/createOutcomeDocument';

function getComparison(outcomes: OutcomeOptions[]) {
  return getTimeComparison(getSegmentOutcomes(createOutcomeDocument(outcomes)));
}

it('draws only the segments that took time in the actual strip', () => {
  const { actual } = getComparison([
    { intent: 'recall', actualMinutes: 2.5 },
    { actualMinutes: 0 },
    {},
  ]);

  expect(actual).toEqual([{ intent: 'recall', plannedMinutes: 2.5 }]);
});

it('draws the plan as it was at the time of the run', () => {
  const { planned } = getComparison([{ plannedMinutesAtRun: 5, actualMinutes: 8 }, {}]);

  expect(planned.map(({ plannedMinutes }) => plannedMinutes)).toEqual([5, 10]);
});

it.each([
  [4, 10],
  [14, 14],
])('scales %i actual minutes of 10 planned to %i', (actualMinutes, expectedScaleMinutes) => {
  expect(getComparison([{ actualMinutes }]).scaleMinutes).toBe(expectedScaleMinutes);
});
