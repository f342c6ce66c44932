import { AppState, Linking } from 'react-native';

import { FileAccess } from '../../../../modules/file-access';
import { createNativeIncomingFiles } from '../createNativeIncomingFiles';

jest.mock('../../../../modules/file-access', () => ({
  FileAccess: { takeIncomingFiles: jest.fn() },
}));

const AUDIO = { name: '100% #1?.mp3', uri: 'content://a/1', sizeBytes: 9, isTemporaryCopy: false };
const SUBTITLE = { name: '第1課.srt', uri: 'content://a/2', sizeBytes: 4, isTemporaryCopy: false };

function waitForPendingCalls() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Replaces `emitter.addEventListener`, and returns a function that emits an event. */
function mockEvents(emitter) {
  const handlers = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_type, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return (event) => {
    handlers.forEach((handler) => handler(event));
    return waitForPendingCalls();
  };
}

async function startListening(filesAtLaunch = []) {
  const nativeQueue = [...filesAtLaunch];
  FileAccess.takeIncomingFiles.mockImplementation(async () => nativeQueue.splice(0));
  const emitUrl = mockEvents(Linking);
  const emitAppState = mockEvents(AppState);
  const listener = jest.fn();
  const unsubscribe = createNativeIncomingFiles().addListener(listener);
  await waitForPendingCalls();
  return { nativeQueue, emitUrl, emitAppState, listener, unsubscribe };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a cold start delivers every waiting file in one batch', async () => {
  const { listener } = await startListening([AUDIO, SUBTITLE]);

  expect(listener.mock.calls).toEqual([[[AUDIO, SUBTITLE]]]);
});

test('a start with no waiting file does not call the listener', async () => {
  const { listener } = await startListening();

  expect(listener).not.toHaveBeenCalled();
});

test('a file opened in the running app is delivered at its URL event', async () => {
  const { nativeQueue, emitUrl, listener } = await startListening();

  nativeQueue.push(AUDIO);
  await emitUrl({ url: AUDIO.uri });

  expect(listener.mock.calls).toEqual([[[AUDIO]]]);
});

test('files shared with the running app are delivered when it becomes active', async () => {
  const { nativeQueue, emitAppState, listener } = await startListening();

  nativeQueue.push(AUDIO, SUBTITLE);
  await emitAppState('active');

  expect(listener.mock.calls).toEqual([[[AUDIO, SUBTITLE]]]);
});

test('a file that causes both events is delivered once', async () => {
  const { nativeQueue, emitUrl, emitAppState, listener } = await startListening();

  nativeQueue.push(AUDIO);
  await Promise.all([emitUrl({ url: AUDIO.uri }), emitAppState('active')]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('files stay in the native queue after the listener is removed', async () => {
  const { nativeQueue, emitUrl, emitAppState, unsubscribe } = await startListening();

  unsubscribe();
  nativeQueue.push(AUDIO);
  await Promise.all([emitUrl({ url: AUDIO.uri }), emitAppState('active')]);

  expect(nativeQueue).toEqual([AUDIO]);
});

test('files taken while a listener is being removed go to the next listener', async () => {
  mockEvents(Linking);
  mockEvents(AppState);
  FileAccess.takeIncomingFiles.mockResolvedValueOnce([AUDIO]).mockResolvedValue([]);
  const incomingFiles = createNativeIncomingFiles();
  const unsubscribe = incomingFiles.addListener(jest.fn());
  unsubscribe();
  await waitForPendingCalls();

  const nextListener = jest.fn();
  incomingFiles.addListener(nextListener);
  await waitForPendingCalls();

  expect(nextListener.mock.calls).toEqual([[[AUDIO]]]);
});

test('after a native failure the next event delivers the files', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  FileAccess.takeIncomingFiles.mockRejectedValueOnce(new Error('Native failure'));
  const { emitAppState, listener } = await startListening([AUDIO]);

  await emitAppState('active');

  expect(listener.mock.calls).toEqual([[[AUDIO]]]);
});
