import {
  type AnalysisResult,
  type FindingContent,
  removeDuplicateFindings,
} from '@/domain/ai/findings';
import { createFindingsRequest } from '@/domain/ai/findingsRequest';
import { getAnalyzableOutcomes } from '@/domain/ai/segmentEvidence';
import type { LessonDocument, Segment } from '@/domain/lesson';
import { throwIfAborted } from '../abort';
import type { LocalModel } from './LocalModel';
import { ModelUnavailableError } from './modelErrors';
import { requestValidResponse } from './requestValidResponse';

export interface AnalysisProgress {
  segments: Segment[];
  /** The index of the segment that the model is reading. */
  currentIndex: number;
  failedSegmentIds: string[];
}

interface AnalysisOptions {
  signal: AbortSignal;
  onProgress: (progress: AnalysisProgress) => void;
}

const UNAVAILABLE_RESULT: AnalysisResult = {
  modelStatus: 'unavailable',
  findings: [],
  failedSegmentIds: [],
};

/**
 * Requests the findings of each segment in turn. A failed segment is recorded and the rest
 * continue. Rejects only after `signal` aborts.
 */
export async function analyzeLesson(
  model: LocalModel,
  document: LessonDocument,
  { signal, onProgress }: AnalysisOptions,
): Promise<AnalysisResult> {
  const isAvailable = await model.isAvailable();
  throwIfAborted(signal);
  if (!isAvailable) return UNAVAILABLE_RESULT;

  const outcomes = getAnalyzableOutcomes(document);
  const segments = outcomes.map(({ segment }) => segment);
  const findings: FindingContent[] = [];
  let failedSegmentIds: string[] = [];
  for (const [currentIndex, outcome] of outcomes.entries()) {
    onProgress({ segments, currentIndex, failedSegmentIds });
    try {
      const request = createFindingsRequest(document, outcome);
      findings.push(...(await requestValidResponse(model, request, signal)));
    } catch (error) {
      throwIfAborted(signal);
      if (error instanceof ModelUnavailableError && currentIndex === 0) return UNAVAILABLE_RESULT;
      failedSegmentIds = [...failedSegmentIds, outcome.segment.id];
    }
  }
  return {
    modelStatus: failedSegmentIds.length < outcomes.length ? 'ok' : 'failed',
    findings: removeDuplicateFindings(findings, document.barriers),
    failedSegmentIds,
  };
}
