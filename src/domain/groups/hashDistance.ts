/** A 64-bit dHash as two 32-bit integers, which are much cheaper to compare than a BigInt. */
export interface HashWords {
  high: number;
  low: number;
}

export function parseHash(dHash: string): HashWords {
  return { high: parseInt(dHash.slice(0, 8), 16) | 0, low: parseInt(dHash.slice(8), 16) | 0 };
}

/** The Hamming distance, 0–64. */
export function getHashDistance(first: HashWords, second: HashWords): number {
  return countSetBits(first.high ^ second.high) + countSetBits(first.low ^ second.low);
}

export function countSetBits(word: number): number {
  const pairSums = word - ((word >>> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  return Math.imul((nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
