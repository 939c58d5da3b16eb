/* Writes the chimes in assets/sounds by additive synthesis. */
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';
import type { SoundName } from '@/services/audio/ChimePlayer';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const FADE_OUT_SECONDS = 0.3;
const OUTPUT_DIRECTORY = 'assets/sounds';

interface Sound {
  durationSeconds: number;
  /** From 0 to 1. */
  peakAmplitude: number;
  attackSeconds: number;
  notes: { frequencyHz: number; startSeconds: number }[];
  /** A partial is a sine at `ratio` times the note's frequency, with an exponential decay. */
  partials: { ratio: number; gain: number; decaySeconds: number }[];
}

const SOUNDS: Record<SoundName, Sound> = {
  bell: {
    durationSeconds: 2.4,
    peakAmplitude: 0.85,
    attackSeconds: 0.004,
    notes: [
      { frequencyHz: 1046.5, startSeconds: 0 },
      { frequencyHz: 784, startSeconds: 0.32 },
    ],
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.6 },
      { ratio: 2.01, gain: 0.28, decaySeconds: 0.35 },
      { ratio: 2.76, gain: 0.14, decaySeconds: 0.2 },
      { ratio: 5.4, gain: 0.04, decaySeconds: 0.08 },
    ],
  },
  marimba: {
    durationSeconds: 1.6,
    peakAmplitude: 0.85,
    attackSeconds: 0.003,
    notes: [
      { frequencyHz: 523.25, startSeconds: 0 },
      { frequencyHz: 659.25, startSeconds: 0.17 },
      { frequencyHz: 784, startSeconds: 0.34 },
    ],
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.28 },
      { ratio: 3.93, gain: 0.25, decaySeconds: 0.06 },
      { ratio: 9.2, gain: 0.04, decaySeconds: 0.02 },
    ],
  },
  bowl: {
    durationSeconds: 3.4,
    peakAmplitude: 0.85,
    attackSeconds: 0.03,
    notes: [{ frequencyHz: 440, startSeconds: 0 }],
    // Each pair of close partials produces the slow beat of a singing bowl.
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 1.1 },
      { ratio: 1.005, gain: 0.45, decaySeconds: 1.1 },
      { ratio: 2.71, gain: 0.4, decaySeconds: 0.8 },
      { ratio: 2.718, gain: 0.2, decaySeconds: 0.8 },
      { ratio: 5.15, gain: 0.08, decaySeconds: 0.35 },
    ],
  },
  warning: {
    durationSeconds: 1.3,
    peakAmplitude: 0.4,
    attackSeconds: 0.02,
    notes: [{ frequencyHz: 659.25, startSeconds: 0 }],
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.32 },
      { ratio: 2, gain: 0.12, decaySeconds: 0.18 },
    ],
  },
};

function getAmplitude(
  { notes, partials, attackSeconds, durationSeconds }: Sound,
  timeSeconds: number,
): number {
  let amplitude = 0;
  for (const { frequencyHz, startSeconds } of notes) {
    const noteSeconds = timeSeconds - startSeconds;
    if (noteSeconds < 0) continue;
    const attackGain = Math.min(1, noteSeconds / attackSeconds);
    for (const { ratio, gain, decaySeconds } of partials) {
      const envelope = gain * attackGain * Math.exp(-noteSeconds / decaySeconds);
      amplitude += envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * noteSeconds);
    }
  }
  return amplitude * Math.min(1, (durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
}

function synthesizeSamples(sound: Sound): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) =>
    getAmplitude(sound, index / SAMPLE_RATE_HZ),
  );
  const maxAmplitude = amplitudes.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const scale = (MAX_SAMPLE_VALUE * sound.peakAmplitude) / maxAmplitude;
  return amplitudes.map((amplitude) => Math.round(amplitude * scale));
}

/** Encodes 16-bit mono PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: readonly number[]): Buffer {
  const headerByteCount = 44;
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(headerByteCount + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  for (const [index, sample] of samples.entries()) {
    file.writeInt16LE(sample, headerByteCount + index * BYTES_PER_SAMPLE);
  }
  return file;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(synthesizeSamples(sound)));
}
