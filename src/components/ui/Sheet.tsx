import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { SheetBackdrop } from './SheetBackdrop';

const ANIMATION = { duration: 250 };
const TOP_GAP = 12;

interface SheetProps {
  /** Called when the user dismisses the sheet. The caller must then unmount it. */
  onClose: () => void;
  /**
   * A fixed height, for content that scrolls by itself, such as a list. Without it the sheet fits
   * its content, pads it, and scrolls when the screen is too short.
   */
  height?: number | `${number}%`;
  children: ReactNode;
}

/**
 * A bottom sheet that slides in when mounted and out when unmounted. `children` render in a portal
 * at the app root and stay mounted while it slides out.
 */
export function Sheet({ onClose, height, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // The library misplaces an open sheet when its inset changes, as it would on rotation.
  const [topInset] = useState(insets.top + TOP_GAP);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
      Keyboard.dismiss();
    };
  }, []);
  useBackHandler(onClose);

  function handleDismiss(): void {
    // The library also reports the end of the slide that follows an unmount.
    if (isMountedRef.current) onClose();
  }

  const paddingBottom = Math.max(insets.bottom, 16);
  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      enableDynamicSizing={height === undefined}
      snapPoints={height === undefined ? undefined : [height]}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      style={{ marginHorizontal: Math.max(0, (windowSize.width - MAX_CONTENT_WIDTH) / 2) }}
    >
      {height === undefined ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-modal style={[styles.fittedContent, { paddingBottom }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        <View role="dialog" aria-modal style={[styles.fixedContent, { paddingBottom }]}>
          {children}
        </View>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handleIndicator: { width: 38, backgroundColor: colors.waveformInactive },
  fittedContent: { paddingTop: 4, paddingHorizontal: SCREEN_PADDING, gap: 14 },
  fixedContent: { flex: 1 },
}));
