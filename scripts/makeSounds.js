// Writes the app's sounds to mobile/assets/sounds. Run it after changing one: node scripts/makeSounds.js
import { writeFileSync } from 'node:fs';

// Enough for tones up to 4 kHz, which is where a phone's speaker and the ear do best.
const SAMPLES_PER_SECOND = 8000;
const FADE_SECONDS = 0.006;
const PEAK = 0.9 * 0x7fff;

// A note is [hertz, start, length], in seconds. Each cue has its own rhythm, so that it can be told
// from the others over music and without looking. A struck note dies away like a bell.
const SOUNDS = {
  count: { notes: [[880, 0, 0.13]] },
  start: { notes: [[1760, 0, 0.5]] },
  mark: {
    notes: [
      [1319, 0, 0.11],
      [1319, 0.17, 0.11],
    ],
  },
  end: {
    notes: [
      [1760, 0, 0.14],
      [1319, 0.16, 0.14],
      [880, 0.32, 0.55],
    ],
  },
  record: {
    isStruck: true,
    notes: [
      [784, 0, 0.3],
      [988, 0.09, 0.3],
      [1175, 0.18, 0.35],
      [1568, 0.27, 0.45],
    ],
  },
};

const levelOf = ([hertz, start, length], time, isStruck) => {
  const age = time - start;
  const edge = Math.min(1, age / FADE_SECONDS, (length - age) / FADE_SECONDS);
  if (edge <= 0) return 0;
  const angle = 2 * Math.PI * hertz * age;
  const tone = Math.sin(angle) + 0.35 * Math.sin(2 * angle);
  return tone * edge * (isStruck ? Math.exp((-4 * age) / length) : 1);
};

const samplesOf = ({ notes, isStruck }) => {
  const seconds = Math.max(...notes.map(([, start, length]) => start + length));
  const levels = Array.from({ length: Math.ceil(seconds * SAMPLES_PER_SECOND) }, (_, index) =>
    notes.reduce((sum, note) => sum + levelOf(note, index / SAMPLES_PER_SECOND, isStruck), 0),
  );
  const loudest = Math.max(...levels.map(Math.abs));
  return levels.map((level) => Math.round((level / loudest) * PEAK));
};

/** Mono, 16-bit PCM. */
const wavOf = (samples) => {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // the length of the format block
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  file.writeUInt32LE(2 * SAMPLES_PER_SECOND, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + 2 * index));
  return file;
};

for (const [name, sound] of Object.entries(SOUNDS)) {
  const path = new URL(`../mobile/assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(path, wavOf(samplesOf(sound)));
}
