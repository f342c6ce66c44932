import { getSwipeDirection } from '../gestures/swipeDirection';

test('a long drag to the left selects the next sentence', () => {
  expect(getSwipeDirection(-100, 0)).toBe('next');
});

test('a long drag to the right selects the previous sentence', () => {
  expect(getSwipeDirection(100, 0)).toBe('previous');
});

test('a short, slow drag is not a swipe', () => {
  expect(getSwipeDirection(-30, -50)).toBeNull();
});

test('a short, fast drag is a swipe', () => {
  expect(getSwipeDirection(-30, -900)).toBe('next');
});

test('a drag that reverses before its release is not a swipe', () => {
  expect(getSwipeDirection(-100, 2000)).toBeNull();
});
