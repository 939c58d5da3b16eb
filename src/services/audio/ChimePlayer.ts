import type { ChimeSound } from '@/domain/settings';

export type SoundName = ChimeSound | 'warning';

export interface ChimePlayer {
  /** Prepares `sounds`, so that `play` starts them with no delay. `play` also works without it. */
  load(sounds: readonly SoundName[]): Promise<void>;
  /** Plays `sound` at `volume`, from 0 to 1. Rejects if playback does not start. */
  play(sound: SoundName, volume: number): Promise<void>;
}
