import type { PlanDestination } from '@/domain/lesson';
import type { FeatureScreens } from '@/state/navigation';

export interface TemplatesRoutes {
  Templates: { destination: PlanDestination };
}

export const templatesScreens: Partial<FeatureScreens<TemplatesRoutes>> = {};
