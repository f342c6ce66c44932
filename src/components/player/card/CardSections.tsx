import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { TOUCH_STYLES } from '../touchStyles';

export const CARD_PADDING = 22;

export interface BodySize {
  width: number;
  height: number;
}

interface CardHeaderProps {
  label: string;
  accessibilityLabel?: string;
  /** The trailing icon buttons. */
  children?: ReactNode;
}

export function CardHeader({ label, accessibilityLabel, children }: CardHeaderProps): ReactElement {
  return (
    <View style={[styles.header, TOUCH_STYLES.childrenOnly]}>
      <View style={[styles.label, TOUCH_STYLES.none]}>
        <AppText
          variant="overline"
          color="accentText"
          accessibilityLabel={accessibilityLabel}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Centers its content in the space between the header and the footer, which it passes on. */
export function CardBody({ children }: { children: (size: BodySize) => ReactNode }): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.body, TOUCH_STYLES.childrenOnly]}>
      {width > 0 && children({ width, height })}
    </View>
  );
}

export function CardFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.footer, TOUCH_STYLES.childrenOnly]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingLeft: CARD_PADDING,
    paddingRight: 10,
  },
  label: { flex: 1 },
  body: { flex: 1, justifyContent: 'center', marginHorizontal: CARD_PADDING, overflow: 'hidden' },
  footer: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingBottom: 8,
    paddingHorizontal: CARD_PADDING,
  },
});
