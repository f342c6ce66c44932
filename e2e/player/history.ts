import type { Page } from '@playwright/test';

// A loaded machine can poll too slowly to see a short state, so these record inside the page.

interface Pass {
  sentenceNumber: number;
  rate: number;
}

/** Records the sentence and the media player's rate at each sentence or loop pass that plays. */
export async function recordPasses(page: Page): Promise<() => Promise<Pass[]>> {
  const history = await page.evaluateHandle(() => {
    const passes: Pass[] = [];
    const { playback } = sayback.stores;
    let lastPassKey = '';
    playback.getState().addPositionListener(() => {
      const { sentenceIndex, loopPass } = playback.getState();
      const [player] = sayback.controls.getPlayers();
      const passKey = `${sentenceIndex} ${loopPass}`;
      if (!player?.isPlaying || passKey === lastPassKey) return;
      lastPassKey = passKey;
      passes.push({ sentenceNumber: sentenceIndex + 1, rate: player.rate });
    });
    return passes;
  });
  return () => history.jsonValue();
}

/** Records the numbers of the sentences that play, with one entry for each loop pass. */
export async function recordSentenceNumbers(page: Page): Promise<() => Promise<number[]>> {
  const getPasses = await recordPasses(page);
  return async () => (await getPasses()).map((pass) => pass.sentenceNumber);
}

/** Records each label that an element with `role` has. */
export async function recordLabels(
  page: Page,
  role: 'timer' | 'status',
): Promise<() => Promise<string[]>> {
  const history = await page.evaluateHandle((selector) => {
    const labels: string[] = [];
    let lastLabel: string | null | undefined;
    new MutationObserver(() => {
      const label = document.querySelector(selector)?.getAttribute('aria-label');
      if (label && label !== lastLabel) labels.push(label);
      lastLabel = label;
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
    return labels;
  }, `[role="${role}"]`);
  return () => history.jsonValue();
}
