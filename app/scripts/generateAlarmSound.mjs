// Writes the two-tone SOS alarm as 16-bit mono PCM, which both notification systems accept.
import { Buffer } from 'node:buffer';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORIES = ['android/app/src/main/res/raw', 'ios/Gatefold'];
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;
const AMPLITUDE = 29_000;
// Each half-second tone holds a whole number of periods, so the loop has no discontinuity.
const TONE_FREQUENCIES_HZ = [960, 720, 960, 720, 960, 720];

const samples = TONE_FREQUENCIES_HZ.flatMap(frequencyHz =>
  Array.from({ length: SAMPLE_RATE_HZ / 2 }, (_, index) =>
    Math.round(AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ)),
  ),
);

const wave = Buffer.alloc(HEADER_SIZE_BYTES + samples.length * BYTES_PER_SAMPLE);
wave.write('RIFF', 0);
wave.writeUInt32LE(wave.length - 8, 4);
wave.write('WAVEfmt ', 8);
wave.writeUInt32LE(16, 16); // Format chunk size
wave.writeUInt16LE(1, 20); // Linear PCM
wave.writeUInt16LE(1, 22); // Channel count
wave.writeUInt32LE(SAMPLE_RATE_HZ, 24);
wave.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
wave.writeUInt16LE(BYTES_PER_SAMPLE, 32);
wave.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
wave.write('data', 36);
wave.writeUInt32LE(wave.length - HEADER_SIZE_BYTES, 40);
samples.forEach((sample, index) =>
  wave.writeInt16LE(sample, HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE),
);

for (const relativePath of OUTPUT_DIRECTORIES) {
  const outputDirectory = path.resolve(import.meta.dirname, '..', relativePath);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'sos_alarm.wav'), wave);
}
