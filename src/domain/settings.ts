export const CHIME_SOUNDS = ['bell', 'marimba', 'bowl'] as const;
export type ChimeSound = (typeof CHIME_SOUNDS)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

export interface Settings {
  chimeOn: boolean;
  /** From 0 to 1. */
  chimeVolume: number;
  chimeSound: ChimeSound;
  warnChime: boolean;
  autoAdvance: boolean;
  notificationsOn: boolean;
  /** Whether the app has already offered to request the notification permission. */
  hasOfferedNotifications: boolean;
  colorScheme: ColorSchemePreference;
  lastBackupAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  chimeOn: true,
  chimeVolume: 0.8,
  chimeSound: 'bell',
  warnChime: true,
  autoAdvance: true,
  notificationsOn: true,
  hasOfferedNotifications: false,
  colorScheme: 'system',
  lastBackupAt: null,
};
