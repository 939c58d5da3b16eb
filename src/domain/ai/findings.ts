import { uniqueBy } from '../collections';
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

/** Returns the latest successful one of `analyses`, newest first, made at or after `sinceMs`. */
export function findLatestAnalysis(
  analyses: readonly Analysis[],
  sinceMs = 0,
): Analysis | undefined {
  return analyses.find(
    ({ modelStatus, createdAt }) => modelStatus === 'ok' && createdAt >= sinceMs,
  );
}

export function countOpenFindings({ findings }: Analysis): number {
  return findings.filter(({ state }) => state === 'open').length;
}

/** Returns the initial values of a barrier that is added from a finding. */
export function getBarrierDraft({
  explanation,
  segmentId,
  suggestions,
}: Finding): Partial<BarrierContent> {
  return {
    description: explanation,
    segmentId,
    solution: suggestions.map(({ strategy }) => strategy).join('\n'),
    checkpointIds: suggestions.map(({ checkpointId }) => checkpointId),
  };
}
