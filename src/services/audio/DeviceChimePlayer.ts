import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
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

export class DeviceChimePlayer implements ChimePlayer {
  /** One player for each sound: Android stops playing after about 40 have been created. */
  private readonly players = new Map<SoundName, AudioPlayer>();
  private isAudioModeSet = false;

  async play(sound: SoundName, volume: number): Promise<void> {
    if (!this.isAudioModeSet) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      this.isAudioModeSet = true;
    }
    const player = this.getPlayer(sound);
    player.volume = volume;
    // A player that has finished stays at the end of its sound.
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
    await this.waitUntilPlaying(sound, player);
  }

  private getPlayer(sound: SoundName): AudioPlayer {
    const player = this.players.get(sound) ?? createAudioPlayer(SOUND_ASSETS[sound]);
    this.players.set(sound, player);
    return player;
  }

  /** `AudioPlayer.play` can fail without throwing, so only a status update confirms playback. */
  private waitUntilPlaying(sound: SoundName, player: AudioPlayer): Promise<void> {
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => {
        subscription.remove();
        reject(new Error(`sound ${sound} did not start within ${START_TIMEOUT_MS} ms`));
      }, START_TIMEOUT_MS);

      const subscription = player.addListener('playbackStatusUpdate', ({ playing, error }) => {
        if (!playing && !error) return;
        clearTimeout(timeoutId);
        subscription.remove();
        if (!error) return resolve();
        // A player does not recover from an error, so the next call creates a new one.
        this.players.delete(sound);
        player.remove();
        reject(new Error(`sound ${sound} failed to play: ${error}`));
      });
    });
  }
}
