import { t } from 'i18next';

import { getExtension } from '../../domain/library/fileNames';
import {
  MAX_DIRECTORY_DEPTH,
  MAX_DIRECTORY_FILE_COUNT,
  MAX_DURATION_HOURS,
} from '../../domain/library/limits';
import { findNameProblem } from '../../domain/library/names';
import type { RejectionReason } from './importEntries';
import type { ScanProblem } from './scanDirectory';

export function describeRejection(reason: RejectionReason, fileName: string): string {
  const format = getExtension(fileName).toUpperCase();
  if (reason === 'undecodable' && format === '') return t('storage.rejections.notMedia');
  return t(`storage.rejections.${reason}`, { format, limit: MAX_DURATION_HOURS });
}

export function describeScanProblem(problem: ScanProblem): string {
  if (problem === 'tooManyFiles')
    return t('storage.directory.tooManyFiles', { limit: MAX_DIRECTORY_FILE_COUNT });
  if (problem === 'tooDeep') return t('storage.directory.tooDeep', { limit: MAX_DIRECTORY_DEPTH });
  return t('storage.directory.unreadable');
}

/** Null when `name` is valid. */
export function describeNameProblem(name: string, maximumLength: number): string | null {
  const problem = findNameProblem(name, maximumLength);
  return problem && t(`storage.nameProblems.${problem}`, { limit: maximumLength });
}
