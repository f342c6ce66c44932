import FastForward from 'lucide-react-native/icons/fast-forward';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Sheet } from '../../ui/Sheet';
import { SheetHeader } from '../../ui/SheetHeader';

const GESTURES = [
  { icon: Pointer, nameKey: 'tap', effectKey: 'toggleControls' },
  { icon: Play, nameKey: 'doubleTap', effectKey: 'togglePlayback' },
  { icon: FastForward, nameKey: 'hold', effectKey: 'holdDescription' },
  { icon: MoveHorizontal, nameKey: 'swipe', effectKey: 'swipeDescription' },
  { icon: Sun, nameKey: 'swipeLeftHalf', effectKey: 'brightness' },
  { icon: Volume2, nameKey: 'swipeRightHalf', effectKey: 'volume' },
] as const;

export function GestureGuideSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetHeader title={t('player.gestures.title')} subtitle={t('player.gestures.description')} />
      {GESTURES.map(({ icon, nameKey, effectKey }) => (
        <View key={nameKey} accessible style={styles.row}>
          <IconTile icon={icon} size={36} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`player.gestures.${nameKey}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`player.gestures.${effectKey}`)}
            </AppText>
          </View>
        </View>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
