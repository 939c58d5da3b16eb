import type { ChimePlayer, SoundName } from '@/services/audio/ChimePlayer';

export class FakeChimePlayer implements ChimePlayer {
  load = jest.fn(async (_sounds: readonly SoundName[]) => {});
  play = jest.fn(async (_sound: SoundName, _volume: number) => {});
}
