import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '../../theme/theme';
import { TapShield } from './TapShield';

/** An open sheet rests at index 0 and a closed one at -1. */
const OPEN_INDEX_THRESHOLD = -0.01;

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { animatedIndex } = backdropProps;
  const [slideCount, setSlideCount] = useState(0);
  const countSlide = (): void => setSlideCount((count) => count + 1);
  useAnimatedReaction(
    () => animatedIndex.value > OPEN_INDEX_THRESHOLD,
    (isOpen, wasOpen) => {
      if (wasOpen && !isOpen) scheduleOnRN(countSlide);
    },
  );

  return (
    <>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityLabel={t('common.closeSheet')}
        accessibilityHint=""
        style={[style, { backgroundColor: colors.scrim }]}
      />
      <TapShield key={slideCount} />
    </>
  );
}
