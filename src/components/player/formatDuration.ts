import type { TFunction } from 'i18next';

/** "3.2 s". */
export function formatDuration(t: TFunction, durationMs: number): string {
  return t('player.duration', { seconds: durationMs / 1000 });
}
