import { useEffect, useState, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { MediaItem } from '../../domain/library/types';
import type { Waveform } from '../../domain/segmentation/types';
import { usePlaybackPosition } from '../../hooks/usePlaybackPosition';
import { useAppStore } from '../../hooks/useStores';
import { ProgressWaveform } from '../ui/ProgressWaveform';

interface ContinueWaveformProps {
  item: MediaItem;
  /** Whether the playback store has `item` loaded. The fill then follows the playback. */
  isOpen: boolean;
}

export function ContinueWaveform({ item, isOpen }: ContinueWaveformProps): ReactElement {
  const { id: itemId, hasWaveform } = item;
  const readWaveform = useAppStore('segmentation', (state) => state.readWaveform);
  const [waveform, setWaveform] = useState<Waveform | null>(null);
  const durationMs = item.durationMs ?? 0;
  const savedPositionMs = item.finishedAt === null ? item.lastPositionMs : durationMs;
  const playbackPositionMs = usePlaybackPosition();
  const positionMs = useDerivedValue(() => (isOpen ? playbackPositionMs.get() : savedPositionMs));

  useEffect(() => {
    if (!hasWaveform) return;
    readWaveform(itemId).then(setWaveform, (error: unknown) =>
      console.warn(`Waveform read failed for item ${itemId}`, error),
    );
  }, [hasWaveform, itemId, readWaveform]);

  return (
    <ProgressWaveform
      waveform={waveform}
      range={{ startMs: 0, endMs: durationMs }}
      positionMs={positionMs}
      height={28}
      barPitch={4.4}
    />
  );
}
