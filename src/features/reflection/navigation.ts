import { BarrierEditorScreen } from './screens/BarrierEditorScreen';
import { withLessonDocument } from '@/components/withLessonDocument';
import type { Finding } from '@/domain/ai/analysis';
import type { BarrierContent } from '@/domain/reflection';
import type { FeatureScreens } from '@/state/navigation';

export interface ReflectionRoutes {
  SegmentReflection: { lessonId: string; segmentId: string };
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

export const reflectionScreens: Partial<FeatureScreens<ReflectionRoutes>> = {
  BarrierEditor: {
    screen: withLessonDocument(BarrierEditorScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
