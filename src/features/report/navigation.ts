import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';
import { ReportPreviewScreen } from './screens/ReportPreviewScreen';

export interface ReportRoutes {
  ReportPreview: { lessonId: string };
}

export const reportScreens: FeatureScreens<ReportRoutes> = {
  ReportPreview: { screen: withLessonDocument(ReportPreviewScreen) },
};
