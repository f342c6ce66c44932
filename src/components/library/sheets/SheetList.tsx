import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../../theme/metrics';

/** A virtualized list that fills the free height of a fixed-height `Sheet`. */
export function SheetList<Row>(listProps: FlashListProps<Row>): ReactElement {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <View style={styles.container}>
      <FlashList
        renderScrollComponent={ScrollComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SCREEN_PADDING },
});
