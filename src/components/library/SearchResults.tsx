import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { searchItems } from '../../domain/library/itemQueries';
import { NoMatchState } from './NoMatchState';
import { ItemRow } from './rows/ItemRow';
import { useLibraryOutline } from './useLibraryOutline';
import { useListProps } from './useListProps';

export function SearchResults({ query }: { query: string }): ReactElement {
  const outline = useLibraryOutline();
  const listProps = useListProps();
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(() => searchItems(outline, deferredQuery), [outline, deferredQuery]);

  return (
    <FlashList
      // A new query starts at the top.
      key={deferredQuery}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ItemRow
          itemId={item.id}
          folderName={outline.folders[item.folderId].name}
          depth={0}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
      ListEmptyComponent={<NoMatchState query={deferredQuery} />}
      {...listProps}
    />
  );
}
