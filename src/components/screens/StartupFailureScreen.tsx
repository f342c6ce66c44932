import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StartupFailure } from '../../stores/startupStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface StartupFailureScreenProps {
  failure: StartupFailure;
  onRetry: () => void;
}

export function StartupFailureScreen({
  failure,
  onRetry,
}: StartupFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t(`common.startup.${failure}Title`)}
        message={t(`common.startup.${failure}Message`)}
      >
        {failure === 'unreadableDatabase' && <Button label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}
