import type { Page } from '@playwright/test';

import type { Faults } from '../../dev/controls/faults';
import type { AppVisibility } from '../../src/services/appLifecycle/AppLifecycle';
import type { AudioFocusLoss } from '../../src/services/audioFocus/AudioFocus';
import type { RemoteCommand } from '../../src/services/remoteControls/RemoteControls';
import { waitForRelaunch } from './app';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function setFaults(page: Page, faults: Partial<Faults>) {
  return page.evaluate((changes) => sayback.controls.faults.setState(changes), faults);
}

/** Moves the wall time forward, persistently, and fires the timers that become due. */
export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((value) => sayback.controls.advanceClock(value), durationMs);
}

export function sendRemoteCommand(page: Page, command: RemoteCommand) {
  return page.evaluate((value) => sayback.controls.sendRemoteCommand(value), command);
}

export function sendAudioFocusLoss(page: Page, loss: AudioFocusLoss) {
  return page.evaluate((value) => sayback.controls.sendAudioFocusLoss(value), loss);
}

export function sendAppVisibility(page: Page, visibility: AppVisibility) {
  return page.evaluate((value) => sayback.controls.sendAppVisibility(value), visibility);
}

/** Now Playing, brightness, orientation lock and idle timer, as the app has set them. */
export function getDeviceState(page: Page) {
  return page.evaluate(() => sayback.controls.device.getState());
}

/** The play state, position, rate and volume of each media player, oldest first. */
export function getPlayers(page: Page) {
  return page.evaluate(() => sayback.controls.getPlayers());
}

/** Deletes all app data, keeps the purchase on the store account, and launches again. */
export function reinstallApp(page: Page) {
  return waitForRelaunch(page, () =>
    page.evaluate(() => void sayback.controls.resetApp('reinstall')),
  );
}

/** Makes a component below the error boundary throw. The boundary's reset then succeeds. */
export function causeRenderError(page: Page) {
  return page.evaluate(() => sayback.controls.causeRenderError());
}
