import type { FindingType } from '../ai/analysis';
import {
  getLessonDetails,
  getSegmentOutcomes,
  type Intent,
  type LessonDetails,
  type LessonDocument,
  type ReflectionSummary,
  type Segment,
  type SegmentOutcome,
} from '../lesson';
import {
  type Barrier,
  EMPTY_RATING_CONTENT,
  getLessonStatistics,
  getTimeComparison,
  type LessonStatistics,
  type RatingContent,
  type TimeComparison,
} from '../reflection';
import { type Checkpoint, getCheckpoints } from '../udl';

/** Selects the optional text that can identify a child. */
export interface ReportOptions {
  includeNotes: boolean;
  includeLearnersAffected: boolean;
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includeNotes: false,
  includeLearnersAffected: false,
};

export interface ReportSegment extends RatingContent {
  id: string;
  title: string;
  intent: Intent | null;
  /** The planned minutes at the time of the run, if the run reached the segment. */
  plannedMinutes: number;
  actualSeconds: number | null;
}

export interface ReportBarrier {
  id: string;
  findingType: FindingType | null;
  /** Empty for a barrier that is not linked to a segment. */
  segmentTitle: string;
  description: string;
  learnersAffected: string;
  solution: string;
  checkpoints: Checkpoint[];
}

/** The only input of the preview and the PDF. Text that `ReportOptions` excludes is empty here. */
export interface Report extends LessonDetails, ReflectionSummary {
  statistics: LessonStatistics;
  timeComparison: TimeComparison;
  segments: ReportSegment[];
  /** The barriers that the teacher entered. */
  barriers: ReportBarrier[];
  /** The barriers that were added from AI findings. */
  keptFindings: ReportBarrier[];
  /** The number of `barriers` and `keptFindings`, excluding instructional illusions. */
  barrierCount: number;
}

function createReportSegment(
  { segment, timing, rating }: SegmentOutcome,
  options: ReportOptions,
): ReportSegment {
  const content = rating ?? EMPTY_RATING_CONTENT;
  return {
    id: segment.id,
    title: segment.title,
    intent: segment.intent,
    plannedMinutes: (timing ?? segment).plannedMinutes,
    actualSeconds: timing?.actualSeconds ?? null,
    rating: content.rating,
    learningEvidence: content.learningEvidence,
    isSkipped: content.isSkipped,
    note: options.includeNotes ? content.note : '',
  };
}

function createReportBarrier(
  barrier: Barrier,
  segments: readonly Segment[],
  options: ReportOptions,
): ReportBarrier {
  return {
    id: barrier.id,
    findingType: barrier.findingType,
    segmentTitle: segments.find(({ id }) => id === barrier.segmentId)?.title ?? '',
    description: barrier.description,
    learnersAffected: options.includeLearnersAffected ? barrier.learnersAffected : '',
    solution: barrier.solution,
    checkpoints: getCheckpoints(barrier.checkpointIds),
  };
}

export function createReport(document: LessonDocument, options: ReportOptions): Report {
  const { lesson, segments, barriers } = document;
  const outcomes = getSegmentOutcomes(document);

  function selectBarriers(source: Barrier['source']): ReportBarrier[] {
    return barriers
      .filter((barrier) => barrier.source === source)
      .map((barrier) => createReportBarrier(barrier, segments, options));
  }

  return {
    ...getLessonDetails(lesson),
    strengthsSummary: lesson.strengthsSummary,
    actionStep: lesson.actionStep,
    statistics: getLessonStatistics(document),
    timeComparison: getTimeComparison(outcomes),
    segments: outcomes.map((outcome) => createReportSegment(outcome, options)),
    barriers: selectBarriers('manual'),
    keptFindings: selectBarriers('ai'),
    barrierCount: barriers.filter(({ findingType }) => findingType !== 'illusion').length,
  };
}
