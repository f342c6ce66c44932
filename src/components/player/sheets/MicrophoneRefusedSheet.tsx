import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';

/** Shown after the learner has tried to record without the permission. */
export function MicrophoneRefusedSheet(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const isRefused = useAppStore('recording', (state) => state.isMicrophoneRefused);
  const dismissNotice = useAppStore('recording', (state) => state.dismissMicrophoneNotice);
  if (!isRefused) return null;

  function openSettings(): void {
    dismissNotice();
    services.openSystemSettings();
  }

  return (
    <Sheet onClose={dismissNotice}>
      <EmptyState
        icon={MicOff}
        tone="recording"
        title={t('player.recording.refusedTitle')}
        message={t('player.recording.refusedMessage')}
      >
        <Button label={t('player.notices.openSettings')} onPress={openSettings} />
        <Button variant="quiet" label={t('player.recording.notNow')} onPress={dismissNotice} />
      </EmptyState>
    </Sheet>
  );
}
