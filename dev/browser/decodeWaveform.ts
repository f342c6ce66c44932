import { ALL_FORMATS, AudioSampleSink, BlobSource, Input, type AudioSample } from 'mediabunny';

import type { Waveform } from '../../src/domain/segmentation/types';
import {
  AnalysisError,
  type AnalysisOptions,
} from '../../src/services/audioAnalyzer/AudioAnalyzer';
import { computePeaks } from '../analysis/computePeaks';

/** A whole number of seconds, so that every block starts at a bucket boundary. */
const BLOCK_SECONDS = 10;

interface AudioBlock {
  channels: Float32Array[];
  sampleRate: number;
}

function createSilentBlock({ numberOfChannels, sampleRate }: AudioSample): AudioBlock {
  const createChannel = (): Float32Array => new Float32Array(BLOCK_SECONDS * sampleRate);
  return { channels: Array.from({ length: numberOfChannels }, createChannel), sampleRate };
}

/** Closes each sample when its consumer asks for the next one or stops early. */
async function* closeEachSample(samples: AsyncIterable<AudioSample>): AsyncGenerator<AudioSample> {
  for await (const sample of samples) {
    try {
      yield sample;
    } finally {
      sample.close();
    }
  }
}

/** Places `samples` by timestamp into consecutive blocks. Only the last one can be shorter. */
async function* collectBlocks(samples: AsyncIterable<AudioSample>): AsyncGenerator<AudioBlock> {
  let block: AudioBlock | undefined;
  let blockStartFrame = 0;
  let endFrame = 0;

  for await (const sample of closeEachSample(samples)) {
    block ??= createSilentBlock(sample);
    const blockFrameCount = BLOCK_SECONDS * block.sampleRate;
    const startFrame = Math.round(sample.timestamp * block.sampleRate);
    endFrame = startFrame + sample.numberOfFrames;

    // The encoder's priming frames have negative timestamps.
    let frame = Math.max(startFrame, blockStartFrame);
    while (frame < endFrame) {
      const blockOffset = frame - blockStartFrame;
      if (blockOffset >= blockFrameCount) {
        yield block;
        block.channels.forEach((channel) => channel.fill(0));
        blockStartFrame += blockFrameCount;
        continue;
      }
      const frameOffset = frame - startFrame;
      const frameCount = Math.min(endFrame - frame, blockFrameCount - blockOffset);
      block.channels.forEach((channel, planeIndex) => {
        const options = { format: 'f32-planar', planeIndex, frameOffset, frameCount } as const;
        sample.copyTo(channel.subarray(blockOffset), options);
      });
      frame += frameCount;
    }
  }

  if (!block) return;
  const channels = block.channels.map((channel) => channel.subarray(0, endFrame - blockStartFrame));
  yield { ...block, channels };
}

function joinWaveforms(parts: Waveform[]): Waveform {
  if (parts.length === 0) throw new AnalysisError('decodeFailed', 'The audio track is empty.');
  const peaks = Uint8Array.from(parts.flatMap((part) => [...part.peaks]));
  return { bucketMs: parts[0].bucketMs, peaks };
}

/** Decodes in a stream with WebCodecs. Web Audio decodes whole files and fails on long ones. */
export async function decodeWaveform(
  blob: Blob,
  durationMs: number,
  { onProgress, signal }: AnalysisOptions,
): Promise<Waveform> {
  const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new AnalysisError('noAudioTrack', 'The file has no audio track.');

    const parts: Waveform[] = [];
    for await (const block of collectBlocks(new AudioSampleSink(track).samples())) {
      if (signal?.aborted) throw new AnalysisError('cancelled', 'signal was aborted.');
      parts.push(computePeaks(block.channels, block.sampleRate));
      onProgress?.(Math.min(1, (parts.length * BLOCK_SECONDS * 1000) / durationMs));
    }
    return joinWaveforms(parts);
  } finally {
    input.dispose();
  }
}
