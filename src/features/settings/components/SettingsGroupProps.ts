import type { Settings } from '@/domain/settings';

export interface SettingsGroupProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}
