import { uniqueBy } from '../collections';
import type { Segment } from '../lesson';
import type { Barrier, BarrierContent } from '../reflection';
import { getNameKey } from '../text';
import type { Analysis, Finding } from './analysis';

/** A finding before it is stored. */
export type FindingContent = Omit<Finding, 'id' | 'state'>;

/** An analysis before it is stored. */
export interface AnalysisResult extends Pick<Analysis, 'modelStatus' | 'failedSegmentIds'> {
  findings: FindingContent[];
}

/** Removes each finding that repeats an earlier one or the description of one of `barriers`. */
export function removeDuplicateFindings(
  findings: readonly FindingContent[],
  barriers: readonly Barrier[],
): FindingContent[] {
  const barrierKeys = new Set(barriers.map(({ description }) => getNameKey(description)));
  return uniqueBy(findings, ({ explanation }) => getNameKey(explanation)).filter(
    ({ explanation }) => !barrierKeys.has(getNameKey(explanation)),
  );
}

export function countOpenFindings({ findings }: Analysis): number {
  return findings.filter(({ state }) => state === 'open').length;
}

/** Returns the barrier editor's initial values. `segment` is undefined if it has been deleted. */
export function getBarrierDraft(
  { explanation, suggestions }: Finding,
  segment: Pick<Segment, 'id'> | undefined,
): Partial<BarrierContent> {
  return {
    description: explanation,
    segmentId: segment?.id ?? null,
    solution: suggestions.map(({ strategy }) => strategy).join('\n'),
    checkpointIds: suggestions.map(({ checkpointId }) => checkpointId),
  };
}
