export const NOW_PLAYING_INFO = {
  title: 'Lesson 3',
  subtitle: 'Sentence 12 of 48',
  isPlaying: true,
  positionMs: 30_000,
  durationMs: 120_000,
  rate: 1,
  labels: {
    channelName: 'Playback',
    play: 'Play',
    pause: 'Pause',
    previous: 'Previous',
    next: 'Next',
  },
};
