import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';

const BUTTON_HEIGHT = 34;

/** The card's footer during a comparison. */
export function ComparisonActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestConfirmation = useAppStore('dialog', (state) => state.requestConfirmation);
  const { activity, playBoth, stopComparison, deleteRecording } = useAppStore(
    'recording',
    (state) => state,
  );
  const isPlayingBoth = 'isPlayingBoth' in activity && activity.isPlayingBoth;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      kind: 'destructive',
      title: t('player.recording.deleteTitle'),
      message: t('player.recording.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteRecording();
  }

  return (
    <>
      <Touchable
        hitSlop={(MIN_TOUCH_SIZE - BUTTON_HEIGHT) / 2}
        onPress={isPlayingBoth ? stopComparison : playBoth}
        style={styles.playButton}
      >
        <Icon icon={isPlayingBoth ? Square : ArrowLeftRight} size={14} color="recording" />
        <AppText variant="buttonSmall" color="recording" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(isPlayingBoth ? 'player.recording.stopComparison' : 'player.recording.playBoth')}
        </AppText>
      </Touchable>
      <View style={styles.deleteButton}>
        <IconButton
          icon={Trash}
          variant="plain"
          size={MIN_TOUCH_SIZE}
          label={t('player.recording.delete')}
          onPress={() => void confirmDeletion()}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  playButton: {
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: RADII.chip,
    backgroundColor: colors.recordingContainer,
  },
  deleteButton: { marginRight: -12 },
}));
