import { MAX_DURATION_MS } from '../../domain/library/limits';
import {
  AnalysisError,
  type AudioAnalyzer,
  type MediaProbe,
} from '../../services/audioAnalyzer/AudioAnalyzer';

type MediaProblem = 'unreadable' | 'undecodable' | 'noAudioTrack' | 'tooLong';

type ProbeResult = { ok: true; probe: MediaProbe } | { ok: false; problem: MediaProblem };

/** Probes `uri` and applies the duration limit. Never rejects. */
export async function probeMedia(audioAnalyzer: AudioAnalyzer, uri: string): Promise<ProbeResult> {
  try {
    const { mediaType, durationMs } = await audioAnalyzer.probeMedia(uri);
    if (durationMs > MAX_DURATION_MS) return { ok: false, problem: 'tooLong' };
    if (!(durationMs >= 1)) return { ok: false, problem: 'unreadable' };
    return { ok: true, probe: { mediaType, durationMs: Math.round(durationMs) } };
  } catch (error) {
    const code = error instanceof AnalysisError ? error.code : 'unreadable';
    return {
      ok: false,
      problem: code === 'noAudioTrack' || code === 'unreadable' ? code : 'undecodable',
    };
  }
}
