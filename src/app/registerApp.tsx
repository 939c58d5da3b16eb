import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { AppServices } from '@/services/AppServices';
import { App } from './App';

/** Starts the app with `services`. The splash screen stays until `StartupGate` hides it. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
