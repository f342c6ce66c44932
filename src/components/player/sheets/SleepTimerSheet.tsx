import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SLEEP_TIMER_MINUTES_RANGE,
  SLEEP_TIMER_PRESET_MINUTES,
} from '../../../domain/playback/sleepTimer';
import { useAppStore } from '../../../hooks/useStores';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/Slider';
import { useSleepTimerText } from '../useSleepTimerText';
import { ChoiceGrid } from './ChoiceGrid';

const PRESET_ROWS = [SLEEP_TIMER_PRESET_MINUTES.slice(0, 3), SLEEP_TIMER_PRESET_MINUTES.slice(3)];
const DEFAULT_CUSTOM_MINUTES = 50;

function RemainingTime(): ReactElement {
  const text = useSleepTimerText();
  return (
    <AppText
      variant="screenTitle"
      role="timer"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.remainingTime}
    >
      {text}
    </AppText>
  );
}

export function SleepTimerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { endsAtMs, durationMinutes, startSleepTimer, cancelSleepTimer } = useAppStore(
    'sleepTimer',
    (state) => state,
  );
  const [customMinutes, setCustomMinutes] = useState(durationMinutes ?? DEFAULT_CUSTOM_MINUTES);
  const [{ uses24hourClock }] = useCalendars();
  const formatMinutes = (minutes: number): string => t('player.sleepTimer.minutes', { minutes });

  return (
    <Sheet onClose={onClose}>
      <View style={styles.summary}>
        <AppText variant="overline" color="accentText" role="heading">
          {t('player.sleepTimer.title')}
        </AppText>
        <RemainingTime />
        <AppText color="textSecondary" isCentered>
          {endsAtMs === null
            ? t('player.sleepTimer.offDescription')
            : t('player.sleepTimer.pausesAt', {
                time: new Date(endsAtMs),
                hourCycle: uses24hourClock ? 'h23' : 'h12',
              })}
        </AppText>
      </View>
      <ChoiceGrid
        label={t('player.sleepTimer.title')}
        rows={PRESET_ROWS}
        selectedValue={durationMinutes}
        formatValue={formatMinutes}
        onSelect={startSleepTimer}
      />
      <View style={styles.customRow}>
        <View style={styles.slider}>
          <Slider
            label={t('player.sleepTimer.custom')}
            value={customMinutes}
            valueText={formatMinutes(customMinutes)}
            range={SLEEP_TIMER_MINUTES_RANGE}
            onChange={setCustomMinutes}
          />
        </View>
        <Button
          variant="outline"
          size="small"
          label={t('player.sleepTimer.set')}
          onPress={() => startSleepTimer(customMinutes)}
          style={styles.setButton}
        />
      </View>
      {endsAtMs === null ? (
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      ) : (
        <Button variant="danger" label={t('player.sleepTimer.cancel')} onPress={cancelSleepTimer} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', marginBottom: 4 },
  remainingTime: { fontSize: 50, lineHeight: 68, fontVariant: ['tabular-nums'] },
  customRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    marginTop: 6,
    marginBottom: -6,
  },
  slider: { flex: 1 },
  setButton: { minWidth: 58, marginBottom: 10 },
});
