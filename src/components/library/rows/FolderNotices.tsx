import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '../../../domain/library/types';
import { useAppStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { rowStyles } from './rowStyles';

function Notice({ message, children }: { message: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function EmptyFolderNotice({ folder }: { folder: Folder }): ReactElement {
  const { t } = useTranslation();
  const importPickedFiles = useAppStore('fileImport', (state) => state.importPickedFiles);
  const isLocal = folder.kind === 'local';
  return (
    <Notice message={t(isLocal ? 'library.folder.empty' : 'library.folder.emptyLinked')}>
      {isLocal && (
        <Button
          variant="tonal"
          size="small"
          style={rowStyles.button}
          label={t('library.import')}
          accessibilityLabel={t('library.folder.importHere', { name: folder.name })}
          onPress={() => void importPickedFiles(folder.id)}
        />
      )}
    </Notice>
  );
}

export function RelinkNotice({ folder }: { folder: Folder }): ReactElement {
  const { t } = useTranslation();
  const relinkFolder = useAppStore('links', (state) => state.relinkFolder);
  return (
    <Notice message={t('library.folder.relinkMessage')}>
      <Button
        variant="tonal"
        size="small"
        style={rowStyles.button}
        label={t('library.folder.relink')}
        onPress={() => void relinkFolder(folder.id)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  message: { flex: 1, marginLeft: 2 },
});
