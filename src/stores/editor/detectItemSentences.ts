import { detectSentences } from '../../domain/segmentation/detectSentences';
import type { MediaItem } from '../../domain/library/types';
import type { DetectionSettings, Sentence, Waveform } from '../../domain/segmentation/types';
import type { Clock } from '../../services/clock/Clock';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** Detects the sentences of `item` from its stored peaks, yielding to the event loop. */
export function detectItemSentences(
  clock: Clock,
  item: MediaItem,
  waveform: Waveform,
  settings: DetectionSettings,
): Promise<Sentence[]> {
  const durationMs = item.durationMs ?? waveform.peaks.length * waveform.bucketMs;
  return detectSentences(waveform, durationMs, settings, () => yieldToEventLoop(clock));
}
