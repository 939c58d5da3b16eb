import { z } from 'zod';
import { parseMinutes } from '../fieldSchemas';
import {
  createSegmentContent,
  fitSegmentsToTarget,
  getTotalPlannedMinutes,
  type LessonDetails,
  type SegmentContent,
} from '../lesson';
import { type IntegerRange, MAX_TEXT_LENGTH, SEGMENT_MINUTES_RANGE } from '../limits';
import { getNameKey } from '../text';
import { createDraftPrompt } from './draftPrompt';
import { findIntent, INTENT_KEYWORDS } from './intentGuidance';
import { createObjectSchema, type ModelRequest, type ObjectSchema } from './modelRequest';
import { parseModelResponse } from './parseModelResponse';
import { formatResponseInstruction } from './promptText';
import { createModelObjectSchema, createModelTextSchema, unwrapMember } from './responseSchemas';

export interface DraftBrief {
  details: LessonDetails;
  /** The drafts that the teacher asked to regenerate, oldest first. */
  rejectedDrafts: readonly (readonly SegmentContent[])[];
}

/** A response may hold more segments than were requested. */
const MAX_ACCEPTED_SEGMENT_COUNT = 20;
const REJECTED_TITLES_TOKENS = 200;

/** Successive drafts take these in turn, so that they differ by more than sampling. */
const TEACHING_APPROACHES = [
  'Open with something that makes students curious.',
  'Open with recall, then model the idea and practise it in small steps.',
  'Build the lesson around a problem that students solve in groups.',
  'Build the lesson around something that students make and share.',
];

/** The unit in languages that `parseMinutes` does not read: "minutos", "Minuten", "分钟". */
const MINUTES_UNIT = /(?:min|分)\D*$/i;

const minutesSchema = z.preprocess(
  (value) => (typeof value === 'string' ? parseMinutes(value.replace(MINUTES_UNIT, '')) : value),
  z.number().min(SEGMENT_MINUTES_RANGE.min).max(SEGMENT_MINUTES_RANGE.max),
);

/** The "1." and "(10 min)" of a title, which reordering and fitting the minutes would make wrong. */
const TITLE_ANNOTATIONS = /^\d{1,2}[.)] | \(\d+ ?min\w*\.?\)$/gi;

const titleSchema = createModelTextSchema(MAX_TEXT_LENGTH.segmentTitle).transform((title) =>
  title.replace(TITLE_ANNOTATIONS, ''),
);

const outlineSchema = z
  .array(
    createModelObjectSchema({
      title: titleSchema,
      minutes: minutesSchema,
      intent: z.string().catch('').transform(findIntent),
    }),
  )
  .min(1)
  .max(MAX_ACCEPTED_SEGMENT_COUNT);

function getSegmentCountRange(targetMinutes: number): IntegerRange {
  if (targetMinutes < 30) return { min: 3, max: 4 };
  return targetMinutes <= 60 ? { min: 4, max: 6 } : { min: 5, max: 8 };
}

function joinTitles(segments: readonly SegmentContent[]): string {
  return segments.map(({ title }) => title).join('; ');
}

function createResponseSchema(countRange: IntegerRange): ObjectSchema {
  const items = createObjectSchema('OutlineSegment', {
    title: { type: 'string' },
    minutes: { type: 'integer', maximum: SEGMENT_MINUTES_RANGE.max },
    intent: { type: 'string', enum: INTENT_KEYWORDS },
  });
  return createObjectSchema('LessonOutline', {
    segments: { type: 'array', items, minItems: countRange.min, maxItems: countRange.max },
  });
}

function parseOutline(responseText: string, targetMinutes: number): SegmentContent[] {
  const items = outlineSchema.parse(unwrapMember(parseModelResponse(responseText), 'segments'));
  const segments = fitSegmentsToTarget(
    items.map(({ title, minutes, intent }) =>
      createSegmentContent({ title, intent, plannedMinutes: minutes }),
    ),
    targetMinutes,
  );
  if (getTotalPlannedMinutes(segments) !== targetMinutes) {
    throw new RangeError(`${segments.length} segments cannot total targetMinutes ${targetMinutes}`);
  }
  return segments;
}

/** Requests the titles, intents and minutes of a lesson. The result totals its target exactly. */
export function createOutlineRequest({
  details,
  rejectedDrafts,
}: DraftBrief): ModelRequest<SegmentContent[]> {
  const countRange = getSegmentCountRange(details.targetMinutes);
  const rejectedTitles = joinTitles(rejectedDrafts.at(-1) ?? []);
  const prompt = createDraftPrompt(
    details,
    [['Rejected outline', rejectedTitles, REJECTED_TITLES_TOKENS]],
    [
      `Outline a complete lesson of ${details.targetMinutes} minutes in ${countRange.min} to ${countRange.max} segments.`,
      TEACHING_APPROACHES[rejectedDrafts.length % TEACHING_APPROACHES.length] ?? '',
      ...(rejectedTitles ? ['Use different activities and titles from the rejected outline.'] : []),
      'Include a segment with the intent "check", in which every student shows what they learned.',
      'title: specific to this lesson, at most 4 words or 6 Chinese characters.',
      'minutes: a whole number.',
      `intent: one of these English words: ${INTENT_KEYWORDS.join(', ')}.`,
      formatResponseInstruction('{"segments":[{"title":"...","minutes":5,"intent":"..."}]}'),
    ],
  );
  return {
    prompt,
    schema: createResponseSchema(countRange),
    parseResponse: (responseText) => {
      const segments = parseOutline(responseText, details.targetMinutes);
      if (getNameKey(joinTitles(segments)) === getNameKey(rejectedTitles)) {
        throw new Error('responseText repeats the titles of the last of rejectedDrafts');
      }
      return segments;
    },
  };
}
