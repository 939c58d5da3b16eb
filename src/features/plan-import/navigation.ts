import type { FeatureScreens } from '@/state/navigation';

export interface PlanImportRoutes {
  PastePlan: { lessonId: string };
}

export const planImportScreens: Partial<FeatureScreens<PlanImportRoutes>> = {};
