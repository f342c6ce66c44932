import { guessMediaType, isUnsupportedSubtitleFile } from '../../domain/library/fileNames';
import type { MediaProbe } from '../../services/audioAnalyzer/AudioAnalyzer';
import { FileError, type CopyOptions } from '../../services/fileStorage/FileStorage';
import type { Services } from '../../services/Services';
import type { RejectionReason, SourceFile } from './importEntries';
import {
  deleteStoredFiles,
  getStoredPath,
  MEDIA_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './mediaFiles';
import { probeMedia } from './probeMedia';

export interface CopiedMedia extends MediaProbe {
  fileUri: string;
  sizeBytes: number;
}

type CopyResult = { ok: true; media: CopiedMedia } | { ok: false; reason: RejectionReason };

/** Finds the rejections that need no copy, so that a large file is refused at once. */
async function checkSource(
  { audioAnalyzer, directoryAccess }: Services,
  file: SourceFile,
): Promise<RejectionReason | null> {
  if (isUnsupportedSubtitleFile(file.name)) return 'unsupportedSubtitles';
  const hasMediaExtension = guessMediaType(file.name) !== null;
  if (file.isDownloaded === false) {
    if (!hasMediaExtension) return 'notMedia';
    await directoryAccess.downloadFile(file.uri);
  }
  const result = await probeMedia(audioAnalyzer, file.uri);
  if (result.ok) return null;
  if (!hasMediaExtension) return result.problem === 'tooLong' ? 'tooLong' : 'notMedia';
  // A streaming provider's file cannot be probed in place; its copy can.
  return result.problem === 'unreadable' ? null : result.problem;
}

async function copyAndCheck(
  services: Services,
  file: SourceFile,
  temporaryPath: string,
  fileUri: string,
  options: CopyOptions,
): Promise<CopyResult> {
  const { audioAnalyzer, fileStorage } = services;
  const reason = await checkSource(services, file);
  if (reason) return { ok: false, reason };
  if (options.signal?.aborted) throw new FileError('cancelled', `Copy to ${fileUri} was cancelled`);

  const sizeBytes = await fileStorage.copyFile(file, temporaryPath, options);
  if (sizeBytes < (file.sizeBytes ?? 0)) return { ok: false, reason: 'sourceUnavailable' };
  if (sizeBytes === 0) return { ok: false, reason: 'empty' };
  const result = await probeMedia(audioAnalyzer, await fileStorage.resolveUri(temporaryPath));
  if (!result.ok)
    return { ok: false, reason: result.problem === 'unreadable' ? 'undecodable' : result.problem };

  await fileStorage.moveFile(temporaryPath, fileUri);
  return { ok: true, media: { ...result.probe, fileUri, sizeBytes } };
}

function getRejectionReason(error: unknown): RejectionReason {
  const code = error instanceof FileError ? error.code : null;
  return code === 'outOfSpace' || code === 'sourceUnavailable' ? code : 'saveFailed';
}

/**
 * Copies `file` under a temporary name, checks it and renames it. The caller records it, and checks
 * its own signal for a cancellation. Never rejects, and leaves no file unless the result is ok.
 */
export async function copyMediaFile(
  services: Services,
  file: SourceFile,
  options: CopyOptions,
): Promise<CopyResult> {
  const fileId = services.createId();
  const temporaryPath = getStoredPath(TEMPORARY_DIRECTORY, fileId, file.name);
  const fileUri = getStoredPath(MEDIA_DIRECTORY, fileId, file.name);
  const result = await copyAndCheck(services, file, temporaryPath, fileUri, options).catch(
    (error: unknown): CopyResult => ({ ok: false, reason: getRejectionReason(error) }),
  );
  if (!result.ok) await deleteStoredFiles(services.fileStorage, [temporaryPath]);
  return result;
}
