import type { Page } from '@playwright/test';

declare global {
  var reactCommitCount: number;
}

/** Call before the app opens. React reports each commit to the hook of its developer tools. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.reactCommitCount = 0;
    const onCommitFiberRoot = () => globalThis.reactCommitCount++;
    const hook = { supportsFiber: true, renderers: new Map(), inject: () => 1, onCommitFiberRoot };
    Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

/** Resolves to the number of React commits while `action` runs. */
export async function countCommits(page: Page, action: () => Promise<unknown>): Promise<number> {
  const initialCount = await page.evaluate(() => reactCommitCount);
  await action();
  return (await page.evaluate(() => reactCommitCount)) - initialCount;
}
