import { withLessonDocument } from '@/components/withLessonDocument';
import type { Finding } from '@/domain/ai/analysis';
import type { ReflectionSummary } from '@/domain/lesson';
import type { BarrierContent } from '@/domain/reflection';
import type { FeatureScreens } from '@/state/navigation';
import { BarrierEditorScreen } from './screens/BarrierEditorScreen';
import { ReflectionSummaryScreen } from './screens/ReflectionSummaryScreen';
import { SegmentReflectionScreen } from './screens/SegmentReflectionScreen';

export interface ReflectionRoutes {
  SegmentReflection: { lessonId: string; segmentId: string };
  ReflectionSummary: { lessonId: string; focusedField: keyof ReflectionSummary };
  BarrierEditor: {
    lessonId: string;
    /** The barrier to edit. Leave it out to add one. */
    barrierId?: string;
    /** The initial values of a new barrier. */
    draft?: Partial<BarrierContent>;
    /** The finding that becomes accepted when the new barrier is saved. */
    finding?: Pick<Finding, 'id' | 'type'>;
  };
}

export const reflectionScreens: FeatureScreens<ReflectionRoutes> = {
  SegmentReflection: { screen: withLessonDocument(SegmentReflectionScreen) },
  ReflectionSummary: { screen: withLessonDocument(ReflectionSummaryScreen) },
  BarrierEditor: {
    screen: withLessonDocument(BarrierEditorScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
