import type { FeatureScreens } from '@/state/navigation';
import { CheckpointDetailScreen } from './screens/CheckpointDetailScreen';

export interface GuidelinesRoutes {
  CheckpointDetail: { checkpointId: string };
}

export const guidelinesScreens: FeatureScreens<GuidelinesRoutes> = {
  CheckpointDetail: { screen: CheckpointDetailScreen },
};
