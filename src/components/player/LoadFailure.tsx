import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRootNavigation } from '../navigation/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { PlayerHeader } from './PlayerHeader';
import type { OpenItem } from './useOpenItem';
import { usePlaybackActions } from './usePlayback';

interface LoadFailureProps {
  item: OpenItem;
  cause: 'missing' | 'unplayable';
}

export function LoadFailure({ item, cause }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openItem } = usePlaybackActions();
  return (
    <Screen>
      <PlayerHeader item={item} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={cause === 'missing' ? FileX : FileExclamationPoint}
          tone="danger"
          title={t(`player.failure.${cause}Title`)}
          message={t(`player.failure.${cause}Message`)}
        >
          <Button label={t('common.retry')} onPress={() => void openItem(item.id)} />
          <Button
            variant="quiet"
            label={t('player.failure.backToLibrary')}
            onPress={() => navigation.popTo('Tabs')}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 62 },
});
