import { ReportPreviewScreen } from './screens/ReportPreviewScreen';
import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';

export interface ReportRoutes {
  ReportPreview: { lessonId: string };
}

export const reportScreens: FeatureScreens<ReportRoutes> = {
  ReportPreview: { screen: withLessonDocument(ReportPreviewScreen) },
};
