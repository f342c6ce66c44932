import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Card } from '../../src/components/ui/Card';
import { IconButton } from '../../src/components/ui/IconButton';
import { SCREEN_PADDING } from '../../src/theme/metrics';
import { ColorSchemeContext } from '../../src/theme/theme';
import type { ExternalDrive } from '../browser/externalDrive';
import type { DevControls } from '../controls/createDevControls';
import { MenuContent } from './MenuContent';

interface DevMenuProps {
  controls: DevControls;
  externalDrive: ExternalDrive | null;
}

export function DevMenu(props: DevMenuProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleMark} />
      </Pressable>
    );
  }
  return (
    <ColorSchemeContext value={scheme}>
      <Modal
        transparent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={closeMenu}
      >
        <View style={styles.scrim}>
          <Card style={styles.panel}>
            <View style={styles.header}>
              <AppText variant="cardTitle" role="heading">
                Dev menu
              </AppText>
              <IconButton icon={X} label="Close dev menu" onPress={closeMenu} />
            </View>
            <ScrollView contentContainerStyle={styles.sections}>
              <MenuContent {...props} onClose={closeMenu} />
            </ScrollView>
          </Card>
        </View>
      </Modal>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' padding, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SCREEN_PADDING - 4,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleMark: { width: 4, height: 36, borderRadius: 2, backgroundColor: '#8888' },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  panel: { width: '92%', maxWidth: 420, maxHeight: '86%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
  },
  sections: { gap: 14, paddingHorizontal: 16, paddingBottom: 16 },
});
