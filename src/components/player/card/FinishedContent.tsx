import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishedAction } from '../FinishedAction';
import { useNextItem } from '../usePlayback';
import { CardMessage } from './CardMessage';

export function FinishedContent(): ReactElement {
  const { t } = useTranslation();
  const nextItem = useNextItem();
  return (
    <CardMessage
      icon={CircleCheck}
      tone="success"
      title={t('player.finished.title')}
      message={nextItem ? t('player.finished.upNext', { title: nextItem.title }) : undefined}
    >
      <FinishedAction />
    </CardMessage>
  );
}
