import { countSetBits } from './hashDistance';

const SIGNATURE_SIDE = 16;
const MEAN_RADIUS = 3;
const MAX_SHIFT = 3;
const ROW_MASK = (1 << SIGNATURE_SIDE) - 1;
/** Without a JIT, a lookup costs far less than a call. */
const SET_BIT_COUNTS = Uint8Array.from({ length: 256 }, (_, byte) => countSetBits(byte));

/** A signature without its local mean, so that exposure and broad gradients do not count. */
export interface SignatureDetail {
  values: Float32Array;
  /** Per row, bit `x` is set where the value is positive. */
  signRows: Uint16Array;
}

interface Shift {
  x: number;
  y: number;
}

export function extractDetail(signature: Uint8Array): SignatureDetail {
  const means = blurAndTranspose(blurAndTranspose(signature));
  const values = new Float32Array(SIGNATURE_SIDE * SIGNATURE_SIDE);
  const signRows = new Uint16Array(SIGNATURE_SIDE);
  for (let y = 0; y < SIGNATURE_SIDE; y++) {
    let signs = 0;
    for (let x = 0, index = y * SIGNATURE_SIDE; x < SIGNATURE_SIDE; x++, index++) {
      const value = (signature[index] ?? 0) - (means[index] ?? 0);
      values[index] = value;
      if (value > 0) signs |= 1 << x;
    }
    signRows[y] = signs;
  }
  return { values, signRows };
}

/**
 * The normalised correlation, −1 to 1, at the best shift of up to 3 cells in each direction.
 * Sign bits locate that shift 16 cells at a time, so only one of 49 correlations is computed.
 */
export function getShiftedCorrelation(first: SignatureDetail, second: SignatureDetail): number {
  return computeCorrelation(
    first.values,
    second.values,
    findBestShift(first.signRows, second.signRows),
  );
}

function findBestShift(firstRows: Uint16Array, secondRows: Uint16Array): Shift {
  let bestShift: Shift = { x: 0, y: 0 };
  let minMismatchRate = Infinity;
  for (let shiftY = -MAX_SHIFT; shiftY <= MAX_SHIFT; shiftY++) {
    const startY = Math.max(0, -shiftY);
    const endY = Math.min(SIGNATURE_SIDE, SIGNATURE_SIDE - shiftY);
    for (let shiftX = -MAX_SHIFT; shiftX <= MAX_SHIFT; shiftX++) {
      const firstOffset = Math.max(0, -shiftX);
      const secondOffset = Math.max(0, shiftX);
      const mask = ROW_MASK >> Math.abs(shiftX);
      let mismatchCount = 0;
      for (let y = startY; y < endY; y++) {
        const firstSigns = (firstRows[y] ?? 0) >> firstOffset;
        const secondSigns = (secondRows[y + shiftY] ?? 0) >> secondOffset;
        const bits = (firstSigns ^ secondSigns) & mask;
        mismatchCount += (SET_BIT_COUNTS[bits & 0xff] ?? 0) + (SET_BIT_COUNTS[bits >> 8] ?? 0);
      }
      const mismatchRate = mismatchCount / ((endY - startY) * (SIGNATURE_SIDE - Math.abs(shiftX)));
      if (mismatchRate < minMismatchRate) {
        minMismatchRate = mismatchRate;
        bestShift = { x: shiftX, y: shiftY };
      }
    }
  }
  return bestShift;
}

function computeCorrelation(first: Float32Array, second: Float32Array, shift: Shift): number {
  const startX = Math.max(0, -shift.x);
  const endX = Math.min(SIGNATURE_SIDE, SIGNATURE_SIDE - shift.x);
  const endY = Math.min(SIGNATURE_SIDE, SIGNATURE_SIDE - shift.y);
  const offset = shift.y * SIGNATURE_SIDE + shift.x;
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let y = Math.max(0, -shift.y); y < endY; y++) {
    for (
      let index = y * SIGNATURE_SIDE + startX, end = y * SIGNATURE_SIDE + endX;
      index < end;
      index++
    ) {
      const firstValue = first[index] ?? 0;
      const secondValue = second[index + offset] ?? 0;
      product += firstValue * secondValue;
      firstEnergy += firstValue * firstValue;
      secondEnergy += secondValue * secondValue;
    }
  }
  return product === 0 ? 0 : product / Math.sqrt(firstEnergy * secondEnergy);
}

/** A box blur of each row, written as a column. Applied twice it is the two-dimensional blur. */
function blurAndTranspose(cells: Uint8Array | Float32Array): Float32Array {
  const result = new Float32Array(SIGNATURE_SIDE * SIGNATURE_SIDE);
  for (let y = 0; y < SIGNATURE_SIDE; y++) {
    const rowStart = y * SIGNATURE_SIDE;
    let sum = 0;
    let cellCount = 0;
    for (let x = -MEAN_RADIUS; x < SIGNATURE_SIDE; x++) {
      if (x + MEAN_RADIUS < SIGNATURE_SIDE) {
        sum += cells[rowStart + x + MEAN_RADIUS] ?? 0;
        cellCount++;
      }
      if (x > MEAN_RADIUS) {
        sum -= cells[rowStart + x - MEAN_RADIUS - 1] ?? 0;
        cellCount--;
      }
      if (x >= 0) result[x * SIGNATURE_SIDE + y] = sum / cellCount;
    }
  }
  return result;
}
