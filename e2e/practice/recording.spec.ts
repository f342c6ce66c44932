import { getText, openLesson } from '../player/playerPage';
import { reloadApp } from '../support/app';
import { getDeviceState, setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { recordSentence } from './practicePage';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
});

test('Play both plays the original and then the recording', async ({ page }) => {
  await recordSentence(page);
  const activityKinds = await page.evaluateHandle(() => {
    const kinds = new Set<string>();
    sayback.stores.recording.subscribe((state) => kinds.add(state.activity.kind));
    return kinds;
  });

  await getButton(page, 'Play both').tap();

  await expect
    .poll(() => activityKinds.evaluate((kinds) => [...kinds].filter((kind) => kind !== 'idle')))
    .toEqual(['playingOriginal', 'playingRecording']);
  await expect(getButton(page, 'Play both')).toBeVisible();
});

test('a recording is kept after a reload', async ({ page }) => {
  await recordSentence(page);

  await reloadApp(page);
  await openLesson(page, SAMPLES.cafe.title);

  await expect(getText(page, /^You · \d+\.\d s$/)).toBeVisible();
});

test('a recording can be deleted', async ({ page }) => {
  await recordSentence(page);

  await getButton(page, 'Delete recording').tap();
  await getButton(page, 'Delete').tap();

  await expect(getButton(page, 'Record yourself')).toBeVisible();
});

test('a refused microphone links to the system settings', async ({ page }) => {
  await setFaults(page, { microphone: 'refused' });
  await getButton(page, 'Record yourself').tap();

  await getButton(page, 'Open Settings').tap();

  expect((await getDeviceState(page)).systemSettingsOpenCount).toBe(1);
});
