import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useStores';
import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { TapShield } from './TapShield';

/** Shows the dialog store's open request. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const request = useAppStore('dialog', (state) => state.request);
  const closeDialog = useAppStore('dialog', (state) => state.closeDialog);
  if (!request) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.scrim}>
        <Card role="alertdialog" style={styles.card}>
          <ScrollView contentContainerStyle={styles.texts}>
            <AppText variant="cardTitle" role="heading">
              {request.title}
            </AppText>
            <AppText color="textSecondary">{request.message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            {request.kind !== 'notice' && (
              <Button
                label={t('common.cancel')}
                variant="secondary"
                style={styles.button}
                onPress={() => closeDialog(false)}
              />
            )}
            <Button
              label={request.confirmLabel}
              variant={request.kind === 'destructive' ? 'danger' : 'primary'}
              style={styles.button}
              onPress={() => closeDialog(true)}
            />
          </View>
        </Card>
        <TapShield key={request.title} />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: 22,
    gap: 20,
    borderRadius: RADII.sentenceCard,
  },
  texts: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: 120 },
}));
