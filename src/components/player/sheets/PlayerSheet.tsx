import type { ReactElement } from 'react';

import { ModeSheet, TextVisibilitySheet } from './ChoiceSheets';
import { GestureGuideSheet } from './GestureGuideSheet';
import { IntervalSheet, LoopCountSheet, SpeedSheet } from './NumericSettingSheets';
import { SentenceListSheet } from '../sentenceList/SentenceListSheet';
import { SleepTimerSheet } from './SleepTimerSheet';

const SHEETS = {
  mode: ModeSheet,
  speed: SpeedSheet,
  interval: IntervalSheet,
  loopCount: LoopCountSheet,
  textVisibility: TextVisibilitySheet,
  sleepTimer: SleepTimerSheet,
  sentenceList: SentenceListSheet,
  gestureGuide: GestureGuideSheet,
};

export type SheetName = keyof typeof SHEETS;
export type OpenSheet = (name: SheetName) => void;

interface PlayerSheetProps {
  name: SheetName;
  onClose: () => void;
}

export function PlayerSheet({ name, onClose }: PlayerSheetProps): ReactElement {
  const NamedSheet = SHEETS[name];
  return <NamedSheet onClose={onClose} />;
}
