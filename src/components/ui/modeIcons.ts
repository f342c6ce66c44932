import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Timer from 'lucide-react-native/icons/timer';

import type { PlaybackMode } from '../../domain/playback/practiceSettings';

export const MODE_ICONS: Record<PlaybackMode, LucideIcon> = {
  continuous: InfinityIcon,
  pauseAtEnd: CirclePause,
  interval: Timer,
  loop: Repeat1,
};
