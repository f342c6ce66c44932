import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStores';
import { InexactSeekNotice } from './InexactSeekNotice';
import { NoticeBanner } from './NoticeBanner';
import type { OpenSheet } from './sheets/PlayerSheet';

interface PlayerNoticeProps {
  itemId: string;
  openSheet: OpenSheet;
}

/** The most important notice that applies, if any. */
export function PlayerNotice({ itemId, openSheet }: PlayerNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const isLimitReached = useAppStore('playback', (state) => state.isLimitReached);
  const areNotificationsRefused = useAppStore('playback', (state) => state.areNotificationsRefused);
  const isSeekingInexact = useAppStore(
    'library',
    ({ items }) => items[itemId]?.linked && items[itemId].seekAccuracy === 'inexact',
  );
  const requestFullAccess = useAppStore('paywall', (state) => state.requestFullAccess);
  const { settings, updateSettings } = useAppStore('settings', (state) => state);

  if (isLimitReached) {
    return (
      <NoticeBanner
        icon={Lock}
        message={t('player.notices.limitMessage')}
        actionLabel={t('player.notices.limitAction')}
        onAction={() => void requestFullAccess('playbackLimit')}
      />
    );
  }
  if (isSeekingInexact) return <InexactSeekNotice itemId={itemId} />;
  if (areNotificationsRefused && !settings.hasSeenNotificationNotice) {
    const dismissNotice = (): void => updateSettings({ hasSeenNotificationNotice: true });
    return (
      <NoticeBanner
        icon={BellOff}
        message={t('player.notices.notificationsMessage')}
        actionLabel={t('player.notices.openSettings')}
        onAction={() => {
          dismissNotice();
          services.openSystemSettings();
        }}
        onDismiss={dismissNotice}
      />
    );
  }
  if (!settings.hasSeenGestureHint) {
    const dismissHint = (): void => updateSettings({ hasSeenGestureHint: true });
    return (
      <NoticeBanner
        icon={Pointer}
        message={t('player.notices.gestureMessage')}
        actionLabel={t('player.notices.gestureAction')}
        onAction={() => {
          dismissHint();
          openSheet('gestureGuide');
        }}
        onDismiss={dismissHint}
      />
    );
  }
  return null;
}
