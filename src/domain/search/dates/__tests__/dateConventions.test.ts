import { getFieldOrder, getHemisphere } from '../dateConventions';

it.each([
  ['en-US', 'mdy'],
  ['en-GB', 'dmy'],
  ['de-DE', 'dmy'],
  ['zh-CN', 'ymd'],
])('gives %s the field order %s', (languageTag, expectedOrder) => {
  expect(getFieldOrder(languageTag)).toBe(expectedOrder);
});

it.each([
  ['AU', 'south'],
  ['CN', 'north'],
  [null, 'north'],
])('puts the region %s in the %s', (regionCode, expectedHemisphere) => {
  expect(getHemisphere(regionCode)).toBe(expectedHemisphere);
});
