import type { TFunction } from 'i18next';

import type { MediaItem } from '../../domain/library/types';
import type { AnalysisStatus } from '../../stores/library/analysisStore';

/** The work in progress on one item. Progress values are in 0..1. */
export interface ItemActivity {
  analysisStatus: AnalysisStatus;
  analysisProgress: number;
  isDownloading: boolean;
  /** Undefined unless a linked item is being copied. */
  copyProgress: number | undefined;
}

export type ItemStatus =
  | { kind: 'copying' | 'analyzing'; percent: number }
  | { kind: 'segmented'; sentenceCount: number }
  | {
      kind:
        | 'unavailable'
        | 'downloading'
        | 'notDownloaded'
        | 'queued'
        | 'failed'
        | 'noSpeech'
        | 'unsegmented';
    };

/** The one status that a row shows, in order of importance to the learner. */
export function getItemStatus(item: MediaItem, activity: ItemActivity): ItemStatus {
  const { analysisStatus, analysisProgress, isDownloading, copyProgress } = activity;
  if (!item.available) return { kind: 'unavailable' };
  if (isDownloading) return { kind: 'downloading' };
  if (copyProgress !== undefined)
    return { kind: 'copying', percent: Math.round(copyProgress * 100) };
  if (!item.downloaded) return { kind: 'notDownloaded' };
  // With subtitles an item is ready to practice while its waveform is still being computed.
  if (item.sentenceCount > 0) return { kind: 'segmented', sentenceCount: item.sentenceCount };
  if (analysisStatus === 'running')
    return { kind: 'analyzing', percent: Math.round(analysisProgress * 100) };
  if (analysisStatus !== 'idle') return { kind: analysisStatus };
  return { kind: item.segStatus === 'ready' ? 'noSpeech' : 'unsegmented' };
}

export function describeItemStatus(t: TFunction, status: ItemStatus): string {
  switch (status.kind) {
    case 'segmented':
      return t('common.sentenceCount', { count: status.sentenceCount });
    case 'failed':
      return t('common.analysisFailed');
    case 'copying':
    case 'analyzing':
      return t(`library.item.status.${status.kind}`, { percent: status.percent });
    default:
      return t(`library.item.status.${status.kind}`);
  }
}
