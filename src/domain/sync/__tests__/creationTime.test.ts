import { getCreationTime } from '../creationTime';

const YEAR_2021 = Date.UTC(2021, 0, 1);
const YEAR_2025 = Date.UTC(2025, 0, 1);

describe('getCreationTime', () => {
  it('prefers the capture time to earlier file times', () => {
    const times = { capturedAt: YEAR_2025, modifiedAt: YEAR_2021, addedAt: YEAR_2021 };
    expect(getCreationTime(times)).toBe(YEAR_2025);
  });

  it.each([0, null, NaN, 1e18])(
    'uses the earlier file time when capturedAt is %s',
    (capturedAt) => {
      const times = { capturedAt, modifiedAt: YEAR_2021, addedAt: YEAR_2025 };
      expect(getCreationTime(times)).toBe(YEAR_2021);
    },
  );

  it('skips a zero modification time', () => {
    expect(getCreationTime({ capturedAt: 0, modifiedAt: 0, addedAt: YEAR_2025 })).toBe(YEAR_2025);
  });

  it('keeps a capture time before 1970', () => {
    const capturedAt = Date.UTC(1962, 5, 1);
    expect(getCreationTime({ capturedAt, modifiedAt: YEAR_2021, addedAt: null })).toBe(capturedAt);
  });

  it('returns null when every time is missing', () => {
    expect(getCreationTime({ capturedAt: 0, modifiedAt: null, addedAt: 0 })).toBeNull();
  });
});
