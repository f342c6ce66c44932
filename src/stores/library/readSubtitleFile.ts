import { MAX_SUBTITLE_BYTES, parseSubtitles } from '../../domain/subtitles/parseSubtitles';
import type { SubtitleError, SubtitleResult } from '../../domain/subtitles/types';
import type { ExternalFile, FileStorage } from '../../services/fileStorage/FileStorage';

export type SubtitleFileError = SubtitleError | { cause: 'unreadable'; line: null };

/** Reads at most one byte past the size limit. Never rejects, and leaves `file` in place. */
export async function readSubtitleFile(
  fileStorage: FileStorage,
  file: ExternalFile,
  durationMs: number,
): Promise<SubtitleResult | { ok: false; error: SubtitleFileError }> {
  if ((file.sizeBytes ?? 0) > MAX_SUBTITLE_BYTES) {
    return { ok: false, error: { cause: 'tooLarge', line: null } };
  }
  const bytes = await fileStorage.readBytes(file.uri, 0, MAX_SUBTITLE_BYTES + 1).catch(() => null);
  if (bytes === null) return { ok: false, error: { cause: 'unreadable', line: null } };
  return parseSubtitles(bytes, durationMs);
}
