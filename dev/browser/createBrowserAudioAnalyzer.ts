import type { Waveform } from '../../src/domain/segmentation/types';
import {
  AnalysisError,
  type AnalysisOptions,
  type AudioAnalyzer,
  type MediaProbe,
} from '../../src/services/audioAnalyzer/AudioAnalyzer';
import { decodeWaveform } from './decodeWaveform';
import { readBlob } from './privateFileSystem';

declare global {
  interface HTMLMediaElement {
    captureStream(): MediaStream;
  }
}

function waitForMediaEvent(element: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    element.addEventListener(eventName, resolve);
    element.onerror = () => {
      const message = element.error?.message ?? '';
      const isCodecError = /NO_SUPPORTED_STREAMS|DECODER_ERROR_NOT_SUPPORTED/.test(message);
      reject(new AnalysisError(isCodecError ? 'noDecoder' : 'unreadable', message));
    };
  });
}

/** Asks a media element, so that a file is accepted exactly when the players can play it. */
async function probeMedia(uri: string): Promise<MediaProbe> {
  const blob = await readBlob(uri).catch(() => null);
  if (!blob?.size) throw new AnalysisError('unreadable', `uri "${uri}" is missing or empty.`);

  const element = document.createElement('video');
  try {
    element.preload = 'auto';
    element.src = uri;
    await waitForMediaEvent(element, 'loadeddata');
    if (element.captureStream().getAudioTracks().length === 0) {
      throw new AnalysisError('noAudioTrack', `uri "${uri}" has no playable audio track.`);
    }
    if (!Number.isFinite(element.duration)) {
      // A streamed recording has no duration in its header. Seeking to the end determines it.
      element.currentTime = Number.MAX_SAFE_INTEGER;
      await waitForMediaEvent(element, 'seeked');
    }
    return {
      mediaType: element.videoWidth > 0 ? 'video' : 'audio',
      durationMs: Math.round(element.duration * 1000),
    };
  } finally {
    element.removeAttribute('src');
    element.load();
  }
}

async function computeWaveform(uri: string, options: AnalysisOptions = {}): Promise<Waveform> {
  const { durationMs } = await probeMedia(uri);
  try {
    return await decodeWaveform(await readBlob(uri), durationMs, options);
  } catch (error) {
    throw error instanceof AnalysisError ? error : new AnalysisError('decodeFailed', String(error));
  }
}

export function createBrowserAudioAnalyzer(): AudioAnalyzer {
  return { probeMedia, computeWaveform };
}
