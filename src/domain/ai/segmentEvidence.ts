import { getSegmentOutcomes, type LessonDocument, type SegmentOutcome } from '../lesson';
import { getLessonStatistics, type LearningEvidence } from '../reflection';
import { roundToMinutes } from '../time';
import { getIntentGuidance } from './intentGuidance';
import { type DataField, getLessonFields, SHORT_FIELD_TOKENS } from './promptText';

const FIELD_TOKENS = { intentions: 300, sequence: 200, activity: 250, list: 80, note: 200 };

const LEARNING_EVIDENCE_TEXTS: Record<LearningEvidence, string> = {
  majority: 'seen from most students',
  minority: 'seen from only a few students',
  unchecked: 'not checked',
};

function toPercent(part: number, total: number): number {
  return total > 0 ? Math.round((part / total) * 100) : 0;
}

/** Returns the segments to analyse: all but those marked as not taught. */
export function getAnalyzableOutcomes(document: LessonDocument): SegmentOutcome[] {
  return getSegmentOutcomes(document).filter(({ rating }) => !rating?.isSkipped);
}

function describeTiming(document: LessonDocument, { segment, timing }: SegmentOutcome): string {
  const totals = getLessonStatistics(document);
  if (!timing) {
    const share = toPercent(segment.plannedMinutes, totals.plannedMinutes);
    const plan = `planned ${segment.plannedMinutes} minutes, ${share}% of the plan`;
    if (!document.run) return `${plan}, not taught yet`;
    return `${plan}, ${totals.actualSeconds === null ? 'not timed' : 'not reached in the lesson'}`;
  }
  const actualMinutes = roundToMinutes(timing.actualSeconds);
  const overrunMinutes = actualMinutes - timing.plannedMinutes;
  const difference = `${Math.abs(overrunMinutes)} minutes ${overrunMinutes > 0 ? 'over' : 'under'}`;
  return [
    `planned ${timing.plannedMinutes} minutes`,
    `took ${actualMinutes} minutes`,
    overrunMinutes === 0 ? 'on time' : difference,
    `${toPercent(timing.actualSeconds, totals.actualSeconds ?? 0)}% of the lesson`,
  ].join(', ');
}

/** Returns the lesson as context and one segment's data, with every figure already computed. */
export function getEvidenceFields(document: LessonDocument, outcome: SegmentOutcome): DataField[] {
  const { segment, rating } = outcome;
  const { averageRating } = getLessonStatistics(document);
  // Barriers of this segment come first, so the budget cuts those of the whole lesson.
  const barriers = [segment.id, null].flatMap((segmentId) =>
    document.barriers.filter((barrier) => barrier.segmentId === segmentId),
  );
  const evidence = rating?.learningEvidence;
  return [
    ...getLessonFields(document.lesson, FIELD_TOKENS.intentions),
    ['All segments', document.segments.map(({ title }) => title).join('; '), FIELD_TOKENS.sequence],
    ['Average engagement', averageRating?.toFixed(1) ?? '', SHORT_FIELD_TOKENS],
    ['Segment', segment.title, SHORT_FIELD_TOKENS],
    ['Position', `${segment.position + 1} of ${document.segments.length}`, SHORT_FIELD_TOKENS],
    ['Segment intent', getIntentGuidance(segment.intent).keyword, SHORT_FIELD_TOKENS],
    ['Activity', segment.activity, FIELD_TOKENS.activity],
    ['Materials', segment.materials.join('; '), FIELD_TOKENS.list],
    ['Time', describeTiming(document, outcome), SHORT_FIELD_TOKENS],
    ['Engagement', rating?.rating ? `${rating.rating} of 5` : 'not rated', SHORT_FIELD_TOKENS],
    ['Learning', evidence ? LEARNING_EVIDENCE_TEXTS[evidence] : 'not recorded', SHORT_FIELD_TOKENS],
    ['Teacher note', rating?.note ?? '', FIELD_TOKENS.note],
    [
      'Known barriers',
      barriers.map(({ description }) => description).join('; '),
      FIELD_TOKENS.note,
    ],
  ];
}
