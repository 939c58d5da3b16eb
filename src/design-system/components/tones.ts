import type { ColorRole } from '../tokens';

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textPrimary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  success: { background: 'successContainer', foreground: 'successText' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  danger: { background: 'dangerContainer', foreground: 'dangerText' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
