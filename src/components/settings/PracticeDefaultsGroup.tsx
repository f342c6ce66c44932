import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  INTERVAL_SEC_RANGE,
  LOOP_COUNT_RANGE,
  PLAYBACK_MODES,
  SPEED_RANGE,
  TEXT_VISIBILITIES,
} from '../../domain/playback/practiceSettings';
import { useAppStore } from '../../hooks/useStores';
import { formatLoopCount, formatSpeed } from '../../utils/format';
import { MODE_ICONS } from '../ui/modeIcons';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { StepperRow } from './StepperRow';

export function PracticeDefaultsGroup(): ReactElement {
  const { t } = useTranslation();
  const defaults = useAppStore('settings', (state) => state.settings.practiceDefaults);
  const updateDefaults = useAppStore('settings', (state) => state.updatePracticeDefaults);

  return (
    <SettingsGroup title={t('settings.practiceDefaults')}>
      <ChoiceRow
        label={t('common.practice.mode')}
        values={PLAYBACK_MODES}
        selectedValue={defaults.mode}
        describeValue={(mode) => ({
          label: t(`common.modes.${mode}`),
          description: t(`common.modeDescriptions.${mode}`),
          icon: MODE_ICONS[mode],
        })}
        onSelect={(mode) => updateDefaults({ mode })}
      />
      <StepperRow
        name={t('common.practice.speed')}
        value={defaults.speed}
        valueText={formatSpeed(defaults.speed)}
        range={SPEED_RANGE}
        onChange={(speed) => updateDefaults({ speed })}
      />
      <StepperRow
        name={t('common.practice.interval')}
        value={defaults.intervalSec}
        valueText={t('common.seconds', { value: defaults.intervalSec })}
        range={INTERVAL_SEC_RANGE}
        onChange={(intervalSec) => updateDefaults({ intervalSec })}
      />
      <StepperRow
        name={t('common.practice.loopCount')}
        value={defaults.loopCount}
        valueText={formatLoopCount(defaults.loopCount)}
        range={LOOP_COUNT_RANGE}
        onChange={(loopCount) => updateDefaults({ loopCount })}
      />
      <ChoiceRow
        label={t('common.practice.textVisibility')}
        values={TEXT_VISIBILITIES}
        selectedValue={defaults.textVisibility}
        describeValue={(visibility) => ({ label: t(`common.textVisibilities.${visibility}`) })}
        onSelect={(textVisibility) => updateDefaults({ textVisibility })}
      />
    </SettingsGroup>
  );
}
