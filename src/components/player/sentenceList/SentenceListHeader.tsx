import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { IconButton } from '../../ui/IconButton';
import { SheetHeader } from '../../ui/SheetHeader';
import { TextField } from '../../ui/TextField';

interface SentenceListHeaderProps {
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

/** The title, which gives way to the search field. Sentences without text cannot be searched. */
export function SentenceListHeader({
  query,
  onChangeQuery,
}: SentenceListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const sentences = useAppStore('playback', (state) => state.sentences);
  const searchLabel = t('player.sentenceList.search');

  if (query === null) {
    return (
      <View style={styles.title}>
        <SheetHeader
          title={t('player.sentenceList.title')}
          accessory={
            sentences.some((sentence) => sentence.text) && (
              <IconButton icon={Search} label={searchLabel} onPress={() => onChangeQuery('')} />
            )
          }
        />
      </View>
    );
  }
  return (
    <View style={styles.searchRow}>
      <View style={styles.searchField}>
        <TextField
          label={searchLabel}
          placeholder={searchLabel}
          isLabelHidden
          isInSheet
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onChangeQuery}
        />
      </View>
      <IconButton
        icon={X}
        label={t('player.sentenceList.closeSearch')}
        onPress={() => onChangeQuery(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 46, justifyContent: 'center' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  searchField: { flex: 1 },
});
