import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { RecordButton } from '../controls/RecordButton';
import { SeekBar } from '../controls/SeekBar';
import {
  IntervalChip,
  LoopCountChip,
  ModeChip,
  SleepTimerChip,
  SpeedChip,
} from '../controls/SettingChips';
import { TransportButtons } from '../controls/TransportButtons';
import type { OpenSheet } from '../sheets/PlayerSheet';

/** The bottom bar of the full-screen video. It offers only the current mode's own setting. */
export function FullScreenControls({ openSheet }: { openSheet: OpenSheet }): ReactElement {
  const mode = useAppStore('playback', (state) => state.effectiveMode);
  // The phone can be rotated during a recording, which then needs its stop button.
  const isRecording = useAppStore('recording', (state) => state.activity.kind === 'recording');
  return (
    <View style={styles.container}>
      <SeekBar isInline />
      <View style={styles.rows}>
        <View style={styles.transport}>
          <TransportButtons playButtonSize={48} replayVariant="plain" />
          {isRecording && <RecordButton />}
        </View>
        <View style={styles.chips}>
          <ModeChip openSheet={openSheet} />
          <SpeedChip openSheet={openSheet} />
          {mode === 'interval' && <IntervalChip openSheet={openSheet} />}
          {mode === 'loop' && <LoopCountChip openSheet={openSheet} />}
          <SleepTimerChip openSheet={openSheet} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING },
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: -4,
  },
  transport: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -12 },
  chips: { flexShrink: 1, flexDirection: 'row', gap: 8 },
});
