const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const TONE_HZ = 250;
const TONE_MS = 2000;
const PAUSE_MS = 1000;
const SILENT_SAMPLE = 128;

/** Returns an 8-bit WAV file: silence, or 2 s tones and 1 s pauses, which segment as sentences. */
export function createWave(durationMs: number, content: 'tones' | 'silence' = 'tones'): Buffer {
  const period = Buffer.alloc(((TONE_MS + PAUSE_MS) * SAMPLE_RATE) / 1000, SILENT_SAMPLE);
  const toneSampleCount = content === 'tones' ? (TONE_MS * SAMPLE_RATE) / 1000 : 0;
  for (let index = 0; index < toneSampleCount; index++) {
    period[index] += Math.round(60 * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE));
  }
  const samples = Buffer.alloc((durationMs * SAMPLE_RATE) / 1000, period);

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(HEADER_BYTES - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second.
  header.writeUInt16LE(1, 32); // Bytes per frame.
  header.writeUInt16LE(8, 34); // Bits per sample.
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
