import { withLessonDocument } from '@/components/withLessonDocument';
import type { ParsedPlan } from '@/domain/plan-import';
import type { FeatureScreens } from '@/state/navigation';
import { PastePlanScreen } from './screens/PastePlanScreen';
import { PastePreviewScreen } from './screens/PastePreviewScreen';

export interface PlanImportRoutes {
  PastePlan: { lessonId: string };
  PastePreview: { lessonId: string; plan: ParsedPlan };
}

export const planImportScreens: FeatureScreens<PlanImportRoutes> = {
  PastePlan: { screen: PastePlanScreen, options: { presentation: 'modal' } },
  PastePreview: {
    screen: withLessonDocument(PastePreviewScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
