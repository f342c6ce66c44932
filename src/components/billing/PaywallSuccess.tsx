import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function PaywallSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  useEffect(() => haptics.playHaptic('success'), [haptics]);

  return (
    <>
      <EmptyState
        icon={BadgeCheck}
        tone="success"
        title={t('billing.unlockedTitle')}
        message={t('billing.unlockedDetail')}
      />
      <Button label={t('billing.continue')} onPress={onContinue} />
    </>
  );
}
