import { expect, type Page } from '@playwright/test';

import { waitForSheetsToClose } from '../library/libraryScreen';
import {
  dismissGestureHint,
  expectPlaying,
  finishLesson,
  getFeedback,
  getGesturePoint,
  getRadio,
  getText,
  openLesson,
  openSettingSheet,
  playFromSentenceList,
  selectMode,
  selectPreset,
  tapLesson,
} from '../player/playerPage';
import {
  LONG_TEXT,
  openLessonWithText,
  openLinkedVariableBitrateLesson,
  openNewLesson,
} from '../player/testLessons';
import { advanceClock, DAY_MS, MINUTE_MS, setFaults } from '../support/controls';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import type { ScreenState } from '../support/screenState';
import { pressFinger, swipe, tap } from '../support/touch';

const { cafe, market, station, train } = SAMPLES;

/** Stops the monotonic clock, so that a countdown lasts while the pictures are taken. */
function freezeClock(page: Page) {
  return page.evaluate(() => {
    const { clock } = sayback.services;
    const timeMs = clock.getMonotonicTimeMs();
    clock.getMonotonicTimeMs = () => timeMs;
  });
}

/** Plays, then holds the media element still partway through the sentence. */
async function stallPlayback(page: Page, sentenceNumber: number) {
  await page.evaluate(async (sentenceIndex) => {
    const { sentences, playSentence, getPosition, addPositionListener } =
      sayback.stores.playback.getState();
    const { startMs, endMs } = sentences[sentenceIndex];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playUntilStall() {
      addPositionListener(() => {
        if (getPosition().positionMs > (startMs + endMs) / 2) this.playbackRate = 0;
      });
      return play.call(this);
    };
    playSentence(sentenceIndex);
  }, sentenceNumber - 1);
  await expectPlaying(page, true);
  await page.waitForTimeout(2500);
}

async function reachCountdown(page: Page, title: string) {
  await openLesson(page, title);
  await selectPreset(page, 'Interval', '10 s');
  await playFromSentenceList(page, 2);
  await expect(page.getByRole('timer', { name: /^[1-7] seconds? left/ })).toBeVisible();
  await freezeClock(page);
}

/** Keeps the level indicator up, which otherwise leaves a second after the gesture. */
async function reachLevelIndicator(page: Page, x: number, distanceY: number) {
  await page.evaluate(() => {
    const startTimeout = globalThis.setTimeout;
    Object.assign(globalThis, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === 1000 ? 0 : startTimeout(callback, delayMs),
    });
  });
  await swipe(page, await getGesturePoint(page, x), { y: distanceY });
  await expect(page.getByRole('status')).toBeVisible();
}

function createSheetState(name: string, settingName: string): ScreenState {
  return {
    name,
    async reachState(page) {
      await openLesson(page, market.title);
      await openSettingSheet(page, settingName);
    },
  };
}

