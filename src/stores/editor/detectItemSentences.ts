import { detectSentences } from '../../domain/segmentation/detectSentences';
import type { MediaItem } from '../../domain/library/types';
import type { DetectionSettings, Sentence, Waveform } from '../../domain/segmentation/types';
import type { Clock } from '../../services/clock/Clock';

/** Detects the sentences of `item` from its stored peaks, yielding to the event loop. */
export function detectItemSentences(
  clock: Clock,
  item: MediaItem,
  waveform: Waveform,
  settings: DetectionSettings,
): Promise<Sentence[]> {
  const durationMs = item.durationMs ?? waveform.peaks.length * waveform.bucketMs;
  const yieldControl = (): Promise<void> => new Promise((resolve) => clock.startTimer(0, resolve));
  return detectSentences(waveform, durationMs, settings, yieldControl);
}
