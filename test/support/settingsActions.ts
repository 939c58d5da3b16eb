import { screen } from '@testing-library/react-native';
import { getSettings } from '@/services/database/repositories/settingsRepository';
import { TestApp } from './TestApp';
import { pressByRole, pressTab } from './userActions';

export async function launchAppOnSettings(app = new TestApp()) {
  await app.launch();
  await pressTab('Settings');
  return app;
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

export function pressSwitch(name: string) {
  return pressByRole('switch', name);
}

export function readSettings(app: TestApp) {
  return app.database.runQuery(getSettings);
}
