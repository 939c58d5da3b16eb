import { AnalysisScreen } from './screens/AnalysisScreen';
import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';

export interface AnalysisRoutes {
  Analysis: { lessonId: string };
}

export const analysisScreens: FeatureScreens<AnalysisRoutes> = {
  Analysis: { screen: withLessonDocument(AnalysisScreen) },
};
