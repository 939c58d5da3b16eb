import type { ChimePlayer, SoundName } from '@/services/audio/ChimePlayer';

export class FakeChimePlayer implements ChimePlayer {
  play = jest.fn(async (_sound: SoundName, _volume: number) => {});
}
