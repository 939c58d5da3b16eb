import type { LessonDetails, LessonDocument, Segment, SegmentContent } from '@/domain/lesson';
import { createSegmentContent } from '@/domain/lesson';
import { EMPTY_RATING_CONTENT, type RatingContent } from '@/domain/reflection';

export const LESSON_DETAILS: LessonDetails = {
  title: 'Particles and diffusion',
  className: '7B',
  subject: 'Science',
  date: '2027-01-11',
  learningIntentions: 'Explain diffusion using the particle model.',
  targetMinutes: 50,
};

export interface SegmentOptions extends Partial<SegmentContent> {
  actualMinutes?: number;
  rating?: Partial<RatingContent>;
}

/** Returns a document with the fields that analysis reads. Segment ids are "s1", "s2" and so on. */
export function createAnalysisDocument(
  segmentOptions: SegmentOptions[],
  { details = LESSON_DETAILS, barriers = [] } = {},
): LessonDocument {
  const segments = segmentOptions.map(({ actualMinutes, rating, ...content }, position) => ({
    ...createSegmentContent({ title: `Segment ${position + 1}`, plannedMinutes: 10, ...content }),
    id: `s${position + 1}`,
    position,
  })) as Segment[];
  const timings = segments.flatMap(({ id, plannedMinutes }, index) => {
    const { actualMinutes } = segmentOptions[index];
    if (actualMinutes === undefined) return [];
    return { segmentId: id, plannedMinutes, actualSeconds: actualMinutes * 60 };
  });
  const ratings = segments.flatMap(({ id }, index) => {
    const { rating } = segmentOptions[index];
    return rating ? { ...EMPTY_RATING_CONTENT, ...rating, segmentId: id } : [];
  });
  const run = timings.length > 0 ? { state: 'ended' } : null;
  return { lesson: details, segments, run, timings, ratings, barriers } as LessonDocument;
}

export function createOutlineResponse(...minutes: unknown[]) {
  return JSON.stringify({
    segments: minutes.map((value, index) => ({
      title: `Part ${index + 1}`,
      minutes: value,
      intent: 'explore',
    })),
  });
}

export function createFindingsResponse(...overrides: object[]) {
  return JSON.stringify({
    findings: overrides.map((finding) => ({
      type: 'barrier',
      explanation: 'Were the new words in the way?',
      suggestions: [{ checkpointId: '2.1', strategy: 'Use picture cards.' }],
      ...finding,
    })),
  });
}

export const SEGMENT_RESPONSE = '{"activity":"Time the dye.","materials":[],"checkpoints":[]}';
