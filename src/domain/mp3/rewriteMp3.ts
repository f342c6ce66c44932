import { encodeMovieHeader } from './movieHeader';
import { SampleTable } from './SampleTable';
import { scanFrames } from './scanFrames';
import type { Mp3Problem, Mp3Source } from './types';

/** AVFoundation chooses its parser by extension, so the rewritten file must have this one. */
export const REWRITTEN_FILE_EXTENSION = 'mov';

const COPY_BYTES = 1024 * 1024;
/** Offsets are 32-bit. The longest importable file, 24 hours at 320 kbit/s, is 3.5 GB. */
const MAXIMUM_OUTPUT_BYTES = 2 ** 32 - 1;

export type RewriteResult =
  | { ok: true; durationMs: number; sizeBytes: number }
  | { ok: false; problem: Mp3Problem | 'tooLarge' };

type AppendBytes = (bytes: Uint8Array) => Promise<void>;

interface ByteRange {
  startOffset: number;
  endOffset: number;
}

async function copyRange(
  source: Mp3Source,
  { startOffset, endOffset }: ByteRange,
  appendBytes: AppendBytes,
): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += COPY_BYTES) {
    await source.yieldControl();
    const byteCount = Math.min(COPY_BYTES, endOffset - offset);
    const bytes = await source.readBytes(offset, byteCount);
    if (bytes.length !== byteCount) {
      throw new Error(`Source changed: read ${bytes.length} of ${byteCount} bytes at ${offset}`);
    }
    await appendBytes(bytes);
  }
}

/**
 * Writes the audio frames of an MP3 file, unchanged, into a QuickTime file whose sample table lets
 * every player seek exactly. Media times stay the same, so a stored waveform and sentences remain
 * valid. Tags and cover art are not copied.
 *
 * `appendBytes` must append to a new, temporary file; it is not called when the result is not ok.
 * After a rejection (an I/O error, or a cancellation by `yieldControl`) that file is incomplete.
 * After success, rename it with `REWRITTEN_FILE_EXTENSION`, record it as the same audio item, and
 * only then delete the app's MP3 copy, so that an interruption leaves a playable file.
 */
export async function rewriteMp3(
  source: Mp3Source,
  appendBytes: AppendBytes,
): Promise<RewriteResult> {
  const sampleTable = new SampleTable();
  const audioRanges: ByteRange[] = [];
  const scan = await scanFrames(source, ({ offset, header }) => {
    sampleTable.addFrame(header.sizeBytes);
    const lastRange = audioRanges[audioRanges.length - 1];
    if (lastRange?.endOffset === offset) lastRange.endOffset += header.sizeBytes;
    else audioRanges.push({ startOffset: offset, endOffset: offset + header.sizeBytes });
    return 'continue';
  });
  if (!scan.ok) return scan;

  const { format, infoFrame } = scan;
  const startSample = infoFrame?.leadingSampleCount ?? 0;
  // The padding is not at the end of a file that was truncated or joined to another.
  const isComplete = infoFrame?.frameCount === sampleTable.frameCount;
  const endSample =
    sampleTable.frameCount * format.samplesPerFrame -
    (isComplete ? infoFrame.trailingSampleCount : 0);
  const presentedSampleCount = endSample - startSample;
  if (presentedSampleCount <= 0) return { ok: false, problem: 'notMp3' };

  await source.yieldControl();
  const header = encodeMovieHeader({ format, sampleTable, startSample, presentedSampleCount });
  const sizeBytes = header.length + sampleTable.byteCount;
  if (sizeBytes > MAXIMUM_OUTPUT_BYTES) return { ok: false, problem: 'tooLarge' };

  await appendBytes(header);
  for (const range of audioRanges) await copyRange(source, range, appendBytes);
  const durationMs = Math.round((presentedSampleCount * 1000) / format.sampleRate);
  return { ok: true, durationMs, sizeBytes };
}
