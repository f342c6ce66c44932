import i18next from 'i18next';

function formatDecimal(value: number, digitCount: number): string {
  return value.toLocaleString(i18next.language, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

function padTwoDigits(value: number): string {
  'worklet';
  return String(value).padStart(2, '0');
}

/** "1:34", or "1:44:10" from one hour. */
export function formatTime(timeMs: number): string {
  'worklet';
  const totalSeconds = Math.floor(Math.max(0, timeMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "1:36.84". */
export function formatPreciseTime(timeMs: number): string {
  'worklet';
  return `${formatTime(timeMs)}.${padTwoDigits(Math.floor(Math.max(0, timeMs) / 10) % 100)}`;
}

/** "0.85×". */
export function formatSpeed(speed: number): string {
  return `${formatDecimal(speed, 2)}×`;
}

/** "×3". */
export function formatLoopCount(loopCount: number): string {
  return `×${loopCount}`;
}

/** "840 KB", "4.2 MB", "180 MB" or "1.5 GB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`;
  if (byteCount < 9_950_000) return `${formatDecimal(byteCount / 1e6, 1)} MB`;
  if (byteCount < 999_500_000) return `${Math.round(byteCount / 1e6)} MB`;
  return `${formatDecimal(byteCount / 1e9, 1)} GB`;
}
