export interface Entitlement {
  trialStartedAt: string;
  unlocked: boolean;
  lastVerifiedAt: string | null;
}

export type AccessStatus =
  { kind: 'unlocked' } | { kind: 'trial'; remainingDayCount: number } | { kind: 'expired' };

export const TRIAL_DAY_COUNT = 7;
/** The playing time allowed per app launch after the trial. */
export const FREE_PLAYBACK_MS = 60_000;

const DAY_MS = 86_400_000;

export function getAccessStatus(entitlement: Entitlement, nowMs: number): AccessStatus {
  if (entitlement.unlocked) return { kind: 'unlocked' };
  const remainingMs = Date.parse(entitlement.trialStartedAt) + TRIAL_DAY_COUNT * DAY_MS - nowMs;
  if (remainingMs <= 0) return { kind: 'expired' };
  return {
    kind: 'trial',
    remainingDayCount: Math.min(TRIAL_DAY_COUNT, Math.ceil(remainingMs / DAY_MS)),
  };
}

/** Returns the earliest valid timestamp of `storedStarts`, or `nowMs` on the first launch. */
export function selectTrialStart(storedStarts: (string | null)[], nowMs: number): string {
  const validStartsMs = storedStarts
    .map((start) => Date.parse(start ?? ''))
    .filter(Number.isFinite);
  return new Date(validStartsMs.length > 0 ? Math.min(...validStartsMs) : nowMs).toISOString();
}
