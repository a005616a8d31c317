import { easeOut } from '../easing';

it('covers most of the distance in the first half of the time', () => {
  expect([0, 0.5, 1].map(easeOut)).toEqual([0, 0.875, 1]);
});

it('stays at the start for a frame whose timestamp precedes the animation', () => {
  expect(easeOut(-0.25)).toBe(0);
});
