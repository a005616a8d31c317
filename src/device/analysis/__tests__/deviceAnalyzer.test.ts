import { Platform } from 'react-native';

import { PhotoAnalyzer, type AnalysisRecord } from '@modules/photo-analyzer';

import { deviceAnalyzer } from '../deviceAnalyzer';

jest.mock('@modules/photo-analyzer', () => ({
  PhotoAnalyzer: { readThumbnail: jest.fn(), analyze: jest.fn() },
}));

const nativeModule = jest.mocked(PhotoAnalyzer);
const THUMBNAIL = { width: 2, height: 1, pixels: new Uint8Array([10, 200]) };
const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

function analyzeRecord(
  overrides: Partial<AnalysisRecord>,
): ReturnType<typeof deviceAnalyzer.analyze> {
  const record = { thumbnail: THUMBNAIL, labels: [], textLines: [], faces: [], ...overrides };
  nativeModule.analyze.mockResolvedValue(record);
  return deviceAnalyzer.analyze('a');
}

describe('readThumbnail', () => {
  it('requests the size that the scores are calibrated for', async () => {
    nativeModule.readThumbnail.mockResolvedValue(THUMBNAIL);

    expect(await deviceAnalyzer.readThumbnail('a')).toBe(THUMBNAIL);
    expect(nativeModule.readThumbnail).toHaveBeenLastCalledWith('a', 512);
  });

  it('resolves to null for a cloud-only asset', async () => {
    nativeModule.readThumbnail.mockResolvedValue(undefined);

    expect(await deviceAnalyzer.readThumbnail('a')).toBeNull();
  });
});

describe('analyze', () => {
  it('passes the sizes and the label threshold of the platform', async () => {
    await analyzeRecord({});

    expect(nativeModule.analyze).toHaveBeenLastCalledWith('a', {
      thumbnailSize: 512,
      recognitionSize: 2048,
      minLabelConfidence: Platform.OS === 'ios' ? 0.3 : 0.6,
    });
  });

  it('resolves to null for a cloud-only asset', async () => {
    nativeModule.analyze.mockResolvedValue(null);

    expect(await deviceAnalyzer.analyze('a')).toBeNull();
  });

  it('rejects when the asset cannot be decoded', async () => {
    nativeModule.analyze.mockRejectedValue(new Error('Cannot decode'));

    await expect(deviceAnalyzer.analyze('a')).rejects.toThrow('Cannot decode');
  });

  it('turns absent fields into null', async () => {
    expect(await analyzeRecord({})).toMatchObject({ salientBox: null, aestheticsScore: null });
  });

  it('clips a box that extends past the image', async () => {
    const box = { x: -0.25, y: 0.75, width: 0.5, height: 0.5 };

    const observations = await analyzeRecord({ textLines: [{ text: 'EXIT', box }] });

    expect(observations?.textBlocks).toEqual([
      { text: 'EXIT', box: { x: 0, y: 0.75, width: 0.25, height: 0.25 } },
    ]);
  });

  it('reports the less open of ML Kit’s two eyes', async () => {
    const faces = [{ box: BOX, eyeOpenProbabilities: [0.9, 0.2] }];

    expect((await analyzeRecord({ faces }))?.faces).toEqual([
      { box: BOX, eyeOpenProbability: 0.2 },
    ]);
  });

  it('estimates the eye value from Vision’s contour', async () => {
    const points = [0, 20, 40, 20].map((x) => ({ x, y: 0 }));

    const observations = await analyzeRecord({ faces: [{ box: BOX, eyeContours: [{ points }] }] });

    expect(observations?.faces[0]?.eyeOpenProbability).toBe(0);
  });

  it('reports no eye value when no eye was classified', async () => {
    const observations = await analyzeRecord({ faces: [{ box: BOX, eyeOpenProbabilities: [] }] });

    expect(observations?.faces[0]?.eyeOpenProbability).toBeNull();
  });
});
