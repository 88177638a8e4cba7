/** Synthesizes the verdict sounds, and writes them into both native projects. */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import type {SoundName} from '../src/platform/platform';

const OUTPUT_DIRECTORIES = [
  'android/app/src/main/res/raw',
  'ios/Aisleworth/Sounds',
];
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;
const PEAK_AMPLITUDE = 26_000;
/** A note that starts at full amplitude clicks. */
const ATTACK_SAMPLE_COUNT = 100;

type Note = [frequencyHz: number, durationMs: number];

// Each differs in pitch and in rhythm. Phone speakers reproduce little under 300 Hz.
const NOTES_BY_SOUND: Record<SoundName, Note[]> = {
  buy: [
    [1047, 80],
    [1319, 80],
    [1568, 180],
  ],
  check: [
    [880, 120],
    [880, 120],
  ],
  skip: [[392, 130]],
  unsellable: [
    [523, 130],
    [370, 210],
  ],
  unlisted: [
    [587, 55],
    [587, 55],
    [587, 55],
  ],
};

/** Returns the samples of a sine wave that fades out. */
function synthesizeNote([frequencyHz, durationMs]: Note): number[] {
  const sampleCount = Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
  return Array.from({length: sampleCount}, (_, index) => {
    const attack = Math.min(1, index / ATTACK_SAMPLE_COUNT);
    const decay = 1 - index / sampleCount;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    return Math.round(PEAK_AMPLITUDE * attack * decay * Math.sin(phase));
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataSizeBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_SIZE_BYTES + dataSizeBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataSizeBytes, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(sample, HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE),
  );
  return file;
}

for (const directory of OUTPUT_DIRECTORIES) {
  const outputDirectory = path.resolve(__dirname, '..', directory);
  mkdirSync(outputDirectory, {recursive: true});
  for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
    writeFileSync(
      path.join(outputDirectory, `${name}.wav`),
      encodeWav(notes.flatMap(synthesizeNote)),
    );
  }
}
