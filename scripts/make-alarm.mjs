// Writes assets/alarm.wav: three quick pulses, then two, and a rest. Run it after changing the pattern.
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
const SECONDS = 2;
const PULSE_SECONDS = 0.16;
const PULSE_STARTS = [0, 0.22, 0.44, 0.9, 1.12];
// The overtone carries through engine noise, which is mostly below 500 Hz.
const PITCHES_HZ = [880, 2640];

const samples = Buffer.alloc(RATE * SECONDS * 2);
for (const start of PULSE_STARTS) {
  for (let index = 0; index < PULSE_SECONDS * RATE; index++) {
    const time = index / RATE;
    const envelope = Math.min(1, time * 200, (PULSE_SECONDS - time) * 200);
    const wave =
      PITCHES_HZ.reduce((sum, hz) => sum + Math.sin(2 * Math.PI * hz * time), 0) / PITCHES_HZ.length;
    samples.writeInt16LE(Math.round(32_000 * envelope * wave), (Math.round(start * RATE) + index) * 2);
  }
}

const header = Buffer.from('RIFF....WAVEfmt ....................data....');
header.writeUInt32LE(36 + samples.length, 4);
header.writeUInt32LE(16, 16);
header.writeUInt16LE(1, 20); // PCM
header.writeUInt16LE(1, 22); // mono
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(RATE * 2, 28);
header.writeUInt16LE(2, 32);
header.writeUInt16LE(16, 34);
header.writeUInt32LE(samples.length, 40);
writeFileSync(new URL('../assets/alarm.wav', import.meta.url), Buffer.concat([header, samples]));
