import { InsightsScreen } from './screens/InsightsScreen';
import type { FeatureScreens } from '@/state/navigation';

export interface InsightsRoutes {
  /** `classKey` is the class selected at first. Null selects all classes. */
  Insights: { classKey: string | null };
}

export const insightsScreens: FeatureScreens<InsightsRoutes> = {
  Insights: { screen: InsightsScreen },
};
