import { z } from 'zod';
import { type LessonDetails, normalizeMaterials, type SegmentContent } from '../lesson';
import { MAX_MATERIAL_COUNT, MAX_TEXT_LENGTH } from '../limits';
import { getCheckpoints } from '../udl';
import { createDraftPrompt } from './draftPrompt';
import { getIntentGuidance } from './intentGuidance';
import { createObjectSchema, type ModelRequest } from './modelRequest';
import { parseModelResponse } from './parseModelResponse';
import { formatCheckpointList, formatResponseInstruction, SHORT_FIELD_TOKENS } from './promptText';
import {
  createModelObjectSchema,
  createModelTextSchema,
  createOptionalListSchema,
  modelCheckpointIdSchema,
} from './responseSchemas';

interface SegmentBrief {
  details: LessonDetails;
  outline: readonly SegmentContent[];
  /** An item of `outline`. */
  segment: SegmentContent;
  /** The activity written for the segment before it, or the empty string. */
  previousActivity: string;
}

const REQUESTED_MATERIAL_COUNT = 4;
const REQUESTED_CHECKPOINT_COUNT = 2;
const OUTLINE_TOKENS = 300;
const PREVIOUS_ACTIVITY_TOKENS = 120;
const NO_MATERIAL = /^(?:none|nothing|n\/a)\.?$/i;
const LIST_SEPARATOR = /[,;，、]/;

/** A list that a model may also give as one comma-separated string. */
function createTextListSchema(itemSchema: z.ZodType<string>): z.ZodType<string[]> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.split(LIST_SEPARATOR) : value),
    createOptionalListSchema(itemSchema),
  );
}

const segmentResponseSchema = createModelObjectSchema({
  activity: z.preprocess(
    (value) => z.array(z.string()).safeParse(value).data?.join(' ') ?? value,
    createModelTextSchema(MAX_TEXT_LENGTH.paragraph),
  ),
  materials: createTextListSchema(
    createModelTextSchema(MAX_TEXT_LENGTH.name).refine((name) => !NO_MATERIAL.test(name)),
  ),
  checkpoints: createTextListSchema(modelCheckpointIdSchema),
});

/** Requests the activity, materials and checkpoints of one segment of an outline. */
export function createSegmentRequest({
  details,
  outline,
  segment,
  previousActivity,
}: SegmentBrief): ModelRequest<SegmentContent> {
  const { keyword, checkpointIds } = getIntentGuidance(segment.intent);
  const prompt = createDraftPrompt(
    details,
    [
      ['Outline', outline.map(({ title }) => title).join('; '), OUTLINE_TOKENS],
      ['Previous activity', previousActivity, PREVIOUS_ACTIVITY_TOKENS],
      ['Segment', segment.title, SHORT_FIELD_TOKENS],
      ['Segment intent', keyword, SHORT_FIELD_TOKENS],
    ],
    [
      `Write only that segment. It lasts ${segment.plannedMinutes} minutes.`,
      'activity: what to do, written to the students, who will read it on the board. Be concrete. At most 40 words or 60 Chinese characters.',
      ...(segment.intent === 'assess'
        ? ['Give the question or task with which every student shows what they learned.']
        : []),
      `materials: up to ${REQUESTED_MATERIAL_COUNT} ordinary classroom items, each at most 3 words.`,
      `checkpoints: the ids of up to ${REQUESTED_CHECKPOINT_COUNT} of these that the activity supports.`,
      formatCheckpointList(getCheckpoints(checkpointIds)),
      formatResponseInstruction('{"activity":"...","materials":["..."],"checkpoints":["..."]}'),
    ],
  );
  return {
    prompt,
    schema: createObjectSchema('SegmentContent', {
      activity: { type: 'string' },
      materials: { type: 'array', items: { type: 'string' }, maxItems: REQUESTED_MATERIAL_COUNT },
      checkpoints: {
        type: 'array',
        items: { type: 'string', enum: checkpointIds },
        maxItems: REQUESTED_CHECKPOINT_COUNT,
      },
    }),
    parseResponse: (responseText) => {
      const response = segmentResponseSchema.parse(parseModelResponse(responseText));
      return {
        ...segment,
        activity: response.activity,
        materials: normalizeMaterials(response.materials).slice(0, MAX_MATERIAL_COUNT),
        checkpointIds: getCheckpoints(response.checkpoints).map(({ id }) => id),
      };
    },
  };
}
