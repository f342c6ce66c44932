import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { listFolderItems } from '../../../domain/library/itemQueries';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStores';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useLibraryUi, type ReorderRequest } from '../libraryUiStore';
import { rowStyles } from '../rows/rowStyles';
import { useLibraryOutline } from '../useLibraryOutline';
import { REORDER_ROW_HEIGHT, ReorderRow } from './ReorderRow';
import { clampWindowStart, moveValue, WINDOW_SIZE, WINDOW_STEP } from './reorderWindow';

const ROW_GAP = 8;
const AUTO_SCROLL_EDGE = 75;

/** Covers the tree while one folder is reordered. Each move is saved at once. */
export function ReorderView({ folder, itemId }: ReorderRequest): ReactElement {
  const { t } = useTranslation();
  const { contentInset } = useTabBarLayout();
  const { items: itemsById } = useLibraryOutline();
  const items = useMemo(() => listFolderItems(itemsById, folder.id), [itemsById, folder.id]);
  const reorderItems = useAppStore('organizer', (state) => state.reorderItems);
  const setReorder = useLibraryUi((state) => state.setReorder);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The view opens at this item, and returns to it when the window shifts.
  const [anchorIndex, setAnchorIndex] = useState(() =>
    items.findIndex((item) => item.id === itemId),
  );
  const [failureCount, setFailureCount] = useState(0);
  const { haptics } = useServices();
  const closeView = (): void => setReorder(null);
  const isFocused = useIsFocused();
  useBackHandler(closeView, isFocused);

  const startIndex = clampWindowStart(anchorIndex - WINDOW_STEP, items.length);
  const windowItems = useMemo(
    () => items.slice(startIndex, startIndex + WINDOW_SIZE),
    [items, startIndex],
  );

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) return;
    const itemIds = moveValue(items, fromIndex, toIndex).map((item) => item.id);
    if (await reorderItems(folder.id, itemIds)) {
      AccessibilityInfo.announceForAccessibility(
        t('library.reorder.moved', {
          title: items[fromIndex].title,
          number: toIndex + 1,
          total: items.length,
        }),
      );
    } else {
      // The grid keeps the dropped order until it is mounted again.
      setFailureCount((count) => count + 1);
    }
  }

  function scrollToAnchor(): void {
    const y = Math.max(0, anchorIndex - startIndex - 2) * (REORDER_ROW_HEIGHT + ROW_GAP);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('library.actions.reorder')}
        subtitle={folder.name}
        leading={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={closeView} />}
      >
        <Button
          variant="tonal"
          size="small"
          style={rowStyles.button}
          label={t('common.done')}
          onPress={closeView}
        />
      </ScreenHeader>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
      >
        <AppText variant="caption" color="textSecondary">
          {t('library.reorder.hint')}
        </AppText>
        {startIndex > 0 && (
          <Button
            variant="link"
            label={t('library.reorder.showEarlier')}
            onPress={() => setAnchorIndex(startIndex)}
          />
        )}
        {/* On iOS the grid loses its gestures while the tab is detached, so focus remounts it. */}
        <View key={`${startIndex} ${failureCount} ${isFocused}`} onLayout={scrollToAnchor}>
          <Sortable.Grid
            data={windowItems}
            rowGap={ROW_GAP}
            customHandle
            dragActivationDelay={0}
            dragActivationFailOffset={REORDER_ROW_HEIGHT}
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={0.7}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            autoScrollActivationOffset={[AUTO_SCROLL_EDGE, AUTO_SCROLL_EDGE + contentInset]}
            onDragStart={() => haptics.playHaptic('press')}
            onDragEnd={({ fromIndex, toIndex }) =>
              void moveItem(startIndex + fromIndex, startIndex + toIndex)
            }
            renderItem={({ item, index }) => (
              <ReorderRow
                title={item.title}
                canMoveUp={index > 0}
                canMoveDown={index < windowItems.length - 1}
                onMove={(indexOffset) =>
                  void moveItem(startIndex + index, startIndex + index + indexOffset)
                }
              />
            )}
          />
        </View>
        {startIndex + WINDOW_SIZE < items.length && (
          <Button
            variant="link"
            label={t('library.reorder.showLater')}
            onPress={() => setAnchorIndex(startIndex + WINDOW_SIZE)}
          />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
});
