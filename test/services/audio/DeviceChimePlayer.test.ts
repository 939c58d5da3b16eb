import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { DeviceChimePlayer } from '@/services/audio/DeviceChimePlayer';
import { setAppState } from '../../support/runActions';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Makes each new player report `status` after `play`, or nothing if it is null. */
function mockNativePlayer(status: object | null) {
  const listeners = new Set<(status: object) => void>();
  const player = {
    volume: 1,
    currentTime: 0,
    seekTo: jest.fn(async (seconds) => void (player.currentTime = seconds)),
    pause: jest.fn(),
    remove: jest.fn(),
    addListener: (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (newStatus: object) => listeners.forEach((listener) => listener(newStatus)),
    play: jest.fn(() => {
      player.currentTime = 2;
      if (status) queueMicrotask(() => player.emitStatus(status));
    }),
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

it('starts a loaded sound synchronously', async () => {
  const player = mockNativePlayer({ playing: true });
  const chimePlayer = new DeviceChimePlayer();
  await chimePlayer.load(['bell']);

  void chimePlayer.play('bell', 1);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('starts a sound that has finished synchronously', async () => {
  const player = mockNativePlayer({ playing: true });
  const chimePlayer = new DeviceChimePlayer();
  await chimePlayer.play('bell', 1);
  player.emitStatus({ didJustFinish: true });

  void chimePlayer.play('bell', 1);

  expect(player.play).toHaveBeenCalledTimes(2);
});

it('pauses a finished sound before rewinding it', async () => {
  const player = mockNativePlayer({ playing: true });
  await new DeviceChimePlayer().play('bell', 1);

  player.emitStatus({ didJustFinish: true });

  expect(player.pause.mock.invocationCallOrder[0]).toBeLessThan(
    player.seekTo.mock.invocationCallOrder[0],
  );
});

it('mutes a sound that the background interrupts', async () => {
  const player = mockNativePlayer({ playing: true });
  await new DeviceChimePlayer().play('bell', 1);

  await setAppState('background');

  expect(player.volume).toBe(0);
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
