import { getLessonStatistics } from '@/domain/reflection';
import { createOutcomeDocument, type OutcomeOptions } from '../../support/createOutcomeDocument';

function getStatistics(outcomes: OutcomeOptions[]) {
  return getLessonStatistics(createOutcomeDocument(outcomes, { hasRun: true }));
}

it('adds up the actual time of the reached segments', () => {
  expect(getStatistics([{ actualMinutes: 4 }, { actualMinutes: 12.5 }, {}]).actualSeconds).toBe(
    990,
  );
});

it('finds the longest overrun', () => {
  const statistics = getStatistics([{ actualMinutes: 12 }, { actualMinutes: 14 }]);

  expect(statistics.longestOverrunSeconds).toBe(240);
});

it('gives an overrun of 0 when every segment ended early', () => {
  expect(getStatistics([{ actualMinutes: 4 }]).longestOverrunSeconds).toBe(0);
});

it('uses the planned minutes from the time of the run', () => {
  const statistics = getStatistics([
    { plannedMinutes: 20, plannedMinutesAtRun: 5, actualMinutes: 8 },
  ]);

  expect(statistics).toMatchObject({ plannedMinutes: 5, longestOverrunSeconds: 180 });
});

it('has no times for a lesson that was marked as taught', () => {
  expect(getStatistics([{}])).toMatchObject({ actualSeconds: null, longestOverrunSeconds: null });
});

it('leaves unrated and skipped segments out of the average', () => {
  const statistics = getStatistics([{ rating: 5 }, { rating: 2 }, { isSkipped: true }, {}]);

  expect(statistics.averageRating).toBe(3.5);
});

it('has no average without a rating', () => {
  expect(getStatistics([{ isSkipped: true }]).averageRating).toBeNull();
});

it('counts a skipped segment as rated, and one with only a note as unrated', () => {
  const statistics = getStatistics([{ rating: 5 }, { isSkipped: true }, { note: 'Noisy' }]);

  expect(statistics).toMatchObject({ ratedSegmentCount: 2, segmentCount: 3 });
});
