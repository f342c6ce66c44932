import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_PADDING } from '../../../theme/metrics';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { OpenSheet } from '../sheets/PlayerSheet';
import { useModeChoices } from '../useModeChoices';
import { RecordButton } from './RecordButton';
import { SeekBar } from './SeekBar';
import { IntervalChip, LoopCountChip, SleepTimerChip, SpeedChip } from './SettingChips';
import { TransportButtons } from './TransportButtons';

const MIN_SPACIOUS_WINDOW_HEIGHT = 740;

/** Everything under the card in the portrait layout. */
export function ControlPanel({ openSheet }: { openSheet: OpenSheet }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_SPACIOUS_WINDOW_HEIGHT;
  const { choices, selectedMode, selectMode } = useModeChoices();

  return (
    <View style={[styles.panel, !isCompact && styles.spaciousPanel]}>
      <SeekBar />
      <View style={[styles.transport, { marginBottom: isCompact ? 8 : 16 }]}>
        <TransportButtons playButtonSize={isCompact ? 58 : 76} replayVariant="muted" />
        <RecordButton />
      </View>
      <SegmentedControl
        label={t('common.practice.mode')}
        segments={choices}
        selectedValue={selectedMode}
        onSelect={selectMode}
      />
      <View style={[styles.chips, { marginTop: isCompact ? 8 : 10 }]}>
        <SpeedChip openSheet={openSheet} />
        <IntervalChip openSheet={openSheet} />
        <LoopCountChip openSheet={openSheet} />
        <SleepTimerChip openSheet={openSheet} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SCREEN_PADDING },
  spaciousPanel: { paddingTop: 8 },
  transport: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  chips: { flexDirection: 'row', gap: 8 },
});
