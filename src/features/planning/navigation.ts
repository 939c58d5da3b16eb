import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens } from '@/state/navigation';
import { SegmentEditorScreen } from './screens/SegmentEditorScreen';

export interface PlanningRoutes {
  /** Leave `segmentId` out to add a segment. */
  SegmentEditor: { lessonId: string; segmentId?: string };
}

export const planningScreens: FeatureScreens<PlanningRoutes> = {
  SegmentEditor: {
    screen: withLessonDocument(SegmentEditorScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
