import type { ReactElement } from 'react';

import { getTextDirection } from '../../utils/textDirection';
import { AppText, type AppTextProps } from './AppText';

interface SentenceTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** Subtitle text, laid out right to left when its script is. */
export function SentenceText({ text, style, ...textProps }: SentenceTextProps): ReactElement {
  const writingDirection = getTextDirection(text);
  const isRightAligned = writingDirection === 'rtl' && !textProps.isCentered;
  return (
    <AppText
      variant="sentence"
      style={[{ writingDirection }, isRightAligned && { textAlign: 'right' }, style]}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
