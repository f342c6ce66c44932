import { AudioAnalysis } from '../../../modules/audio-analysis';
import { findErrorCode } from '../nativeModules/findErrorCode';
import { runNativeJob } from '../nativeModules/runNativeJob';
import { AnalysisError, type AnalysisErrorCode, type AudioAnalyzer } from './AudioAnalyzer';

const BUCKET_MS = 20;
const ERROR_CODES: AnalysisErrorCode[] = [
  'unreadable',
  'noAudioTrack',
  'noDecoder',
  'decodeFailed',
  'cancelled',
];

function createAnalysisError(error: unknown, defaultCode: AnalysisErrorCode): AnalysisError {
  return new AnalysisError(findErrorCode(error, ERROR_CODES) ?? defaultCode, String(error));
}

export function createNativeAudioAnalyzer(): AudioAnalyzer {
  return {
    async probeMedia(uri) {
      try {
        return await AudioAnalysis.probeMedia(uri);
      } catch (error) {
        throw createAnalysisError(error, 'unreadable');
      }
    },

    async computeWaveform(uri, { onProgress, signal } = {}) {
      if (signal?.aborted) {
        throw new AnalysisError('cancelled', `The analysis of ${uri} was cancelled`);
      }
      try {
        const peaks = await runNativeJob({
          signal,
          addProgressListener: (jobId) =>
            AudioAnalysis.addListener('onAnalysisProgress', (event) => {
              if (event.jobId === jobId) {
                onProgress?.(event.fraction);
              }
            }),
          startJob: (jobId) => AudioAnalysis.computePeaks(jobId, uri),
          cancelJob: (jobId) => AudioAnalysis.cancelAnalysis(jobId),
        });
        return { bucketMs: BUCKET_MS, peaks };
      } catch (error) {
        throw createAnalysisError(error, 'decodeFailed');
      }
    },
  };
}
