import { PlaybackSession } from '../../../../modules/playback-session';
import { createNativeClock } from '../createNativeClock';

jest.mock('../../../../modules/playback-session', () => ({
  PlaybackSession: {
    ...jest.requireActual('../../../test-utils/createNativeEmitter').createNativeEmitter(),
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
  },
}));

afterEach(() => {
  PlaybackSession.removeAllListeners();
  jest.clearAllMocks();
});

const getTimerId = (callIndex) => jest.mocked(PlaybackSession.startTimer).mock.calls[callIndex][0];
const fireTimer = (callIndex) =>
  PlaybackSession.emitEvent('onTimerFired', { timerId: getTimerId(callIndex) });

test('a native timer event runs only the callback of that timer', () => {
  const clock = createNativeClock();
  const firedNames = [];
  clock.startTimer(3000, () => firedNames.push('countdown'));
  clock.startTimer(50, () => firedNames.push('poll'));

  fireTimer(1);

  expect(firedNames).toEqual(['poll']);
});

test('the process is kept awake only on request', () => {
  const clock = createNativeClock();

  clock.startTimer(50, jest.fn());
  clock.startTimer(3000, jest.fn(), { keepProcessAwake: true });

  expect(jest.mocked(PlaybackSession.startTimer).mock.calls).toEqual([
    [getTimerId(0), 50, false],
    [getTimerId(1), 3000, true],
  ]);
});

test('cancelling stops the native timer', () => {
  const cancelTimer = createNativeClock().startTimer(50, jest.fn());

  cancelTimer();

  expect(PlaybackSession.cancelTimer).toHaveBeenCalledWith(getTimerId(0));
});

test('an event that arrives after the cancellation is ignored', () => {
  const callback = jest.fn();
  const cancelTimer = createNativeClock().startTimer(50, callback);

  cancelTimer();
  fireTimer(0);

  expect(callback).not.toHaveBeenCalled();
});
