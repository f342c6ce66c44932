import { t } from 'i18next';

import { MAX_SUBTITLE_BYTES } from '../../domain/subtitles/parseSubtitles';
import type { SubtitleFileError } from './readSubtitleFile';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The line number, where there is one, and the cause, in the learner's words. */
export function describeSubtitleError({ cause, line }: SubtitleFileError): string {
  return t(`subtitles.errors.${cause}`, { line, limit: MAX_SUBTITLE_BYTES / BYTES_PER_MEGABYTE });
}
