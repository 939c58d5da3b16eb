import type { ChimePlayer } from './ChimePlayer';

export class DeviceChimePlayer implements ChimePlayer {
  play(): Promise<never> {
    return Promise.reject(new Error('play is not implemented'));
  }
}
