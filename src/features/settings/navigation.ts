import { AboutScreen } from './screens/AboutScreen';
import type { FeatureScreens } from '@/state/navigation';

export interface SettingsRoutes {
  About: undefined;
}

export const settingsScreens: FeatureScreens<SettingsRoutes> = {
  About: { screen: AboutScreen },
};
