import { CheckpointDetailScreen } from './screens/CheckpointDetailScreen';
import type { FeatureScreens } from '@/state/navigation';

export interface GuidelinesRoutes {
  CheckpointDetail: { checkpointId: string };
}

export const guidelinesScreens: FeatureScreens<GuidelinesRoutes> = {
  CheckpointDetail: { screen: CheckpointDetailScreen },
};
