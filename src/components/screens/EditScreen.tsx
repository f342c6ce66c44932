import { useEffect, type ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { ItemEditor } from '../editor/ItemEditor';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { Screen } from '../ui/Screen';

export function EditScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { openEditor, closeEditor } = useStores().editor.getState();
  const itemId = useAppStore('segmentation', (state) => state.itemId);

  useEffect(() => {
    openEditor();
    return closeEditor;
  }, [openEditor, closeEditor]);

  useEffect(() => {
    if (itemId === null) navigation.popTo('Tabs');
  }, [itemId, navigation]);

  return <Screen>{itemId !== null && <ItemEditor key={itemId} itemId={itemId} />}</Screen>;
}
