import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { formatByteCount } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Skeleton } from '../ui/Skeleton';
import { SettingsRow } from './SettingsRow';

export function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { usedBytes, measureUsage } = useAppStore('storageUsage', (state) => state);
  useFocusEffect(useCallback(() => void measureUsage(), [measureUsage]));

  return (
    <SettingsRow label={t('settings.storageUsed')}>
      {usedBytes === null ? (
        <Skeleton width={52} height={14} />
      ) : (
        <AppText variant="value" color="textSecondary">
          {formatByteCount(usedBytes)}
        </AppText>
      )}
    </SettingsRow>
  );
}
