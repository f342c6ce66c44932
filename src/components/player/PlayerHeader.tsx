import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStores';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import type { OpenItem } from './useOpenItem';

interface PlayerHeaderProps {
  item: OpenItem;
  isFolderHidden?: boolean;
  /** The trailing controls. */
  children?: ReactNode;
}

export function PlayerHeader({ item, isFolderHidden, children }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const folderName = useAppStore('library', (state) => state.folders[item.folderId]?.name);
  return (
    <ScreenHeader
      title={item.title}
      subtitle={isFolderHidden ? undefined : folderName}
      leading={
        <IconButton
          icon={ChevronDown}
          label={t('player.close')}
          onPress={() => navigation.popTo('Tabs')}
        />
      }
    >
      {children}
    </ScreenHeader>
  );
}
