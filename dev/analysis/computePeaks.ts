import { convertDbfsToLevel, MAXIMUM_LEVEL } from '../../src/domain/segmentation/levelScale';
import type { Waveform } from '../../src/domain/segmentation/types';
import { clamp } from '../../src/utils/clamp';

const BUCKET_MS = 20;
const BUCKETS_PER_SECOND = 1000 / BUCKET_MS;

/**
 * Computes what the native analyzer returns: the RMS level of each 20 ms bucket. It averages the
 * energy of the channels, because summing samples would cancel out-of-phase stereo.
 */
export function computePeaks(channels: Float32Array[], sampleRate: number): Waveform {
  const frameCount = channels[0]?.length ?? 0;
  const bucketCount =
    frameCount === 0 ? 0 : Math.floor(((frameCount - 1) * BUCKETS_PER_SECOND) / sampleRate) + 1;
  const getFirstFrame = (bucketIndex: number): number =>
    Math.min(frameCount, Math.ceil((bucketIndex * sampleRate) / BUCKETS_PER_SECOND));

  const peaks = new Uint8Array(bucketCount);
  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
    const startFrame = getFirstFrame(bucketIndex);
    const endFrame = getFirstFrame(bucketIndex + 1);
    let energy = 0;
    for (const samples of channels) {
      for (let frameIndex = startFrame; frameIndex < endFrame; frameIndex++) {
        energy += samples[frameIndex] * samples[frameIndex];
      }
    }
    const dbfs = 10 * Math.log10(energy / ((endFrame - startFrame) * channels.length));
    peaks[bucketIndex] = clamp(Math.round(convertDbfsToLevel(dbfs)), 0, MAXIMUM_LEVEL);
  }
  return { bucketMs: BUCKET_MS, peaks };
}
