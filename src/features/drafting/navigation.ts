import type { PlanDestination } from '@/domain/lesson';
import type { FeatureScreens } from '@/state/navigation';
import { AiDraftScreen } from './screens/AiDraftScreen';

export interface DraftingRoutes {
  AiDraft: { destination: PlanDestination };
}

export const draftingScreens: FeatureScreens<DraftingRoutes> = {
  AiDraft: { screen: AiDraftScreen, options: { presentation: 'modal' } },
};
