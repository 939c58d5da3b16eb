import { sumBy } from '../collections';
import type { LessonDocument } from '../lesson/lessonDocument';
import { getTotalPlannedMinutes } from '../lesson/planMinutes';
import type { Intent } from '../lesson/segment';
import { roundToMinutes, SECONDS_PER_MINUTE } from '../time';
import { type CheckedSegment, getCheckedSegments, getDurationSeconds } from './checkedSegment';
import { isLowRating } from './rating';

export type QuickCheck = { segments: CheckedSegment[]; checkpointIds: string[] } & (
  | { kind: 'lowEngagement'; lowRatedSeconds: number; taughtSeconds: number; percent: number }
  | { kind: 'unseenLearning' }
  | { kind: 'longExplanation'; minutes: number; nextTitle: string | null }
  | { kind: 'shortAssessment' }
  | { kind: 'noAssessment'; segmentCount: number; minutes: number }
);

/** A rule receives the lesson's segments in order, without breaks. */
type QuickCheckRule = (segments: CheckedSegment[]) => QuickCheck | null;

// These thresholds are Lesson Arc's own heuristics.
const MIN_HIGH_RATING = 4;
const MIN_LOW_ENGAGEMENT_FRACTION = 0.25;
const MAX_EXPLANATION_MINUTES = 15;
const MIN_ASSESSMENT_TIME_FRACTION = 0.5;
const MAX_QUICK_CHECK_COUNT = 3;

const FOLLOW_UP_INTENTS: readonly Intent[] = [
  'guidedPractice',
  'independentPractice',
  'collaborate',
  'assess',
];

function checkLowEngagement(segments: CheckedSegment[]): QuickCheck | null {
  const timedSegments = segments.filter(({ actualSeconds }) => actualSeconds);
  const lowRatedSegments = timedSegments.filter(({ rating }) => isLowRating(rating));
  const taughtSeconds = sumBy(timedSegments, getDurationSeconds);
  const lowRatedSeconds = sumBy(lowRatedSegments, getDurationSeconds);
  if (taughtSeconds === 0 || lowRatedSeconds < taughtSeconds * MIN_LOW_ENGAGEMENT_FRACTION) {
    return null;
  }
  return {
    kind: 'lowEngagement',
    segments: lowRatedSegments,
    lowRatedSeconds,
    taughtSeconds,
    percent: Math.round((100 * lowRatedSeconds) / taughtSeconds),
    checkpointIds: ['7.2', '8.2'],
  };
}

function checkUnseenLearning(segments: CheckedSegment[]): QuickCheck | null {
  const matches = segments.filter(
    ({ rating, learningEvidence }) =>
      rating !== null &&
      rating >= MIN_HIGH_RATING &&
      (learningEvidence === 'unchecked' || learningEvidence === 'minority'),
  );
  if (matches.length === 0) return null;
  return { kind: 'unseenLearning', segments: matches, checkpointIds: ['6.4', '8.5'] };
}

/** Consecutive explanations add up. The first stretch that passes the limit is reported. */
function checkLongExplanation(segments: CheckedSegment[]): QuickCheck | null {
  const taughtSegments = segments.filter(({ isMissed }) => !isMissed);
  let explanations: CheckedSegment[] = [];
  for (const [index, segment] of taughtSegments.entries()) {
    explanations = segment.intent === 'explain' ? [...explanations, segment] : [];
    const minutes = roundToMinutes(sumBy(explanations, getDurationSeconds));
    const next = taughtSegments[index + 1];
    const mayBeFollowedUp =
      next !== undefined && (next.intent === null || FOLLOW_UP_INTENTS.includes(next.intent));
    if (minutes > MAX_EXPLANATION_MINUTES && !mayBeFollowedUp) {
      return {
        kind: 'longExplanation',
        segments: explanations,
        minutes,
        nextTitle: next?.title ?? null,
        checkpointIds: ['5.3', '6.4'],
      };
    }
  }
  return null;
}

function checkShortAssessment(segments: CheckedSegment[]): QuickCheck | null {
  const matches = segments.filter(
    ({ intent, actualSeconds, plannedMinutes }) =>
      intent === 'assess' &&
      actualSeconds !== null &&
      actualSeconds < plannedMinutes * SECONDS_PER_MINUTE * MIN_ASSESSMENT_TIME_FRACTION,
  );
  if (matches.length === 0) return null;
  return { kind: 'shortAssessment', segments: matches, checkpointIds: ['6.4', '9.3'] };
}

function checkNoAssessment(segments: CheckedSegment[]): QuickCheck | null {
  const mayHaveAssessment = segments.some(({ intent }) => intent === 'assess' || intent === null);
  if (segments.length === 0 || mayHaveAssessment) return null;
  return {
    kind: 'noAssessment',
    segments: [],
    segmentCount: segments.length,
    minutes: getTotalPlannedMinutes(segments),
    checkpointIds: ['6.4'],
  };
}

/** In order of priority. */
const RULES: readonly QuickCheckRule[] = [
  checkLowEngagement,
  checkUnseenLearning,
  checkLongExplanation,
  checkShortAssessment,
  checkNoAssessment,
];

/** Returns the first three checks that apply to the lesson. Each rule gives at most one. */
export function getQuickChecks(document: LessonDocument): QuickCheck[] {
  const segments = getCheckedSegments(document);
  return RULES.flatMap((applyRule) => applyRule(segments) ?? []).slice(0, MAX_QUICK_CHECK_COUNT);
}
