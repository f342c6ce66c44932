import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { GestureArea, useGestureHandlers, type LevelKind } from './GestureArea';

const LEVEL_STEP = 0.1;

interface ScreenReaderAction {
  name: string;
  label: string;
  perform: () => void;
}

/** The gesture area behind the whole Player, with a screen-reader action for each gesture. */
export function GestureLayer(): ReactElement {
  const { t } = useTranslation();
  const handlers = useGestureHandlers();
  const isFastForwarding = useAppStore('playback', (state) => state.isFastForwarding);

  const swipeActions = (['previous', 'next'] as const).map((direction) => ({
    name: direction,
    label: t(`player.transport.${direction}`),
    perform: () => handlers.finishSwipe(direction),
  }));

  function createLevelActions(kind: LevelKind): ScreenReaderAction[] {
    return (['increase', 'decrease'] as const).map((change) => ({
      name: `${change} ${kind}`,
      label: t(`common.${change}`, { name: t(`player.gestures.${kind}`) }),
      perform: () => handlers.adjustLevel(kind, change === 'increase' ? LEVEL_STEP : -LEVEL_STEP),
    }));
  }

  const actions: ScreenReaderAction[] = [
    {
      name: 'activate',
      label: t('player.gestures.toggleControls'),
      perform: handlers.toggleControls,
    },
    {
      name: 'togglePlayback',
      label: t('player.gestures.togglePlayback'),
      perform: handlers.togglePlayback,
    },
    {
      name: 'toggleFastForward',
      label: t('player.gestures.toggleFastForward'),
      perform: isFastForwarding ? handlers.stopFastForward : handlers.startFastForward,
    },
    ...(handlers.isSwipeEnabled ? swipeActions : []),
    ...createLevelActions('brightness'),
    ...createLevelActions('volume'),
  ];

  return (
    <GestureArea
      accessible
      role="group"
      aria-label={t('player.gestures.areaLabel')}
      accessibilityHint={t('player.gestures.toggleControls')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
      }
      onAccessibilityTap={handlers.toggleControls}
      onMagicTap={handlers.togglePlayback}
      style={StyleSheet.absoluteFill}
    />
  );
}
