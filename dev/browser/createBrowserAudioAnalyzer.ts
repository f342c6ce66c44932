import {
  AnalysisError,
  type AudioAnalyzer,
  type MediaProbe,
} from '../../src/services/audioAnalyzer/AudioAnalyzer';
import { computePeaks } from '../analysis/computePeaks';
import { readBlob } from './privateFileSystem';

declare global {
  interface HTMLMediaElement {
    captureStream(): MediaStream;
  }
}

const DECODE_SAMPLE_RATE = 16_000;

function loadMedia(element: HTMLVideoElement, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    element.onloadeddata = () => resolve();
    element.onerror = () => {
      const message = element.error?.message ?? '';
      const isCodecError = /NO_SUPPORTED_STREAMS|DECODER_ERROR_NOT_SUPPORTED/.test(message);
      reject(new AnalysisError(isCodecError ? 'noDecoder' : 'unreadable', message));
    };
    element.preload = 'auto';
    element.src = uri;
  });
}

async function decodeAudio(uri: string): Promise<AudioBuffer> {
  const bytes = await readBlob(uri)
    .then((blob) => blob.arrayBuffer())
    .catch((error: unknown) => Promise.reject(new AnalysisError('unreadable', String(error))));
  return new OfflineAudioContext(1, 1, DECODE_SAMPLE_RATE)
    .decodeAudioData(bytes)
    .catch((error: unknown) => Promise.reject(new AnalysisError('decodeFailed', String(error))));
}

async function probeMedia(uri: string): Promise<MediaProbe> {
  const element = document.createElement('video');
  try {
    await loadMedia(element, uri);
    if (element.captureStream().getAudioTracks().length === 0) {
      throw new AnalysisError('noAudioTrack', `No audio track at uri "${uri}".`);
    }
    // A recording made by the browser has no duration in its header.
    const { duration } = Number.isFinite(element.duration) ? element : await decodeAudio(uri);
    return {
      mediaType: element.videoWidth > 0 ? 'video' : 'audio',
      durationMs: Math.round(duration * 1000),
    };
  } finally {
    element.removeAttribute('src');
    element.load();
  }
}

function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new AnalysisError('cancelled', 'signal was aborted.');
}

export function createBrowserAudioAnalyzer(): AudioAnalyzer {
  return {
    probeMedia,
    async computeWaveform(uri, { onProgress, signal } = {}) {
      assertNotAborted(signal);
      const audio = await decodeAudio(uri);
      assertNotAborted(signal);
      const channels = Array.from({ length: audio.numberOfChannels }, (_, channelIndex) =>
        audio.getChannelData(channelIndex),
      );
      onProgress?.(1);
      return computePeaks(channels, audio.sampleRate);
    },
  };
}
