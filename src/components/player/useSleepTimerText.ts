import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStores';
import { formatTime } from '../../utils/format';
import { useRemainingSeconds } from './useRemainingSeconds';

/** The sleep timer's remaining time, such as "24:10", or "Off". */
export function useSleepTimerText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const endsAtMs = useAppStore('sleepTimer', (state) => state.endsAtMs);
  const remainingSeconds = useRemainingSeconds(() => (endsAtMs ?? 0) - clock.getWallTimeMs());
  return endsAtMs === null ? t('common.off') : formatTime(remainingSeconds * 1000);
}
