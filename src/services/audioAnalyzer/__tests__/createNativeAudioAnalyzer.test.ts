import { AudioAnalysis } from '../../../../modules/audio-analysis';
import { AnalysisError } from '../AudioAnalyzer';
import { createNativeAudioAnalyzer } from '../createNativeAudioAnalyzer';

jest.mock('../../../../modules/audio-analysis', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return {
    AudioAnalysis: Object.assign(new EventEmitter(), {
      probeMedia: jest.fn(),
      computePeaks: jest.fn(),
      cancelAnalysis: jest.fn(),
    }),
  };
});

const URI = 'file:///storage/media/1.mp3';
const PEAKS = Uint8Array.of(0, 128, 255);
const analyzer = createNativeAudioAnalyzer();

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

/** Starts an analysis whose native job stays pending until the test settles it. */
function startAnalysis(options) {
  const job = {};
  AudioAnalysis.computePeaks.mockImplementationOnce(
    (jobId) => new Promise((resolve, reject) => Object.assign(job, { jobId, resolve, reject })),
  );
  const result = analyzer.computeWaveform(URI, options);
  return { ...job, result };
}

afterEach(() => {
  jest.resetAllMocks();
  AudioAnalysis.removeAllListeners('onAnalysisProgress');
});

test('a probe resolves to the native media type and duration', async () => {
  AudioAnalysis.probeMedia.mockResolvedValue({ mediaType: 'video', durationMs: 1500 });

  expect(await analyzer.probeMedia(URI)).toEqual({ mediaType: 'video', durationMs: 1500 });
});

test.each(['unreadable', 'noAudioTrack', 'noDecoder'])(
  'a probe keeps the code %s',
  async (code) => {
    AudioAnalysis.probeMedia.mockRejectedValue(createNativeError(code));

    await expect(analyzer.probeMedia(URI)).rejects.toMatchObject({ name: 'AnalysisError', code });
  },
);

test('an unexpected probe failure is unreadable', async () => {
  AudioAnalysis.probeMedia.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  await expect(analyzer.probeMedia(URI)).rejects.toMatchObject({ code: 'unreadable' });
});

test('the waveform has the native peaks in 20 ms buckets', async () => {
  AudioAnalysis.computePeaks.mockResolvedValue(PEAKS);

  expect(await analyzer.computeWaveform(URI)).toEqual({ bucketMs: 20, peaks: PEAKS });
});

test('an unexpected analysis failure is decodeFailed', async () => {
  AudioAnalysis.computePeaks.mockRejectedValue(new Error('Native failure'));

  await expect(analyzer.computeWaveform(URI)).rejects.toMatchObject({ code: 'decodeFailed' });
});

test('each of two concurrent analyses receives only its own progress', () => {
  const onProgress = jest.fn();
  const observedJob = startAnalysis({ onProgress });
  const otherJob = startAnalysis();

  AudioAnalysis.emit('onAnalysisProgress', { jobId: otherJob.jobId, fraction: 0.9 });
  AudioAnalysis.emit('onAnalysisProgress', { jobId: observedJob.jobId, fraction: 0.25 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('a failed analysis removes its progress listener', async () => {
  const job = startAnalysis();

  job.reject(createNativeError('decodeFailed'));

  await expect(job.result).rejects.toBeInstanceOf(AnalysisError);
  expect(AudioAnalysis.listenerCount('onAnalysisProgress')).toBe(0);
});

test('an abort cancels the native job', async () => {
  const controller = new AbortController();
  const job = startAnalysis({ signal: controller.signal });
  AudioAnalysis.cancelAnalysis.mockImplementation(() => job.reject(createNativeError('cancelled')));

  controller.abort();

  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
  expect(AudioAnalysis.cancelAnalysis).toHaveBeenCalledWith(job.jobId);
});

test('an abort after the result cancels nothing', async () => {
  const controller = new AbortController();
  const job = startAnalysis({ signal: controller.signal });
  job.resolve(PEAKS);
  await job.result;

  controller.abort();

  expect(AudioAnalysis.cancelAnalysis).not.toHaveBeenCalled();
});

test('a signal that is already aborted starts no native job', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = analyzer.computeWaveform(URI, { signal: controller.signal });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(AudioAnalysis.computePeaks).not.toHaveBeenCalled();
});
