import { z } from 'zod';
import { uniqueBy } from '../collections';
import type { LessonDocument, SegmentOutcome } from '../lesson';
import { isLowRating } from '../reflection';
import { normalizeDigits } from '../text';
import { type Checkpoint, findCheckpoint, getCheckpoints } from '../udl';
import { FINDING_TYPES } from './analysis';
import type { FindingContent } from './findings';
import { getIntentGuidance } from './intentGuidance';
import { createObjectSchema, type ModelRequest, type ObjectSchema } from './modelRequest';
import { parseModelResponse } from './parseModelResponse';
import { formatCheckpointList, formatDataBlock, formatResponseInstruction } from './promptText';
import {
  createModelObjectSchema,
  createModelTextSchema,
  createOptionalListSchema,
  modelCheckpointIdSchema,
  unwrapMember,
} from './responseSchemas';
import { getEvidenceFields } from './segmentEvidence';

const MAX_FINDING_TEXT_LENGTH = 600;
const MAX_SUGGESTION_COUNT = 2;
const LOW_ENGAGEMENT_CHECKPOINT_IDS = ['7.2', '8.2'];
const WEAK_EVIDENCE_CHECKPOINT_IDS = ['6.4', '8.5'];

const QUESTION_MARK = /[?？؟]/;
const NUMBER = /\d+(?:\.\d+)?/g;
/** "No finding" as plain text, which models without guided generation tend to give. */
const NO_FINDING = /^\W*(?:no findings?|none)\W*$/i;

const findingsSchema = z.array(
  createModelObjectSchema({
    type: z.preprocess(
      (value) => /illusion|barrier/.exec(String(value).toLowerCase())?.[0],
      z.enum(FINDING_TYPES),
    ),
    explanation: createModelTextSchema(MAX_FINDING_TEXT_LENGTH),
    suggestions: createOptionalListSchema(
      createModelObjectSchema({
        checkpointId: modelCheckpointIdSchema.refine((id) => findCheckpoint(id) !== undefined),
        strategy: createModelTextSchema(MAX_FINDING_TEXT_LENGTH),
      }),
    ),
  }),
);

function getCandidateCheckpoints({ segment, rating }: SegmentOutcome): Checkpoint[] {
  const isEngagementLow = isLowRating(rating?.rating ?? null);
  return getCheckpoints([
    ...getIntentGuidance(segment.intent).checkpointIds,
    ...(isEngagementLow ? LOW_ENGAGEMENT_CHECKPOINT_IDS : []),
    ...(rating?.learningEvidence === 'majority' ? [] : WEAK_EVIDENCE_CHECKPOINT_IDS),
  ]);
}

function createResponseSchema(checkpoints: readonly Checkpoint[]): ObjectSchema {
  const suggestion = createObjectSchema('Suggestion', {
    checkpointId: { type: 'string', enum: checkpoints.map(({ id }) => id) },
    strategy: { type: 'string' },
  });
  const finding = createObjectSchema('Finding', {
    type: { type: 'string', enum: FINDING_TYPES },
    explanation: { type: 'string' },
    suggestions: { type: 'array', items: suggestion, minItems: 1, maxItems: MAX_SUGGESTION_COUNT },
  });
  return createObjectSchema('SegmentFindings', {
    findings: { type: 'array', items: finding, maxItems: 1 },
  });
}

function getNumbers(text: string): number[] {
  return (normalizeDigits(text).match(NUMBER) ?? []).map(Number);
}

/** Throws unless `explanation` asks a question and quotes only numbers found in `dataBlock`. */
function assertGroundedQuestion(explanation: string, dataBlock: string): void {
  if (!QUESTION_MARK.test(explanation)) throw new Error('explanation holds no question');
  const knownNumbers = getNumbers(dataBlock);
  const unknownNumber = getNumbers(explanation).find((value) => !knownNumbers.includes(value));
  if (unknownNumber !== undefined) {
    throw new Error(`explanation quotes ${unknownNumber}, which is not in the lesson's data`);
  }
}

function parseFindings(responseText: string): z.output<typeof findingsSchema> {
  if (NO_FINDING.test(responseText)) return [];
  const findings = unwrapMember(parseModelResponse(responseText), 'findings');
  return findingsSchema.parse([findings ?? []].flat());
}

/** Requests the findings of one segment. An empty result is valid. */
export function createFindingsRequest(
  document: LessonDocument,
  outcome: SegmentOutcome,
): ModelRequest<FindingContent[]> {
  const checkpoints = getCandidateCheckpoints(outcome);
  const dataBlock = formatDataBlock(getEvidenceFields(document, outcome));
  const prompt = [
    'You are an instructional coach. Review one segment of a lesson with its teacher.',
    dataBlock,
    'Engagement runs from 1, disengaged, to 5, highly engaged.',
    'A barrier is something in the design of the segment that keeps some students from learning. It is never a fault in the students.',
    'Instructional illusion means activity that looks productive but shows weak evidence of learning, for example a high time share with low engagement, or high engagement with no evidence of learning.',
    'Give one finding only if the data supports it. Do not repeat a known barrier. Otherwise reply {"findings":[]}',
    // The data includes the teacher's notes, and a kept finding is printed in the report.
    'Never name a student.',
    'type: "barrier" or "illusion".',
    'explanation: in English, at most 30 words. State one fact from the data, then ask the teacher a question about it. Use only numbers that are in the data.',
    `suggestions: 1 or ${MAX_SUGGESTION_COUNT} of these checkpoints, each with a strategy for this segment in at most 20 words.`,
    formatCheckpointList(checkpoints),
    formatResponseInstruction(
      '{"findings":[{"type":"...","explanation":"...","suggestions":[{"checkpointId":"...","strategy":"..."}]}]}',
    ),
  ].join('\n');
  return {
    prompt,
    schema: createResponseSchema(checkpoints),
    parseResponse: (responseText) =>
      uniqueBy(parseFindings(responseText), ({ type }) => type).map((finding) => {
        assertGroundedQuestion(finding.explanation, dataBlock);
        const suggestions = uniqueBy(finding.suggestions, ({ checkpointId }) => checkpointId);
        return {
          ...finding,
          segmentId: outcome.segment.id,
          suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
        };
      }),
  };
}
