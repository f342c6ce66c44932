import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import type { MediaType } from '../../domain/library/types';

export const MEDIA_ICONS: Record<MediaType, LucideIcon> = {
  audio: AudioLines,
  video: Clapperboard,
};
