import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';
import { withActiveRun } from './components/withActiveRun';
import { ActualMinutesScreen } from './screens/ActualMinutesScreen';
import { LiveTeachScreen } from './screens/LiveTeachScreen';
import { ProjectionScreen } from './screens/ProjectionScreen';
import { QuickNoteScreen } from './screens/QuickNoteScreen';

export interface TeachingRoutes {
  LiveTeach: undefined;
  Projection: undefined;
  QuickNote: { lessonId: string; segmentId: string };
  ActualMinutes: { lessonId: string; segmentId: string };
}

// The live screens are not modal routes: on iOS, `RunSupervisor` could not show a dialog over one.
export const teachingScreens: FeatureScreens<TeachingRoutes> = {
  LiveTeach: {
    screen: withActiveRun(LiveTeachScreen),
    options: { animation: 'slide_from_bottom' },
  },
  Projection: {
    screen: withActiveRun(ProjectionScreen),
    options: {
      animation: 'fade',
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  },
  QuickNote: {
    screen: withLessonDocument(QuickNoteScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
  ActualMinutes: {
    screen: withLessonDocument(ActualMinutesScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
