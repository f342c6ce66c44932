import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Captions from 'lucide-react-native/icons/captions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { guessMediaType } from '../../domain/library/fileNames';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { ImportEntry } from '../../stores/library/importEntries';
import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/theme';
import { MEDIA_ICONS } from '../library/mediaIcons';
import { rowStyles } from '../library/rows/rowStyles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { EntryDetail } from './EntryDetail';

export const ENTRY_ROW_HEIGHT = 62;

/** Without an icon, the row shows that of the file's media type. */
const STATUS_ICONS: Record<ImportEntry['status'], { icon?: LucideIcon; color: ColorName }> = {
  waiting: { icon: Clock, color: 'textSecondary' },
  copying: { color: 'accentText' },
  imported: { icon: CircleCheck, color: 'success' },
  duplicate: { icon: CopyCheck, color: 'textSecondary' },
  rejected: { icon: CircleAlert, color: 'danger' },
  cancelled: { icon: Ban, color: 'textSecondary' },
  subtitleOffered: { icon: Captions, color: 'accentText' },
  subtitleUnmatched: { icon: Captions, color: 'textSecondary' },
  subtitleAttached: { icon: Captions, color: 'success' },
  subtitleMalformed: { icon: CircleAlert, color: 'danger' },
};

interface EntryRowProps {
  entryId: string;
  hasSeparator: boolean;
  onChooseItem: (entry: ImportEntry) => void;
}

/** Keeps the last value of a cleared entry, so that the sheet is not blank while it slides out. */
function useEntry(entryId: string): ImportEntry | undefined {
  const entry = useAppStore('fileImport', (state) => state.entries.get(entryId));
  const [lastEntry, setLastEntry] = useState(entry);
  if (entry && entry !== lastEntry) setLastEntry(entry);
  return entry ?? lastEntry;
}

export const EntryRow = memo(function EntryRow({
  entryId,
  hasSeparator,
  onChooseItem,
}: EntryRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cancelEntry, attachSubtitle } = useStores().fileImport.getState();
  const entry = useEntry(entryId);
  if (!entry) return null;

  const { name } = entry.file;
  const { icon = MEDIA_ICONS[guessMediaType(name) ?? 'audio'], color } = STATUS_ICONS[entry.status];
  return (
    <View testID="import-row" style={[styles.row, hasSeparator && styles.separator]}>
      <Icon icon={icon} size={22} color={color} />
      <View accessible style={styles.texts}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={rowStyles.title}
        >
          {name}
        </AppText>
        <EntryDetail entry={entry} />
      </View>
      {(entry.status === 'waiting' || entry.status === 'copying') && (
        <IconButton
          variant="plain"
          size={32}
          icon={X}
          label={t('import.cancelFile', { name })}
          onPress={() => cancelEntry(entryId)}
        />
      )}
      {entry.status === 'subtitleOffered' && (
        <Button
          variant="tonal"
          size="small"
          style={rowStyles.button}
          label={t('import.attach')}
          accessibilityLabel={t('import.attachFile', { name })}
          onPress={() => void attachSubtitle(entryId, entry.itemId)}
        />
      )}
      {entry.status === 'subtitleUnmatched' && (
        <Button
          variant="tonal"
          size="small"
          style={rowStyles.button}
          label={t('import.choose')}
          accessibilityLabel={t('import.chooseFor', { name })}
          onPress={() => onChooseItem(entry)}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: ENTRY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: 3 },
}));
