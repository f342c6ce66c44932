import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '../../theme/theme';

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.closeSheet')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
