import type { EntryListState, ImportEntry } from '../../stores/library/importEntries';

/** The statuses that ask for a decision or explain why a file was not imported. */
export const REVIEW_STATUSES: readonly ImportEntry['status'][] = [
  'rejected',
  'duplicate',
  'subtitleOffered',
  'subtitleUnmatched',
  'subtitleMalformed',
];

export interface ImportSummary {
  phase: 'importing' | 'finished' | 'subtitles' | 'nothingImported';
  totalCount: number;
  /** The files that are neither waiting nor copying. */
  doneCount: number;
  reviewCount: number;
  /** The files whose row shows an error message. */
  errorCount: number;
  offerCount: number;
}

type ImportProgress = Pick<EntryListState, 'entryIds' | 'statusCounts'> & { isImporting: boolean };

function getPhase({ isImporting, statusCounts }: ImportProgress): ImportSummary['phase'] {
  if (isImporting) return 'importing';
  if (statusCounts.imported > 0) return 'finished';
  const { subtitleOffered, subtitleUnmatched, subtitleAttached, subtitleMalformed } = statusCounts;
  const subtitleCount = subtitleOffered + subtitleUnmatched + subtitleAttached + subtitleMalformed;
  return subtitleCount > 0 ? 'subtitles' : 'nothingImported';
}

export function summarizeImport(progress: ImportProgress): ImportSummary {
  const { entryIds, statusCounts } = progress;
  return {
    phase: getPhase(progress),
    totalCount: entryIds.length,
    doneCount: entryIds.length - statusCounts.waiting - statusCounts.copying,
    reviewCount: REVIEW_STATUSES.reduce((count, status) => count + statusCounts[status], 0),
    errorCount: statusCounts.rejected + statusCounts.subtitleMalformed,
    offerCount: statusCounts.subtitleOffered,
  };
}
