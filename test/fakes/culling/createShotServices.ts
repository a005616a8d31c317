import { buildAsset, parseLocalTime } from '../../builders';
import { createTestServices, type TestServices } from '../../createTestServices';
import { drawScene, type SceneOptions } from '../analysis/drawScene';
import type { CannedAsset } from '../analysis/FakeAnalyzer';
import type { FakeAsset } from '../FakePhotoLibrary';

export interface Shot {
  id: string;
  /** A local date-time. */
  time: string;
  /** By default a sharp picture unlike any other. */
  scene?: SceneOptions;
  asset?: Partial<FakeAsset>;
  canned?: CannedAsset;
}

/** Five frames 0.4 s apart, of which the third is out of focus. */
export const BURST_SHOTS: Shot[] = ['00.0', '00.4', '00.8', '01.2', '01.6'].map(
  (seconds, index) => ({
    id: index === 2 ? 'blurred' : `frame-${index}`,
    time: `2026-05-01T10:00:${seconds}`,
    scene: { seed: 1, shiftX: index, blur: index === 2 ? 4 : 0 },
  }),
);

export function buildShotAsset({ id, time, asset }: Shot): FakeAsset {
  return buildAsset({ id, capturedAt: parseLocalTime(time), ...asset });
}

/** A library whose pixels the real scoring code reads. */
export function createShotServices(shots: readonly Shot[]): TestServices {
  const services = createTestServices({ assets: shots.map(buildShotAsset) });
  for (const { id, scene, canned } of shots) {
    services.analyzer.setAsset(id, { thumbnail: scene && drawScene(scene), ...canned });
  }
  return services;
}
