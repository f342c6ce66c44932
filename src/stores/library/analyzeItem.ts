import { planItemUpdate } from '../../domain/library/applyChange';
import { MAX_DURATION_MS } from '../../domain/library/limits';
import { planAnalysisResult } from '../../domain/library/planSentences';
import type { MediaItem } from '../../domain/library/types';
import { detectSentences } from '../../domain/segmentation/detectSentences';
import type { SegmentationStatus, Waveform } from '../../domain/segmentation/types';
import type { AnalysisOptions } from '../../services/audioAnalyzer/AudioAnalyzer';
import type { Services } from '../../services/Services';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { LibraryStore } from './libraryStore';
import type { MediaLocator } from './mediaLocator';

const DURATION_TOLERANCE_MS = 1000;

export interface AnalysisDependencies {
  services: Services;
  library: LibraryStore;
  locator: MediaLocator;
}

/**
 * The header of a truncated or variable-bitrate audio file can misstate its duration; the decoded
 * length is exact. A video's picture can outlast its sound, so its header stands.
 */
function getMeasuredDurationMs(item: MediaItem, waveform: Waveform): number {
  const decodedMs = Math.min(MAX_DURATION_MS, waveform.peaks.length * waveform.bucketMs);
  const probedMs = item.durationMs ?? decodedMs;
  const isMisstated =
    item.mediaType === 'audio' && Math.abs(decodedMs - probedMs) > DURATION_TOLERANCE_MS;
  return isMisstated ? decodedMs : probedMs;
}

/** An item that has sentences stays `ready` whatever happens to the job for its waveform. */
export async function saveAnalysisStatus(
  library: LibraryStore,
  itemId: string,
  segStatus: SegmentationStatus,
): Promise<void> {
  await library
    .getState()
    .commitChange((current) =>
      current.items[itemId]?.segStatus === 'ready'
        ? null
        : planItemUpdate(current, itemId, { segStatus }),
    );
}

/** Decodes an item, detects its sentences and saves both. Rejects on failure or cancellation. */
export async function analyzeItem(
  { services, library, locator }: AnalysisDependencies,
  itemId: string,
  options: Required<AnalysisOptions>,
): Promise<void> {
  function throwIfCancelled(): void {
    if (options.signal.aborted) throw new Error(`Analysis of item ${itemId} was cancelled`);
  }

  async function yieldControl(): Promise<void> {
    await yieldToEventLoop(services.clock);
    throwIfCancelled();
  }

  await saveAnalysisStatus(library, itemId, 'analyzing');
  const source = await locator.locateMedia(itemId);
  if (source.status === 'unavailable' && library.getState().items[itemId]?.linked) {
    // A missing drive is no failure of the analysis, which starts again when the item opens.
    return saveAnalysisStatus(library, itemId, 'none');
  }
  if (source.status !== 'ready') throw new Error(`Media of item ${itemId} is ${source.status}`);
  throwIfCancelled();

  const waveform = await services.audioAnalyzer.computeWaveform(source.uri, options);
  const item = library.getState().items[itemId];
  if (!item) return;
  const durationMs = getMeasuredDurationMs(item, waveform);
  if (durationMs === 0) throw new Error(`Item ${itemId} decoded to 0 samples`);

  const sentences = await detectSentences(waveform, durationMs, item, yieldControl);
  await library.getState().commitChange((current) => {
    throwIfCancelled();
    return planAnalysisResult(current, itemId, { waveform, sentences, durationMs });
  });
}
