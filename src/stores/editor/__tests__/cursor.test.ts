import { createEditorFixture } from './createEditorFixture';

test('a tap within 150 ms of a boundary moves the cursor onto it', async () => {
  const { editor, getCursorMs } = await createEditorFixture();

  editor.seekWithSnap(2100);

  expect(getCursorMs()).toBe(2000);
});

test('a snap selects the boundary with a haptic', async () => {
  const { editor, services, getSelectedBoundaryMs } = await createEditorFixture();

  editor.seekWithSnap(2100);

  expect(getSelectedBoundaryMs()).toBe(2000);
  expect(services.haptics.playHaptic).toHaveBeenCalledTimes(1);
});

test('a tap away from any boundary seeks there and clears the selection', async () => {
  const { editor, getCursorMs, getSelectedBoundaryMs } = await createEditorFixture();
  editor.seekWithSnap(2000);

  editor.seekWithSnap(2500);

  expect([getCursorMs(), getSelectedBoundaryMs()]).toEqual([2500, null]);
});

test('playing clears the selection', async () => {
  const { editor, stores, services, getSelectedBoundaryMs } = await createEditorFixture();
  editor.seekWithSnap(2000);

  stores.playback.getState().startPlayback();
  await services.clock.advanceTime(100);

  expect(getSelectedBoundaryMs()).toBeNull();
});

test('playback in Edit runs through sentence ends', async () => {
  const { stores, services, getCursorMs } = await createEditorFixture();

  stores.playback.getState().startPlayback();
  await services.clock.advanceTime(3000);

  expect(getCursorMs()).toBeGreaterThan(2500);
});

test('adding a boundary during playback keeps playing', async () => {
  const { editor, stores, services, getItem } = await createEditorFixture();
  stores.playback.getState().startPlayback();
  await services.clock.advanceTime(1000);

  await editor.addBoundary();

  expect([getItem().sentenceCount, stores.playback.getState().isRunning]).toEqual([4, true]);
});

test('the screen reader steps from boundary to boundary', async () => {
  const { editor, getSelectedBoundaryMs } = await createEditorFixture();

  editor.selectNextBoundary(1);
  editor.selectNextBoundary(1);

  expect(getSelectedBoundaryMs()).toBe(4000);
});

test('the screen reader moves the cursor off a boundary without snapping back', async () => {
  const { editor, getCursorMs } = await createEditorFixture();
  editor.seekWithSnap(2000);

  editor.moveCursor(100);

  expect(getCursorMs()).toBe(2100);
});
