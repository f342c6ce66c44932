import { type AudioFrame, scanFrames } from './scanFrames';
import type { Mp3Source } from './types';

/** With one frame of granularity on top, a seek stays within 50 ms. */
const MAXIMUM_ESTIMATE_ERROR_MS = 20;

/**
 * Tells whether the phone players would seek this file by an estimate that misses, so that it needs
 * `rewriteMp3`. It is false for constant bitrate, for other formats and for a rewritten file.
 *
 * It only reads, so it is safe on a linked file. It stops at the first frame that shows a miss, but
 * reads the whole of a constant-bitrate file: store the answer.
 */
export async function hasInexactSeeking(source: Mp3Source): Promise<boolean> {
  let firstFrame: AudioFrame | undefined;
  let sampleCount = 0;
  let isInexact = false;

  const result = await scanFrames(source, (frame, infoFrame) => {
    firstFrame ??= frame;
    // Without a table, the players extrapolate the bitrate of the first frame.
    const estimatedMs =
      ((frame.offset - firstFrame.offset) * 8000) / firstFrame.header.bitsPerSecond;
    const actualMs = (sampleCount * 1000) / frame.header.sampleRate;
    sampleCount += frame.header.samplesPerFrame;
    isInexact =
      infoFrame?.hasSeekTable === true ||
      Math.abs(estimatedMs - actualMs) > MAXIMUM_ESTIMATE_ERROR_MS;
    return isInexact ? 'stop' : 'continue';
  });
  return result.ok && isInexact;
}
