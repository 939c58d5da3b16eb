import { createOutlineRequest, type DraftBrief } from '@/domain/ai/outlineRequest';
import { createSegmentRequest } from '@/domain/ai/segmentRequest';
import type { SegmentContent } from '@/domain/lesson';
import type { LocalModel } from './LocalModel';
import { requestValidResponse } from './requestValidResponse';

export interface DraftProgress {
  /** Empty until the outline has been written. */
  segments: SegmentContent[];
  /** The number of leading `segments` that have their activity. */
  writtenCount: number;
}

interface DraftOptions {
  signal: AbortSignal;
  onProgress: (progress: DraftProgress) => void;
}

/** Requests an outline, then each of its segments. Rejects if any of them fails. */
export async function draftLesson(
  model: LocalModel,
  brief: DraftBrief,
  { signal, onProgress }: DraftOptions,
): Promise<SegmentContent[]> {
  const outline = await requestValidResponse(model, createOutlineRequest(brief), signal);
  const writtenSegments: SegmentContent[] = [];
  for (const [index, segment] of outline.entries()) {
    onProgress({ segments: [...writtenSegments, ...outline.slice(index)], writtenCount: index });
    const previousActivity = writtenSegments.at(-1)?.activity ?? '';
    const { details } = brief;
    const request = createSegmentRequest({ details, outline, segment, previousActivity });
    writtenSegments.push(await requestValidResponse(model, request, signal));
  }
  return writtenSegments;
}
