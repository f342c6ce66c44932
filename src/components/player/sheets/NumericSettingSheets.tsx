import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NumericRange } from '../../../domain/numericRange';
import {
  INTERVAL_SEC_RANGE,
  LOOP_COUNT_RANGE,
  SPEED_RANGE,
} from '../../../domain/playback/practiceSettings';
import { useAppStore } from '../../../hooks/useStores';
import { formatLoopCount, formatSpeed } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SheetHeader } from '../../ui/SheetHeader';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { usePlaybackActions } from '../usePlayback';
import { ChoiceGrid } from './ChoiceGrid';

const SPEED_PRESETS = [
  [0.5, 0.6, 0.7],
  [0.8, 0.9, 1],
  [1.1, 1.2, 1.3],
];
const INTERVAL_PRESETS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
const LOOP_COUNT_PRESETS = [
  [2, 3, 4, 5],
  [8, 10, 15, 20],
];

interface SheetProps {
  onClose: () => void;
}

interface NumericSettingSheetProps extends SheetProps {
  title: string;
  description: string;
  setting: 'speed' | 'intervalSec' | 'loopCount';
  range: NumericRange;
  presetRows: number[][];
  formatValue: (value: number) => string;
  handsFreeOption: 'skipSilence' | 'matchSentenceLength' | 'handsFreeLoop';
}

/** Presets, a stepper for the values between them, and the related hands-free option. */
function NumericSettingSheet({
  title,
  description,
  setting,
  range,
  presetRows,
  formatValue,
  handsFreeOption,
  onClose,
}: NumericSettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useAppStore('playback', (state) => state.practiceSettings);
  const { updatePracticeSettings } = usePlaybackActions();
  const value = settings[setting];

  function changeValue(newValue: number): void {
    // A chosen interval has no effect while the countdown follows the sentence.
    const overriddenOption = setting === 'intervalSec' && { matchSentenceLength: false };
    updatePracticeSettings({ [setting]: newValue, ...overriddenOption });
  }

  return (
    <Sheet onClose={onClose}>
      <View>
        <SheetHeader
          title={title}
          accessory={
            <Stepper
              name={title}
              value={value}
              valueText={formatValue(value)}
              range={range}
              onChange={changeValue}
            />
          }
        />
        <AppText color="textSecondary">{description}</AppText>
      </View>
      <ChoiceGrid
        label={title}
        rows={presetRows}
        selectedValue={setting === 'intervalSec' && settings.matchSentenceLength ? null : value}
        formatValue={formatValue}
        onSelect={changeValue}
      />
      <SwitchRow
        label={t(`common.practice.${handsFreeOption}`)}
        description={t(`common.practice.${handsFreeOption}Description`)}
        isOn={settings[handsFreeOption]}
        onChange={(isOn) => updatePracticeSettings({ [handsFreeOption]: isOn })}
      />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function SpeedSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NumericSettingSheet
      title={t('common.practice.speed')}
      description={t('player.sheets.speedDescription')}
      setting="speed"
      range={SPEED_RANGE}
      presetRows={SPEED_PRESETS}
      formatValue={formatSpeed}
      handsFreeOption="skipSilence"
      onClose={onClose}
    />
  );
}

export function IntervalSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NumericSettingSheet
      title={t('common.practice.interval')}
      description={t('player.sheets.intervalDescription')}
      setting="intervalSec"
      range={INTERVAL_SEC_RANGE}
      presetRows={INTERVAL_PRESETS}
      formatValue={(value) => t('common.seconds', { value })}
      handsFreeOption="matchSentenceLength"
      onClose={onClose}
    />
  );
}

export function LoopCountSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NumericSettingSheet
      title={t('common.practice.loopCount')}
      description={t('player.sheets.loopCountDescription')}
      setting="loopCount"
      range={LOOP_COUNT_RANGE}
      presetRows={LOOP_COUNT_PRESETS}
      formatValue={formatLoopCount}
      handsFreeOption="handsFreeLoop"
      onClose={onClose}
    />
  );
}
