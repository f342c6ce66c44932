import { PlaybackSession } from '../../../../modules/playback-session';
import { createNativeAudioFocus } from '../createNativeAudioFocus';

jest.mock('../../../../modules/playback-session', () => ({
  PlaybackSession: {
    ...jest.requireActual('../../../test-utils/createNativeEmitter').createNativeEmitter(),
  },
}));

test.each(['interrupted', 'outputDisconnected'])('the loss %s reaches the listener', (reason) => {
  const listener = jest.fn();
  createNativeAudioFocus().addLossListener(listener);

  PlaybackSession.emitEvent('onFocusLost', { reason });

  expect(listener).toHaveBeenCalledWith(reason);
});

test('a removed listener receives nothing', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeAudioFocus().addLossListener(listener);

  unsubscribe();
  PlaybackSession.emitEvent('onFocusLost', { reason: 'interrupted' });

  expect(listener).not.toHaveBeenCalled();
});
