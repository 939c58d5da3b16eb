import type { FeatureScreens } from '@/state/navigation';

export interface SettingsRoutes {
  About: undefined;
}

export const settingsScreens: Partial<FeatureScreens<SettingsRoutes>> = {};
