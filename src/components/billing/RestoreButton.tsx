import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { Button } from '../ui/Button';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { operation, restorePurchase } = useAppStore('purchase', (state) => state);
  return (
    <Button
      label={t('billing.restore')}
      variant="link"
      size="small"
      isLoading={operation === 'restoring'}
      isDisabled={operation === 'buying'}
      onPress={() => void restorePurchase()}
    />
  );
}
