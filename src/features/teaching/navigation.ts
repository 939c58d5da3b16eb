import type { FeatureScreens } from '@/state/navigation';

export interface TeachingRoutes {
  LiveTeach: undefined;
  Projection: undefined;
}

export const teachingScreens: Partial<FeatureScreens<TeachingRoutes>> = {};
