import type { TFunction } from 'i18next';

export const METADATA_SEPARATOR = ' · ';

const MINUTE_MS = 60_000;

/** "17 min" or "3 h 12 min". A duration under a minute counts as one minute. */
export function formatTotalDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t('library.totalDuration.hours', { hours, minutes })
    : t('library.totalDuration.minutes', { minutes });
}
