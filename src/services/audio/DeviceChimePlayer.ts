import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import bellAsset from '../../../assets/sounds/bell.wav';
import bowlAsset from '../../../assets/sounds/bowl.wav';
import marimbaAsset from '../../../assets/sounds/marimba.wav';
import warningAsset from '../../../assets/sounds/warning.wav';
import type { ChimePlayer, SoundName } from './ChimePlayer';

const SOUND_ASSETS: Record<SoundName, number> = {
  bell: bellAsset,
  bowl: bowlAsset,
  marimba: marimbaAsset,
  warning: warningAsset,
};

const START_TIMEOUT_MS = 2000;

/** `AudioPlayer.play` can fail without throwing, so only a status update confirms playback. */
function waitUntilPlaying(sound: SoundName, player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      subscription.remove();
      reject(new Error(`sound ${sound} did not start within ${START_TIMEOUT_MS} ms`));
    }, START_TIMEOUT_MS);

    const subscription = player.addListener('playbackStatusUpdate', ({ playing, error }) => {
      if (!playing && !error) return;
      clearTimeout(timeoutId);
      subscription.remove();
      if (error) reject(new Error(`sound ${sound} failed to play: ${error}`));
      else resolve();
    });
  });
}

export class DeviceChimePlayer implements ChimePlayer {
  /** One player for each sound: Android stops playing after about 40 have been created. */
  private readonly players = new Map<SoundName, AudioPlayer>();
  private isAudioModeSet = false;

  constructor() {
    // expo-audio pauses a sound in the background, and plays the rest of it on return.
    AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      for (const player of this.players.values()) player.volume = 0;
    });
  }

  async load(sounds: readonly SoundName[]): Promise<void> {
    if (!this.isAudioModeSet) await this.setAudioMode();
    for (const sound of sounds) this.getPlayer(sound);
  }

  /** A loaded, idle sound starts with no `await`, which would let React render first. */
  async play(sound: SoundName, volume: number): Promise<void> {
    if (!this.isAudioModeSet) await this.setAudioMode();
    const player = this.getPlayer(sound);
    player.volume = volume;
    // The sound is still playing, or was interrupted.
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
    await waitUntilPlaying(sound, player);
  }

  private async setAudioMode(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    this.isAudioModeSet = true;
  }

  private getPlayer(sound: SoundName): AudioPlayer {
    return this.players.get(sound) ?? this.createPlayer(sound);
  }

  private createPlayer(sound: SoundName): AudioPlayer {
    const player = createAudioPlayer(SOUND_ASSETS[sound]);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) {
        // A player does not recover from an error, so the next call creates a new one.
        subscription.remove();
        this.players.delete(sound);
        player.remove();
      } else if (didJustFinish) {
        // Android would play again after the seek. If the seek fails, `play` repeats it.
        player.pause();
        player.seekTo(0).catch(() => undefined);
      }
    });
    this.players.set(sound, player);
    return player;
  }
}
