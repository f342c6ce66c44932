import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useLibraryUi, type SheetRequest } from '../libraryUiStore';

const HIT_SLOP = { left: 8 };

/** Opens the action sheet of the row called `name`. It is disabled in selection mode. */
export function MoreButton({ name, sheet }: { name: string; sheet: SheetRequest }): ReactElement {
  const { t } = useTranslation();
  const setSheet = useLibraryUi((state) => state.setSheet);
  const isSelecting = useLibraryUi((state) => state.selectedItemIds.size > 0);
  return (
    <Touchable
      aria-label={t('library.moreActions', { name })}
      disabled={isSelecting}
      hitSlop={HIT_SLOP}
      onPress={() => {
        // The search field's keyboard would cover the sheet.
        Keyboard.dismiss();
        setSheet(sheet);
      }}
      style={styles.button}
    >
      <Icon icon={EllipsisVertical} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 36, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
