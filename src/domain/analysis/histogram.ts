/** The distribution of an image's luminance over the levels 0–255. */
export interface Histogram {
  /** The lowest level that `fraction` of the pixels do not exceed. */
  getPercentile(fraction: number): number;
  /** The fraction of the pixels whose level exceeds `level`. */
  getFractionAbove(level: number): number;
}

export function computeHistogram(pixels: Uint8Array): Histogram {
  const counts = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) {
    const level = pixels[index] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let runningCount = 0;
  const cumulativeCounts = counts.map((count) => (runningCount += count));
  return {
    getPercentile: (fraction) =>
      cumulativeCounts.findIndex((count) => count >= fraction * pixels.length),
    getFractionAbove: (level) => 1 - (cumulativeCounts[level] ?? 0) / pixels.length,
  };
}
