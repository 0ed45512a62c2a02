// Synthesises the files in assets/sounds. Run with `node mobile/scripts/generate-sounds.mjs`.
import { Mp3Encoder } from '@breezystack/lamejs';
import { writeFileSync } from 'node:fs';

const MP3_SAMPLE_RATE_HZ = 16_000;
const MP3_BITRATE_KBPS = 32;
const WAV_SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
const FADE_SECONDS = 0.005;

// Frequencies in Hz, from the pentatonic tizita scale.
const [C5, E5, G5, A5, C6, D6] = [523.25, 659.26, 783.99, 880, 1046.5, 1174.66];
const REST = 0;

/**
 * Each note is a frequency and a duration in seconds. `decayRate` is per second. The app plays the
 * MP3 file. A notification cannot loop, so its WAV file repeats the phrase.
 */
const SOUNDS = {
  offer: {
    notes: [
      [G5, 0.15],
      [A5, 0.15],
      [C6, 0.15],
      [D6, 0.15],
      [C6, 0.5],
      [REST, 0.4],
    ],
    decayRate: 4,
    notificationRepeatCount: 4,
  },
  chime: {
    notes: [
      [C5, 0.18],
      [E5, 0.18],
      [G5, 0.18],
      [C6, 0.9],
    ],
    decayRate: 4,
    notificationRepeatCount: 1,
  },
  alarm: {
    notes: [
      [A5, 0.3],
      [E5, 0.3],
      [A5, 0.3],
      [E5, 0.3],
      [REST, 0.6],
    ],
    decayRate: 0,
  },
};

function synthesiseNote(frequencyHz, durationSeconds, decayRate, sampleRateHz) {
  return Array.from({ length: Math.round(durationSeconds * sampleRateHz) }, (_, index) => {
    const seconds = index / sampleRateHz;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    const wave = 0.75 * Math.sin(phase) + 0.25 * Math.sin(2 * phase);
    // Fading both ends prevents a click.
    const fade = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
    return Math.round(PEAK_AMPLITUDE * wave * fade * Math.exp(-decayRate * seconds));
  });
}

function synthesisePhrase({ notes, decayRate }, sampleRateHz) {
  return notes.flatMap(([hz, seconds]) => synthesiseNote(hz, seconds, decayRate, sampleRateHz));
}

/** Encodes 16-bit mono PCM, which both platforms accept as a notification sound. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(WAV_SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(WAV_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Encodes mono MP3, since browsers download audio without content encoding. */
function encodeMp3(samples) {
  const encoder = new Mp3Encoder(1, MP3_SAMPLE_RATE_HZ, MP3_BITRATE_KBPS);
  return Buffer.from([...encoder.encodeBuffer(Int16Array.from(samples)), ...encoder.flush()]);
}

function writeSound(fileName, data) {
  writeFileSync(new URL(`../assets/sounds/${fileName}`, import.meta.url), data);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeSound(`${name}.mp3`, encodeMp3(synthesisePhrase(sound, MP3_SAMPLE_RATE_HZ)));
  if (!sound.notificationRepeatCount) continue;
  const phrase = synthesisePhrase(sound, WAV_SAMPLE_RATE_HZ);
  writeSound(`${name}.wav`, encodeWav(Array(sound.notificationRepeatCount).fill(phrase).flat()));
}
