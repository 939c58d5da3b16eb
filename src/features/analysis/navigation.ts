import type { FeatureScreens } from '@/state/navigation';

export interface AnalysisRoutes {
  Analysis: { lessonId: string };
}

export const analysisScreens: Partial<FeatureScreens<AnalysisRoutes>> = {};
