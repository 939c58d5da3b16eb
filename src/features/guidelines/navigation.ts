import type { FeatureScreens } from '@/state/navigation';

export interface GuidelinesRoutes {
  CheckpointDetail: { checkpointId: string };
}

export const guidelinesScreens: Partial<FeatureScreens<GuidelinesRoutes>> = {};
