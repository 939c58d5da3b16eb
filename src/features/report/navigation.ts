import type { FeatureScreens } from '@/state/navigation';

export interface ReportRoutes {
  ReportPreview: { lessonId: string };
}

export const reportScreens: Partial<FeatureScreens<ReportRoutes>> = {};
