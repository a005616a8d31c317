import type { Size } from '../geometry';

/** `start` is the offset of the marker, and `end` the offset after the payload. */
interface Segment {
  marker: number;
  start: number;
  end: number;
}

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_LENGTH = 2;
/** The marker and the length field. */
const HEADER_LENGTH = 4;
const EXIF_IDENTIFIER = 'Exif\0\0';

/** The stored size, before any EXIF orientation. */
export function readPixelSize(jpeg: Uint8Array): Size {
  const frame = listSegments(jpeg).find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  if (!frame) throw new Error('The JPEG has no start-of-frame segment');
  const view = createView(jpeg);
  const precisionOffset = frame.start + HEADER_LENGTH;
  return {
    height: view.getUint16(precisionOffset + 1),
    width: view.getUint16(precisionOffset + 3),
  };
}

/** The Exif segment's payload, with one character per byte, or null when there is none. */
export function readExifPayload(jpeg: Uint8Array): string | null {
  const segment = findExifSegment(jpeg);
  return segment ? decodeBinary(jpeg.subarray(segment.start + HEADER_LENGTH, segment.end)) : null;
}

/** Copies the image data in bulk, so the cost in JavaScript does not depend on the file's size. */
export function replaceExifPayload(jpeg: Uint8Array, payload: string): Uint8Array {
  const { start, end } = findExifSegment(jpeg) ?? { start: MARKER_LENGTH, end: MARKER_LENGTH };
  const segmentLength = HEADER_LENGTH + payload.length;
  const result = new Uint8Array(jpeg.length - (end - start) + segmentLength);
  const view = createView(result);
  result.set(jpeg.subarray(0, start));
  view.setUint16(start, APP1);
  view.setUint16(start + MARKER_LENGTH, segmentLength - MARKER_LENGTH);
  result.set(
    Array.from(payload, (character) => character.charCodeAt(0)),
    start + HEADER_LENGTH,
  );
  result.set(jpeg.subarray(end), start + segmentLength);
  return result;
}

/** XMP is also stored in an APP1 segment, so the identifier decides. */
function findExifSegment(jpeg: Uint8Array): Segment | undefined {
  return listSegments(jpeg).find(({ marker, start }) => {
    const payload = jpeg.subarray(start + HEADER_LENGTH);
    const identifier = decodeBinary(payload.subarray(0, EXIF_IDENTIFIER.length));
    return marker === APP1 && identifier === EXIF_IDENTIFIER;
  });
}

/** The segments before the image data. Throws a RangeError for a truncated file. */
function listSegments(jpeg: Uint8Array): Segment[] {
  const view = createView(jpeg);
  if (view.getUint16(0) !== START_OF_IMAGE) throw new Error('The file is not a JPEG');
  const segments: Segment[] = [];
  let start = MARKER_LENGTH;
  while (view.getUint16(start) !== START_OF_SCAN) {
    const end = start + MARKER_LENGTH + view.getUint16(start + MARKER_LENGTH);
    segments.push({ marker: view.getUint16(start), start, end });
    start = end;
  }
  return segments;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function decodeBinary(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}
