import { formatExposureBias, getCompensationIndex, getSliderRange } from '../exposure';

it.each([
  [-0.7, 1 / 3, -2],
  [-0.7, 1 / 6, -4],
  [-0.7, 0.1, -7],
  [-0.7, 1, -1],
  [-0.25, 0.5, -1],
  [0.25, 0.5, 1],
  [-0.1, 0.5, 0],
  [-2, 0.1, -12],
])('converts %f EV at a step of %f to index %d', (bias, step, expected) => {
  expect(getCompensationIndex(bias, { minIndex: -12, maxIndex: 12, step })).toBe(expected);
});

it('limits the slider to 2 EV and to the range of the lens', () => {
  expect(getSliderRange({ min: -8, max: 1.5 })).toEqual({ min: -2, max: 1.5 });
});

it.each([
  [-0.7, '−0.7'],
  [2, '+2.0'],
  [-0.01, '0.0'],
])('formats %f as %s', (bias, expected) => {
  expect(formatExposureBias(bias)).toBe(expected);
});
