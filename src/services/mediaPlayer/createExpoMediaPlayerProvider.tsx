import { createExpoAudioPlayer } from './createExpoAudioPlayer';
import { createExpoVideoPlayer } from './createExpoVideoPlayer';
import { createVideoOutput } from './createVideoOutput';
import type { MediaPlayerProvider } from './MediaPlayer';

export function createExpoMediaPlayerProvider(): MediaPlayerProvider {
  const videoOutput = createVideoOutput();
  return {
    createPlayer: (mediaType) =>
      mediaType === 'video' ? createExpoVideoPlayer(videoOutput) : createExpoAudioPlayer(),
    VideoSurface: videoOutput.VideoSurface,
  };
}
