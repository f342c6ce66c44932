import { reloadApp } from '../support/app';
import { advanceClock, DAY_MS, setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { pressFinger } from '../support/touch';
import {
  getPointAtTime,
  getRow,
  getSlider,
  getWaveform,
  openEditScreen,
  openShiftCard,
  readSentences,
  selectFirstBoundary,
  setSlider,
  tapInSheet,
  tapWaveform,
} from './editScreen';
import { importGeneratedLesson } from './generatedLessons';

test.describe('an automatically split lesson', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openEditScreen(page, SAMPLES.station.title);
  });

  test('an added boundary survives a relaunch', async ({ page }) => {
    await tapWaveform(page, 1200);
    await getButton(page, 'Add boundary').tap();
    await expect(page.getByText('11 sentences · edited')).toBeVisible();

    await reloadApp(page);
    await openEditScreen(page, SAMPLES.station.title);

    await expect(page.getByText('11 sentences · edited')).toBeVisible();
  });

  test('Add boundary is disabled on a boundary', async ({ page }) => {
    await selectFirstBoundary(page);

    await expect(getButton(page, 'Add boundary')).toBeDisabled();
  });

  test('Undo and Redo reverse and repeat a deletion', async ({ page }) => {
    await selectFirstBoundary(page);
    await getButton(page, 'Delete boundary').tap();

    await getButton(page, 'Undo').tap();
    await expect(page.getByText('10 sentences', { exact: true }).last()).toBeVisible();

    await getButton(page, 'Redo').tap();
    await expect(page.getByText('9 sentences · edited')).toBeVisible();
  });

  test('dragging the selected boundary moves it', async ({ page }) => {
    const boundaryMs = await selectFirstBoundary(page);

    const finger = await pressFinger(page, getSlider(page, 'Selected boundary'));
    await finger.moveTo(await getPointAtTime(page, boundaryMs + 1500));
    await finger.release();

    await expect(page.getByText('10 sentences · edited')).toBeVisible();
    const [{ endMs }] = await readSentences(page);
    expect(Math.abs(endMs - boundaryMs - 1500)).toBeLessThan(200);
  });

  test('a row plays its sentence and stops at its end', async ({ page }) => {
    const { endMs } = (await readSentences(page))[1];

    await getRow(page, 2).tap();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await expect(getButton(page, 'Play')).toBeVisible();

    const { positionMs } = await page.evaluate(() =>
      sayback.stores.playback.getState().getPosition(),
    );
    expect(Math.abs(positionMs - endMs)).toBeLessThan(500);
  });

  test('a slider previews a new count, which Re-detect then saves', async ({ page }) => {
    await setSlider(page, 'Min. pause', 0.99);
    await expect(page.getByText('Preview · 6 sentences')).toBeVisible();
    expect(await readSentences(page)).toHaveLength(10);

    await getButton(page, 'Re-detect · 6').tap();

    await expect.poll(() => readSentences(page)).toHaveLength(6);
  });

  test('Cancel preview restores the slider', async ({ page }) => {
    await setSlider(page, 'Min. pause', 0.99);

    await getButton(page, 'Cancel preview').tap();

    await expect(getSlider(page, 'Min. pause')).toHaveAttribute('aria-valuetext', '300 ms');
  });
});

test.describe('a lesson with subtitles', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openEditScreen(page, SAMPLES.cafe.title);
  });

  async function typeText(page, text) {
    await getButton(page, 'Edit the text of sentence 1').tap();
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
    await page.getByRole('textbox', { name: 'Text' }).fill(text);
  }

  test('edited text shows in the list', async ({ page }) => {
    await typeText(page, 'Bonsoir !');

    await getButton(page, 'Save').tap();

    await expect(getRow(page, 1)).toContainText('Bonsoir !');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('dismissing the sheet asks before it loses typed text', async ({ page }) => {
    await typeText(page, 'Bonsoir !');

    await getButton(page, 'Dismiss sheet').tap({ position: { x: 100, y: 100 } });
    await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).tap();

    await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Bonsoir !');
  });

  test('text that cannot be saved stays in the sheet', async ({ page, allowConsoleMessage }) => {
    allowConsoleMessage(/^Write failed/);
    await typeText(page, 'Bonsoir !');
    await setFaults(page, { databaseWrite: 'failed' });

    await getButton(page, 'Save').tap();

    await expect(page.getByText('Could not save that change')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Bonsoir !');
  });

  test('a shift moves every sentence', async ({ page }) => {
    const expectedStarts = (await readSentences(page)).map(({ startMs }) => startMs + 100);
    await openShiftCard(page);

    await getButton(page, '0.1 s later').tap();
    await getButton(page, 'Shift timings').tap();

    await expect(page.getByText('6 sentences · edited')).toBeVisible();
    expect((await readSentences(page)).map(({ startMs }) => startMs)).toEqual(expectedStarts);
  });
});

test('Retry after a failed analysis shows the waveform', async ({ page, openApp }) => {
  await openApp({ seed: 'none', faults: { analysis: 'failed' } });
  await importGeneratedLesson(page, 'Lesson', 12_000);
  await openEditScreen(page, 'Lesson');
  await setFaults(page, { analysis: 'none' });

  await getButton(page, 'Retry').tap();

  await expect(getWaveform(page)).toBeVisible();
});

test('audio without sound says that no speech was found', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await importGeneratedLesson(page, 'Silence', 12_000, 'silence');

  await openEditScreen(page, 'Silence');

  await expect(page.getByRole('heading', { name: 'No speech found' })).toBeVisible();
});

test('after the trial, Edit stays viewable behind the Paywall', async ({ page, openApp }) => {
  await openApp();
  await advanceClock(page, 8 * DAY_MS);
  await openEditScreen(page, SAMPLES.cafe.title);

  await tapInSheet(getButton(page, 'Not now'));

  await expect(getRow(page, 1)).toContainText(SAMPLES.cafe.sentenceTexts[0]);
  await expect(getButton(page, 'Unlock editing')).toBeVisible();
});
