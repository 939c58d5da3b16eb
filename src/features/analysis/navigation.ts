import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';
import { AnalysisScreen } from './screens/AnalysisScreen';

export interface AnalysisRoutes {
  Analysis: { lessonId: string };
}

export const analysisScreens: FeatureScreens<AnalysisRoutes> = {
  Analysis: { screen: withLessonDocument(AnalysisScreen) },
};
