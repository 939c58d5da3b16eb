import type { FeatureScreens } from '@/state/navigation';
import { AboutScreen } from './screens/AboutScreen';

export interface SettingsRoutes {
  About: undefined;
}

export const settingsScreens: FeatureScreens<SettingsRoutes> = {
  About: { screen: AboutScreen },
};
