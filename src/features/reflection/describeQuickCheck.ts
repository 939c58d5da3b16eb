import type { Intent } from '@/domain/lesson';
import { type CheckedSegment, getDurationSeconds, type QuickCheck } from '@/domain/reflection';
import { i18n } from '@/services/i18n';
import { formatActualMinutes, formatMinutes } from '@/services/i18n/formatters';

interface SegmentLine {
  text: string;
  /** Undefined on the line that counts the unlisted segments. */
  intent?: Intent | null;
}

interface QuickCheckText {
  question: string;
  observation: string;
  /** The figures of the first segments that the check is about, then a count of the others. */
  segmentLines: SegmentLine[];
}

const MAX_LISTED_SEGMENT_COUNT = 4;

function getObservation(check: QuickCheck): string {
  switch (check.kind) {
    case 'lowEngagement':
      return i18n.t('reflection.checks.lowEngagement.observation', {
        lowRated: formatActualMinutes(check.lowRatedSeconds),
        taught: formatActualMinutes(check.taughtSeconds),
        percent: check.percent,
      });
    case 'longExplanation': {
      const { minutes, nextTitle } = check;
      return nextTitle === null
        ? i18n.t('reflection.checks.longExplanation.observationAtEnd', { minutes })
        : i18n.t('reflection.checks.longExplanation.observation', { minutes, nextTitle });
    }
    case 'noAssessment':
      return i18n.t('reflection.checks.noAssessment.observation', {
        count: check.segmentCount,
        minutes: check.minutes,
      });
    case 'unseenLearning':
    case 'shortAssessment':
      return i18n.t(`reflection.checks.${check.kind}.observation`, {
        count: check.segments.length,
      });
  }
}

function getSegmentFigures(kind: QuickCheck['kind'], segment: CheckedSegment): string {
  const { learningEvidence, plannedMinutes } = segment;
  const rating = segment.rating ?? i18n.t('common.notRated');
  const duration = formatActualMinutes(getDurationSeconds(segment));
  switch (kind) {
    case 'lowEngagement':
      return i18n.t('reflection.checks.lowEngagement.figures', { duration, rating });
    case 'unseenLearning':
      return learningEvidence === 'minority'
        ? i18n.t('reflection.checks.unseenLearning.minorityFigures', { rating })
        : i18n.t('reflection.checks.unseenLearning.figures', { rating });
    case 'shortAssessment':
      return i18n.t('reflection.checks.shortAssessment.figures', {
        duration,
        planned: formatMinutes(plannedMinutes),
      });
    default:
      return duration;
  }
}

export function describeQuickCheck(check: QuickCheck): QuickCheckText {
  const segmentLines: SegmentLine[] = check.segments
    .slice(0, MAX_LISTED_SEGMENT_COUNT)
    .map((segment) => ({
      text: i18n.t('reflection.checks.segmentFigures', {
        title: segment.title,
        figures: getSegmentFigures(check.kind, segment),
      }),
      intent: segment.intent,
    }));
  const otherCount = check.segments.length - segmentLines.length;
  if (otherCount > 0) {
    segmentLines.push({ text: i18n.t('reflection.checks.moreSegments', { count: otherCount }) });
  }
  return {
    question: i18n.t(`reflection.checks.${check.kind}.question`),
    observation: getObservation(check),
    segmentLines,
  };
}
