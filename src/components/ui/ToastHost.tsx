import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAppStore } from '../../hooks/useStores';
import type { ToastMessage } from '../../stores/toastStore';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const ICONS = {
  info: { icon: Info, color: 'accentText' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

function ToastCard({ kind, message }: ToastMessage): ReactElement {
  const styles = useStyles();
  return (
    <Pressable accessible={false} style={styles.pressable} onPress={() => Toast.hide()}>
      <Card role="alert" style={styles.card}>
        <Icon {...ICONS[kind]} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </Card>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props }) => <ToastCard {...props} />,
};

/** Shows each toast of the toast store below the header, whose buttons stay usable. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const lastToast = useAppStore('toast', (state) => state.lastToast);

  useEffect(() => {
    if (!lastToast) return;
    Toast.show({ type: 'message', props: lastToast });
    AccessibilityInfo.announceForAccessibility(lastToast.message);
  }, [lastToast]);

  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} visibilityTime={4500} />
  );
}

const useStyles = createStyleHook((colors) => ({
  pressable: { width: '91%', maxWidth: MAX_CONTENT_WIDTH },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    boxShadow: `0 8px 24px ${colors.dropShadow}`,
  },
  message: { flex: 1 },
}));
