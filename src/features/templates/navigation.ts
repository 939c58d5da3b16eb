import type { PlanDestination } from '@/domain/lesson';
import type { LessonTemplate } from '@/domain/templates';
import type { FeatureScreens } from '@/state/navigation';
import { TemplatePreviewScreen } from './screens/TemplatePreviewScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import type { TemplateTarget } from './templateTarget';

export interface TemplatesRoutes {
  Templates: { destination: PlanDestination };
  TemplatePreview: { template: LessonTemplate; target: TemplateTarget };
}

export const templatesScreens: FeatureScreens<TemplatesRoutes> = {
  Templates: { screen: TemplatesScreen, options: { presentation: 'modal' } },
  TemplatePreview: { screen: TemplatePreviewScreen, options: { presentation: 'modal' } },
};
