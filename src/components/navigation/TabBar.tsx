import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library-big';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_BAR_HEIGHT, useTabBarLayout } from '../../hooks/useTabBarLayout';
import { ColorSchemeContext, createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = { Library, Settings: Settings2 };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorScheme = useContext(ColorSchemeContext);
  const { bottomOffset } = useTabBarLayout();
  const hasGlass = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

  return (
    <View role="tablist" style={[styles.capsule, { bottom: bottomOffset }]}>
      {hasGlass ? (
        <GlassView colorScheme={colorScheme} style={styles.material} />
      ) : (
        <View style={[styles.material, styles.opaqueMaterial]} />
      )}
      {state.routes.map((route, routeIndex) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon icon={TAB_ICONS[name]} size={22} color={color} />
            <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
  },
  material: { position: 'absolute', inset: 0, borderRadius: TAB_BAR_HEIGHT / 2 },
  opaqueMaterial: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.dropShadow}`,
  },
  tab: {
    minWidth: 105,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 14,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  selectedTab: { backgroundColor: colors.accentContainer },
}));
