import type { FeatureScreens } from '@/state/navigation';
import { InsightsScreen } from './screens/InsightsScreen';

export interface InsightsRoutes {
  /** `classKey` is the class selected at first. Null selects all classes. */
  Insights: { classKey: string | null };
}

export const insightsScreens: FeatureScreens<InsightsRoutes> = {
  Insights: { screen: InsightsScreen },
};
