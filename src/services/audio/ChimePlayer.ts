import type { ChimeSound } from '@/domain/settings';

export type SoundName = ChimeSound | 'warning';

export interface ChimePlayer {
  /** Plays `sound` at `volume`, from 0 to 1. Rejects if playback does not start. */
  play(sound: SoundName, volume: number): Promise<void>;
}
