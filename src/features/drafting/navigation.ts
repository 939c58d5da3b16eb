import type { PlanDestination } from '@/domain/lesson';
import type { FeatureScreens } from '@/state/navigation';

export interface DraftingRoutes {
  AiDraft: { destination: PlanDestination };
}

export const draftingScreens: Partial<FeatureScreens<DraftingRoutes>> = {};
