import { addTestItem } from '../../../test-utils/addTestItem';
import {
  createPlaybackFixture,
  createPlayingFixture,
  freezeJavaScriptTimers,
} from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

freezeJavaScriptTimers();

describe('the controls', () => {
  test('do not appear before the first play', async () => {
    const { services } = await createPlaybackFixture();

    expect(services.remoteControls.nowPlaying).toBeNull();
  });

  test('show the title and the sentence', async () => {
    const { clock, services } = await createPlayingFixture({ item: { title: 'Lesson 1' } });

    await clock.advanceTime(5500);

    expect(services.remoteControls.nowPlaying).toMatchObject({
      title: 'Lesson 1',
      subtitle: 'Sentence 2 of 3',
    });
  });

  test('offer Pause during a countdown, with a resting position', async () => {
    const { clock, services } = await createPlayingFixture();

    await clock.advanceTime(2500);

    expect(services.remoteControls.nowPlaying).toMatchObject({ isPlaying: true, rate: 0 });
  });

  test('are shown again when another item has loaded', async () => {
    const fixture = await createPlayingFixture();
    const { id } = await addTestItem(fixture, { sentences: [] });
    const loadStatuses = [];
    fixture.services.remoteControls.showNowPlaying.mockImplementation(() =>
      loadStatuses.push(fixture.getState().loadStatus),
    );

    await fixture.actions.openItem(id);
    await flushPromises();

    expect(loadStatuses.at(-1)).toBe('ready');
  });

  test('are not updated by a poll', async () => {
    const { clock, services } = await createPlayingFixture();
    services.remoteControls.showNowPlaying.mockClear();

    await clock.advanceTime(1900);

    expect(services.remoteControls.showNowPlaying).not.toHaveBeenCalled();
  });

  test('stay, and the process stays awake, while the next lesson loads', async () => {
    const fixture = await createPlayingFixture({ mode: 'continuous' });
    await addTestItem(fixture, { title: 'Lesson 2' });
    fixture.services.mediaPlayerProvider.faults.loadDelayMs = 1000;

    await fixture.clock.advanceTime(6500);

    expect(fixture.services.remoteControls.nowPlaying).toMatchObject({
      title: 'Lesson 2',
      isPlaying: true,
    });
    expect(fixture.clock.isKeepingProcessAwake).toBe(true);
  });
});

test.each([
  [['pause'], { isRunning: false }],
  [['pause', 'play'], { isRunning: true }],
  [['togglePlayback'], { isRunning: false }],
  [['next', 'next', 'previous'], { sentenceIndex: 1 }],
])('the commands %j lead to %j', async (commands, expectedState) => {
  const { getState, services } = await createPlayingFixture({ mode: 'continuous' });

  commands.forEach(services.remoteControls.sendCommand);

  expect(getState()).toMatchObject(expectedState);
});

describe('the notification permission', () => {
  test('does not delay the sound', async () => {
    const { actions, getPlayer, services } = await createPlaybackFixture();
    services.remoteControls.requestPermission.mockReturnValue(new Promise(() => {}));

    actions.startPlayback();
    await flushPromises();

    expect(getPlayer().isPlaying).toBe(true);
  });

  test('is requested once', async () => {
    const { clock, services } = await createPlayingFixture();

    await clock.advanceTime(6000);

    expect(services.remoteControls.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('shows the controls again once it is granted', async () => {
    const { actions, clock, services } = await createPlaybackFixture();
    const { requestPermission, showNowPlaying } = services.remoteControls;
    requestPermission.mockReturnValue(
      new Promise((resolve) => clock.startTimer(500, () => resolve(true))),
    );
    actions.startPlayback();
    await flushPromises();
    showNowPlaying.mockClear();

    await clock.advanceTime(600);

    expect(showNowPlaying).toHaveBeenCalledTimes(1);
  });

  test('is reported when refused', async () => {
    const { actions, getState, services } = await createPlaybackFixture();
    services.remoteControls.requestPermission.mockResolvedValue(false);

    actions.startPlayback();
    await flushPromises();

    expect(getState().areNotificationsRefused).toBe(true);
  });
});

describe('the audio focus', () => {
  test('is held through a sentence stop', async () => {
    const { clock, services } = await createPlayingFixture({ mode: 'pauseAtEnd' });

    await clock.advanceTime(3000);

    expect(services.audioFocus.isHeld).toBe(true);
  });

  test('keeps the player silent and says why when it is refused', async () => {
    const { actions, clock, getPlayer, services, stores } = await createPlaybackFixture();
    services.audioFocus.isAvailable = false;

    actions.startPlayback();
    await clock.advanceTime(500);

    expect(getPlayer().heardSpans).toEqual([]);
    expect(stores.toast.getState().lastToast.message).toMatch(/call or another app/);
  });

  test('is taken again by Play after a call', async () => {
    const { actions, getPlayer, services } = await createPlayingFixture();
    services.audioFocus.reportLoss('interrupted');

    actions.startPlayback();
    await flushPromises();

    expect(getPlayer().isPlaying).toBe(true);
  });
});
