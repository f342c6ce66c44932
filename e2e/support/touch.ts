import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A locator stands for its centre. */
type Target = Locator | Point;

const DOUBLE_TAP_INTERVAL_MS = 60;
const MOVE_STEP_COUNT = 12;
const DRAG_STEP_COUNT = 20;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;
const DROP_DELAY_MS = 300;

const sessionsByPage = new WeakMap<Page, Promise<CDPSession>>();

export function getCdpSession(page: Page): Promise<CDPSession> {
  const session = sessionsByPage.get(page) ?? page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  return session;
}

async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[],
): Promise<void> {
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await (await getCdpSession(page)).send('Input.dispatchTouchEvent', { type, touchPoints });
}

async function moveTouches(page: Page, from: Point[], to: Point[], stepCount: number) {
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const fraction = stepIndex / stepCount;
    const points = from.map(({ x, y }, index) => ({
      x: x + (to[index].x - x) * fraction,
      y: y + (to[index].y - y) * fraction,
    }));
    await dispatchTouch(page, 'touchMove', points);
    await page.waitForTimeout(FRAME_MS);
  }
}

/** Returns the point at the fractions `x` and `y` of the element's box, once it has stopped moving. */
export async function getPoint(locator: Locator, { x = 0.5, y = 0.5 } = {}): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

async function resolveTarget(target: Target): Promise<Point> {
  return 'x' in target ? target : getPoint(target);
}

/** Sends each event on time without waiting for the page, which a loaded machine would delay. */
async function sendTaps(page: Page, target: Target, tapCount: number): Promise<void> {
  const point = await resolveTarget(target);
  const dispatches = [];
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    if (tapIndex > 0) await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    dispatches.push(
      dispatchTouch(page, 'touchStart', [point]),
      dispatchTouch(page, 'touchEnd', []),
    );
  }
  await Promise.all(dispatches);
}

/** For a gesture area. For a button use `locator.tap()`, which waits until it is enabled. */
export function tap(page: Page, target: Target): Promise<void> {
  return sendTaps(page, target, 1);
}

export function doubleTap(page: Page, target: Target): Promise<void> {
  return sendTaps(page, target, 2);
}

export interface Finger {
  moveTo(target: Target): Promise<void>;
  moveBy(offset: Partial<Point>): Promise<void>;
  release(): Promise<void>;
}

/** Puts a finger down and leaves it there, for assertions in the middle of a gesture. */
export async function pressFinger(
  page: Page,
  target: Target,
  stepCount = MOVE_STEP_COUNT,
): Promise<Finger> {
  let position = await resolveTarget(target);
  await dispatchTouch(page, 'touchStart', [position]);

  async function moveTo(destination: Target): Promise<void> {
    const nextPosition = await resolveTarget(destination);
    await moveTouches(page, [position], [nextPosition], stepCount);
    position = nextPosition;
  }

  return {
    moveTo,
    moveBy: ({ x = 0, y = 0 }) => moveTo({ x: position.x + x, y: position.y + y }),
    release: () => dispatchTouch(page, 'touchEnd', []),
  };
}

export async function longPress(page: Page, target: Target): Promise<void> {
  const finger = await pressFinger(page, target);
  await page.waitForTimeout(LONG_PRESS_MS);
  await finger.release();
}

/** Sends the moves without waiting for the page, so that the swipe is never taken for a long press. */
export async function swipe(page: Page, target: Target, { x = 0, y = 0 }: Partial<Point>) {
  const start = await resolveTarget(target);
  const dispatches = [dispatchTouch(page, 'touchStart', [start])];
  for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / MOVE_STEP_COUNT;
    const point = { x: start.x + x * fraction, y: start.y + y * fraction };
    dispatches.push(dispatchTouch(page, 'touchMove', [point]));
    await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
  }
  await Promise.all(dispatches);
  await dispatchTouch(page, 'touchEnd', []);
}

/** Holds `source` until a sortable list lifts it, then drops it on `destination`. */
export async function drag(page: Page, source: Target, destination: Target): Promise<void> {
  const destinationPoint = await resolveTarget(destination);
  const finger = await pressFinger(page, source, DRAG_STEP_COUNT);
  await page.waitForTimeout(LONG_PRESS_MS);
  await finger.moveTo(destinationPoint);
  await page.waitForTimeout(DROP_DELAY_MS);
  await finger.release();
}

/** Moves two fingers horizontally, from `fromDistance` to `toDistance` points apart. */
export async function pinch(
  page: Page,
  target: Target,
  { fromDistance, toDistance }: { fromDistance: number; toDistance: number },
): Promise<void> {
  const { x, y } = await resolveTarget(target);
  const getPoints = (distance: number): Point[] => [
    { x: x - distance / 2, y },
    { x: x + distance / 2, y },
  ];
  await dispatchTouch(page, 'touchStart', getPoints(fromDistance));
  await moveTouches(page, getPoints(fromDistance), getPoints(toDistance), MOVE_STEP_COUNT);
  await dispatchTouch(page, 'touchEnd', []);
}
