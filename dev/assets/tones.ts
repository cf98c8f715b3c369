// Synthesises the two beeps into assets/tones/. Run with `npx tsx dev/assets/tones.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK = 0.9 * 0x7fff;

/** Each note fades in and out this fast, so that it does not click. */
const ATTACK_S = 0.005;
const RELEASE_S = 0.025;

/** An octave above each note keeps it audible on a small speaker when played at half speed. */
const OVERTONE = 0.2;

interface Note {
  pitchHz: number;
  lengthS: number;
}

/** Bluetooth earphones swallow the first moment of a sound. */
const LEAD_IN: Note = { pitchHz: 0, lengthS: 0.04 };

/** A fifth up and a fifth down, pitched above the wind and where the ear is keenest. */
const TONES: Record<string, Note[]> = {
  up: [LEAD_IN, { pitchHz: 1760, lengthS: 0.08 }, { pitchHz: 2637, lengthS: 0.13 }],
  down: [LEAD_IN, { pitchHz: 1976, lengthS: 0.08 }, { pitchHz: 1319, lengthS: 0.13 }],
};

function synthesise({ pitchHz, lengthS }: Note): number[] {
  return Array.from({ length: Math.round(lengthS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * pitchHz * timeS;
    const envelope = Math.min(1, timeS / ATTACK_S, (lengthS - timeS) / RELEASE_S);
    return (envelope * (Math.sin(phase) + OVERTONE * Math.sin(2 * phase))) / (1 + OVERTONE);
  });
}

/** Mono 16-bit PCM. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // the length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * PEAK), HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

for (const [name, notes] of Object.entries(TONES)) {
  const file = path.join(__dirname, '../../assets/tones', `${name}.wav`);
  writeFileSync(file, toWav(notes.flatMap(synthesise)));
}
