import { decodeAssetFilter, encodeAssetFilter, narrowToPeriod } from '../assetFilter';

describe('an encoded filter', () => {
  it('survives a second URL decoding when it contains a percent sign', () => {
    const text = decodeURIComponent(encodeAssetFilter({ albumId: '100%25' }));

    expect(decodeAssetFilter(text)).toEqual({ albumId: '100%25' });
  });

  it.each(['{broken', '42', 'null'])('matches no asset when the text is %s', (text) => {
    expect(decodeAssetFilter(text)).toEqual({ ids: [] });
  });
});

describe('narrowToPeriod', () => {
  it('keeps a bound that is tighter than the period', () => {
    expect(narrowToPeriod({ fromDay: '2026-06-15' }, '2026')).toEqual({
      fromDay: '2026-06-15',
      toDay: '2026-12-31',
    });
  });
});