export const playerStates: ScreenState[] = [
  {
    name: 'player-loading',
    async reachState(page) {
      await setFaults(page, { mediaLoad: 'stalled' });
      await dismissGestureHint(page);
      await tapLesson(page, market.title);
    },
  },
  {
    name: 'player-downloading',
    async reachState(page) {
      await setFaults(page, { mediaLoad: 'stalled' });
      await dismissGestureHint(page);
      await tapLesson(page, market.title);
      await page.evaluate(() => {
        const itemId = sayback.stores.playback.getState().itemId!;
        sayback.stores.mediaSource.setState({ downloadingItemIds: new Set([itemId]) });
      });
    },
  },
  { name: 'player-gesture-hint', reachState: (page) => tapLesson(page, market.title) },
  {
    name: 'player-gesture-guide',
    async reachState(page) {
      await tapLesson(page, market.title);
      await getButton(page, /See all gestures/).tap();
    },
  },
  {
    name: 'player-audio-text',
    isMainScreen: true,
    async reachState(page) {
      await openLesson(page, market.title);
      await selectMode(page, 'Pause at end');
      await stallPlayback(page, 12);
    },
  },
  {
    name: 'player-audio-no-text',
    async reachState(page) {
      await openLesson(page, station.title);
      await stallPlayback(page, 3);
    },
  },
  {
    name: 'player-long-text',
    appOptions: { seed: 'none' },
    reachState: (page) => openLessonWithText(page, LONG_TEXT),
  },
  {
    name: 'player-stopped-at-end',
    async reachState(page) {
      await openLesson(page, market.title);
      await selectMode(page, 'Pause at end');
      await playFromSentenceList(page, 3);
      await expect(getText(page, 'Your turn')).toBeVisible();
    },
  },
  { name: 'player-countdown-text', reachState: (page) => reachCountdown(page, cafe.title) },
  { name: 'player-countdown-no-text', reachState: (page) => reachCountdown(page, station.title) },
  { name: 'player-video-countdown', reachState: (page) => reachCountdown(page, train.title) },
  {
    name: 'player-video-loop-pass',
    isMainScreen: true,
    async reachState(page) {
      await openLesson(page, train.title);
      await selectMode(page, 'Loop');
      await stallPlayback(page, 2);
    },
  },
  { name: 'player-video-gesture-hint', reachState: (page) => tapLesson(page, train.title) },
  {
    name: 'player-video-landscape',
    orientation: 'landscape',
    isMainScreen: true,
    async reachState(page) {
      await openLesson(page, train.title);
      await openSettingSheet(page, 'Mode');
      await getRadio(page, 'Loop').tap();
      await stallPlayback(page, 2);
    },
  },
  {
    name: 'player-video-landscape-controls-hidden',
    orientation: 'landscape',
    async reachState(page) {
      await openLesson(page, train.title);
      await tap(page, await getGesturePoint(page));
    },
  },
  {
    name: 'player-video-landscape-finished',
    orientation: 'landscape',
    async reachState(page) {
      await openLesson(page, train.title);
      await page.evaluate(
        (index) => sayback.stores.playback.getState().playSentence(index),
        train.sentenceCount - 1,
      );
      await expect(getText(page, 'Finished')).toBeVisible();
    },
  },
  {
    name: 'player-brightness',
    orientation: 'landscape',
    async reachState(page) {
      await openLesson(page, train.title);
      await reachLevelIndicator(page, 0.25, -30);
    },
  },
  {
    name: 'player-volume',
    async reachState(page) {
      await openLesson(page, market.title);
      await reachLevelIndicator(page, 0.75, 70);
    },
  },
  {
    name: 'player-fast-forward',
    async reachState(page) {
      await openLesson(page, market.title);
      await pressFinger(page, await getGesturePoint(page));
      await expect(getFeedback(page, '2× speed')).toBeVisible();
    },
  },
  {
    name: 'player-controls-hidden',
    async reachState(page) {
      await openLesson(page, market.title);
      await tap(page, await getGesturePoint(page));
    },
  },
  {
    name: 'player-analyzing',
    appOptions: { seed: 'none', faults: { analysis: 'stalled' } },
    reachState: (page) => openNewLesson(page),
  },
  {
    name: 'player-analysis-failed',
    appOptions: { seed: 'none', faults: { analysis: 'failed' } },
    reachState: (page) => openNewLesson(page),
  },
  {
    name: 'player-unsegmented',
    appOptions: { seed: 'none' },
    reachState: (page) => openNewLesson(page, 'silence'),
  },
  createSheetState('player-speed-sheet', 'Speed'),
  createSheetState('player-interval-sheet', 'Interval'),
  createSheetState('player-loop-sheet', 'Loop count'),
  {
    name: 'player-finished',
    async reachState(page) {
      await openLesson(page, cafe.title);
      await finishLesson(page, cafe.sentenceCount);
    },
  },
  {
    name: 'player-file-missing',
    async reachState(page) {
      await page.evaluate(async () => {
        const items = Object.values(sayback.stores.library.getState().items);
        for (const item of items) await sayback.services.fileStorage.deleteFile(item.fileUri);
      });
      await tapLesson(page, market.title);
    },
  },
  {
    name: 'player-unplayable',
    allowedConsoleMessages: [/mediaLoad/],
    async reachState(page) {
      await setFaults(page, { mediaLoad: 'failed' });
      await tapLesson(page, market.title);
    },
  },
  {
    name: 'player-notifications-refused',
    appOptions: { faults: { notifications: 'refused' } },
    async reachState(page) {
      await openLesson(page, market.title);
      await selectMode(page, 'Pause at end');
      await getButton(page, 'Play').tap();
      await expect(getText(page, 'Your turn')).toBeVisible();
    },
  },
  {
    name: 'player-inexact-seek',
    appOptions: { seed: 'none' },
    reachState: (page) => openLinkedVariableBitrateLesson(page),
  },
  {
    name: 'player-limit-reached',
    async reachState(page) {
      await advanceClock(page, 8 * DAY_MS);
      await openLesson(page, market.title);
      await selectMode(page, 'Continuous');
      await getButton(page, 'Play').tap();
      await getButton(page, 'Not now').tap({ timeout: 2 * MINUTE_MS });
      await waitForSheetsToClose(page);
    },
  },
  createSheetState('sleep-timer-off', 'Sleep timer'),
  {
    name: 'sleep-timer-running',
    isMainScreen: true,
    async reachState(page) {
      await openLesson(page, station.title);
      await openSettingSheet(page, 'Sleep timer');
      await getRadio(page, '30 min').tap();
    },
  },
  {
    name: 'sleep-timer-custom',
    async reachState(page) {
      await openLesson(page, station.title);
      await openSettingSheet(page, 'Sleep timer');
      await page.getByRole('slider', { name: 'Custom' }).tap();
      await getButton(page, 'Set').tap();
    },
  },
];
