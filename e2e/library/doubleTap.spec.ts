import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { getPoint } from '../support/touch';

test('a sheet that has just appeared leaves no button under the finger', async ({
  page,
  openApp,
}) => {
  await openApp();
  const addButton = getButton(page, 'Add to Library');
  // Hit-testing at the mount stands for the second tap, whose timing a test cannot control.
  const hitTest = await page.evaluateHandle(
    ({ x, y }) => ({
      isOnButton: new Promise((resolve) => {
        new MutationObserver(() => {
          if (!document.querySelector('[aria-label="Dismiss sheet"]')) return;
          resolve(Boolean(document.elementFromPoint(x, y)?.closest('[role="button"]')));
        }).observe(document.body, { childList: true, subtree: true });
      }),
    }),
    await getPoint(addButton),
  );

  await addButton.tap();

  expect(await hitTest.evaluate(({ isOnButton }) => isOnButton)).toBe(false);
});
