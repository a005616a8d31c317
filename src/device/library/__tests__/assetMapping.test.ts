import { buildAssetRecord } from '@test/fakes/library/nativeLibraryModules';

import { toAssetDetails, toLibraryAsset } from '../assetMapping';

describe('toLibraryAsset', () => {
  it.each([
    [90, 3000, 4000],
    [180, 4000, 3000],
    [270, 3000, 4000],
  ])('reports upright dimensions at orientation %i', (orientation, width, height) => {
    expect(toLibraryAsset(buildAssetRecord({ orientation }))).toMatchObject({ width, height });
  });

  it('reports a Live Photo', () => {
    expect(toLibraryAsset(buildAssetRecord({ isLivePhoto: true })).mediaType).toBe('live');
  });

  it('reports a video with its duration in seconds', () => {
    const asset = toLibraryAsset(buildAssetRecord({ isVideo: true, duration: 12.5 }));
    expect(asset).toMatchObject({ mediaType: 'video', duration: 12.5 });
  });

  it('keeps a missing capture time missing', () => {
    expect(toLibraryAsset(buildAssetRecord({ capturedAt: null })).capturedAt).toBeNull();
  });

  it('reports no modification time for an unedited iOS asset, so that a favourite is no edit', () => {
    expect(toLibraryAsset(buildAssetRecord({ hasAdjustments: false })).modifiedAt).toBeNull();
  });

  it.each([
    ['an edited iOS asset', { hasAdjustments: true }],
    ['an undated iOS asset', { hasAdjustments: false, capturedAt: null }],
    ['an Android asset', { hasAdjustments: undefined }],
  ])('reports the modification time of %s', (_description, fields) => {
    expect(toLibraryAsset(buildAssetRecord(fields)).modifiedAt).toBe(2000);
  });

  it("trusts the platform's screenshot flag over the filename", () => {
    const record = buildAssetRecord({ isScreenshot: false, filename: 'Screenshot_1.png' });
    expect(toLibraryAsset(record).isScreenshot).toBe(false);
  });

  it.each([
    ['Pictures/Screenshots/', '1.png', true],
    ['DCIM/Screenshots/', '1.png', true],
    ['Pictures/Receipts/', 'Screenshot_20260501.png', true],
    ['Pictures/NotScreenshots/', '1.png', false],
  ])('derives the flag of %s%s from its path', (relativePath, filename, isScreenshot) => {
    const record = buildAssetRecord({ isScreenshot: undefined, relativePath, filename });
    expect(toLibraryAsset(record).isScreenshot).toBe(isScreenshot);
  });

  it('does not count a screen recording as a screenshot', () => {
    const relativePath = 'DCIM/Screenshots/';
    const record = buildAssetRecord({ isScreenshot: undefined, isVideo: true, relativePath });
    expect(toLibraryAsset(record).isScreenshot).toBe(false);
  });
});

describe('toAssetDetails', () => {
  const record = { id: 'a', fileSize: 2048, lat: null, lon: null };

  it('keeps the size and coordinates of a photo', () => {
    const details = toAssetDetails({ ...record, lat: 51.4779, lon: 0 });
    expect(details).toEqual({ id: 'a', fileSize: 2048, lat: 51.4779, lon: 0 });
  });

  it('treats a size of 0 as unknown', () => {
    expect(toAssetDetails({ ...record, fileSize: 0 }).fileSize).toBeNull();
  });

  it.each([
    ['+48.8584+002.2945/', 48.8584, 2.2945],
    ['-33.4489-070.6693+570.000/', -33.4489, -70.6693],
    ['unknown', null, null],
  ])('parses the video location %s', (videoLocation, lat, lon) => {
    expect(toAssetDetails({ ...record, videoLocation })).toMatchObject({ lat, lon });
  });
});
