import { z } from 'zod';
import guidelinesJson from './guidelines.json';

export type PrincipleId = 'engagement' | 'representation' | 'action_expression';

/** `id` and `title` are CAST's. `description` and `strategies` are Lesson Arc's own text. */
export interface Checkpoint {
  id: string;
  principle: PrincipleId;
  guidelineId: string;
  title: string;
  description: string;
  strategies: readonly string[];
}

export interface Guideline {
  id: string;
  title: string;
  checkpoints: readonly Checkpoint[];
}

export interface Principle {
  id: PrincipleId;
  title: string;
  guidelines: readonly Guideline[];
}

export interface CheckpointPath {
  principle: Principle;
  guideline: Guideline;
  checkpoint: Checkpoint;
}

export const UDL_CITATION: string = guidelinesJson.citation;

export const PRINCIPLES: readonly Principle[] = guidelinesJson.principles.map((principle) => {
  const principleId = principle.id as PrincipleId;
  return {
    id: principleId,
    title: principle.title,
    guidelines: principle.guidelines.map((guideline) => ({
      id: guideline.id,
      title: guideline.title,
      checkpoints: guideline.checkpoints.map((checkpoint) => ({
        ...checkpoint,
        principle: principleId,
        guidelineId: guideline.id,
      })),
    })),
  };
});

export const CHECKPOINTS: readonly Checkpoint[] = PRINCIPLES.flatMap((principle) =>
  principle.guidelines.flatMap((guideline) => guideline.checkpoints),
);

const checkpointsById = new Map(CHECKPOINTS.map((checkpoint) => [checkpoint.id, checkpoint]));

export function findCheckpoint(checkpointId: string): Checkpoint | undefined {
  return checkpointsById.get(checkpointId);
}

/** Returns the checkpoints of `checkpointIds` in that order, without unknown or repeated ids. */
export function getCheckpoints(checkpointIds: readonly string[]): Checkpoint[] {
  return [...new Set(checkpointIds)].flatMap((checkpointId) => findCheckpoint(checkpointId) ?? []);
}

export const checkpointIdSchema = z.enum([...checkpointsById.keys()]);
export const checkpointIdsSchema = z.array(checkpointIdSchema).max(CHECKPOINTS.length);

/** Returns the principle and the guideline that hold `checkpointId`. Throws if it is unknown. */
export function getCheckpointPath(checkpointId: string): CheckpointPath {
  for (const principle of PRINCIPLES) {
    for (const guideline of principle.guidelines) {
      const checkpoint = guideline.checkpoints.find(({ id }) => id === checkpointId);
      if (checkpoint) return { principle, guideline, checkpoint };
    }
  }
  throw new RangeError(`No checkpoint has checkpointId ${checkpointId}`);
}
