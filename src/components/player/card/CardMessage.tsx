import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import type { Tone } from '../../ui/tones';
import { TOUCH_STYLES } from '../touchStyles';
import { CardBody } from './CardSections';

const MIN_HEIGHT_WITH_ICON = 250;

interface CardMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The button under the message. */
  children?: ReactNode;
}

/** Fills the card with a message. The icon is left out where the card is short. */
export function CardMessage({
  icon,
  tone,
  title,
  message,
  children,
}: CardMessageProps): ReactElement {
  const textProps = {
    isCentered: true,
    numberOfLines: 2,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <CardBody>
      {({ height }) => {
        const isTall = height >= MIN_HEIGHT_WITH_ICON;
        return (
          <View style={[{ gap: isTall ? 22 : 10 }, TOUCH_STYLES.childrenOnly]}>
            <View style={[styles.texts, TOUCH_STYLES.none]}>
              {isTall && (
                <View style={styles.icon}>
                  <IconTile icon={icon} tone={tone} size={60} />
                </View>
              )}
              <AppText variant={isTall ? 'sheetTitle' : 'cardTitle'} role="heading" {...textProps}>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="textSecondary" {...textProps}>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </View>
        );
      }}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: 2 },
  icon: { marginBottom: 12 },
});
