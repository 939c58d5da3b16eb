import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { DeviceChimePlayer } from '@/services/audio/DeviceChimePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Makes each new player report `status` after `play`, or nothing if it is null. */
function mockNativePlayer(status: object | null) {
  let listener;
  const player = {
    volume: 1,
    currentTime: 0,
    seekTo: jest.fn(),
    remove: jest.fn(),
    addListener: (_event, newListener) => {
      listener = newListener;
      return { remove: jest.fn() };
    },
    play: () => {
      player.currentTime = 2;
      if (status) queueMicrotask(() => listener(status));
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  return player;
}

it("plays in silent mode, over the teacher's music", async () => {
  mockNativePlayer({ playing: true });

  await new DeviceChimePlayer().play('bell', 1);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('sets the volume', async () => {
  const player = mockNativePlayer({ playing: true });

  await new DeviceChimePlayer().play('bell', 0.4);

  expect(player.volume).toBe(0.4);
});

it('rewinds one player for a repeated sound', async () => {
  const player = mockNativePlayer({ playing: true });
  const chimePlayer = new DeviceChimePlayer();

  await chimePlayer.play('bell', 1);
  await chimePlayer.play('bell', 1);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0]]);
});

it('rejects if playback does not start', async () => {
  mockNativePlayer(null);

  const outcome = new DeviceChimePlayer().play('bell', 1).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcome).toMatch(/did not start/);
});

it('replaces a player that has reported an error', async () => {
  mockNativePlayer({ playing: false, error: 'decoder failure' });
  const chimePlayer = new DeviceChimePlayer();
  await expect(chimePlayer.play('bell', 1)).rejects.toThrow(/decoder failure/);

  mockNativePlayer({ playing: true });

  await expect(chimePlayer.play('bell', 1)).resolves.toBeUndefined();
});
