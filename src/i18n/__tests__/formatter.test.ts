import { createFormatter } from '../formatter';
import { createTranslator } from '../translator';

const t = createTranslator('en');
const english = createFormatter('en', t, true);

describe('the formatter', () => {
  it.each([
    [0, '0\u00A0B'],
    [999_600, '1.0\u00A0MB'],
    [4_830_000, '4.8\u00A0MB'],
    [184_200_000, '184\u00A0MB'],
    [null, 'Size unknown'],
  ])('shows %p bytes as %s', (byteCount, expected) => {
    expect(english.formatBytes(byteCount)).toBe(expected);
  });

  it('says that a total is still being counted while a size is unknown', () => {
    expect(english.formatTotalSize({ byteCount: 2_000_000, unsizedCount: 1 })).toBe(
      '2.0\u00A0MB, still counting',
    );
  });

  it.each([
    [59.6, '1:00'],
    [3725, '1:02:05'],
  ])('shows %d seconds as %s', (seconds, expected) => {
    expect(english.formatDuration(seconds)).toBe(expected);
  });

  it('writes a Chinese date from the year down', () => {
    expect(
      createFormatter('zh', createTranslator('zh'), true).formatDate('2026-05-01', 'longDate'),
    ).toBe('2026年5月1日');
  });
});

describe('the translator', () => {
  it('separates thousands in a count', () => {
    expect(t('common.itemCount', { count: 12604 })).toBe('12,604 items');
  });

  it('keeps a value that looks like a placeholder as text', () => {
    expect(t('grid.selectSection', { title: '%{title} $&' })).toBe('Select all from %{title} $&');
  });
});
