import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { rowStyles } from '../rows/rowStyles';

export const REORDER_ROW_HEIGHT = 62;

interface ReorderRowProps {
  title: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (indexOffset: -1 | 1) => void;
}

/** The arrows duplicate the drag, for screen readers and for anyone who cannot drag. */
export function ReorderRow({
  title,
  canMoveUp,
  canMoveDown,
  onMove,
}: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="reorder-row" style={styles.card}>
      <Sortable.Handle>
        <View testID="reorder-handle" style={styles.handle}>
          <Icon icon={GripVertical} color="accentText" />
        </View>
      </Sortable.Handle>
      <AppText
        variant="rowTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[rowStyles.title, styles.title]}
      >
        {title}
      </AppText>
      <IconButton
        variant="plain"
        size={MIN_TOUCH_SIZE}
        icon={ArrowUp}
        label={t('library.reorder.moveUp', { title })}
        isDisabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="plain"
        size={MIN_TOUCH_SIZE}
        icon={ArrowDown}
        label={t('library.reorder.moveDown', { title })}
        isDisabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: REORDER_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  handle: {
    width: 48,
    height: REORDER_ROW_HEIGHT - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
