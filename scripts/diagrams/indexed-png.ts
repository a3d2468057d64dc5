import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const PALETTE_SIZE = 2 ** BIT_DEPTH;
/** Squared RGB distance within which two colours share a palette entry. */
const MERGE_DISTANCE = 8 ** 2;

/** Encodes opaque RGBA pixels with a palette. Skia writes only true colour, at about four times the size. */
export function encodeIndexedPng(rgba: Uint8Array, width: number, height: number): Buffer {
  const bytes = Buffer.from(rgba);
  const pixels = Uint32Array.from({ length: width * height }, (_, index) => bytes.readUIntBE(index * 4, 3));
  const { palette, indexesByColor } = buildPalette(pixels);

  // Each row starts with a filter byte, left at zero for no filter.
  const rows = Buffer.alloc((width + 1) * height);
  pixels.forEach((color, index) => rows.writeUInt8(indexesByColor.get(color)!, index + Math.floor(index / width) + 1));

  return Buffer.concat([
    SIGNATURE,
    createChunk('IHDR', encodeUint32(width), encodeUint32(height), Buffer.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0)),
    createChunk('PLTE', ...palette.map((color) => encodeUint32(color).subarray(1))),
    createChunk('IDAT', deflateSync(rows, { level: 9 })),
    createChunk('IEND'),
  ]);
}

/** Takes the colours by frequency, so flat areas stay exact and only anti-aliased edges are approximated. */
function buildPalette(pixels: Uint32Array): { palette: number[]; indexesByColor: Map<number, number> } {
  const counts = new Map<number, number>();
  for (const color of pixels) counts.set(color, (counts.get(color) ?? 0) + 1);

  const palette: number[] = [];
  const indexesByColor = new Map<number, number>();
  for (const [color] of [...counts].sort((first, second) => second[1] - first[1])) {
    const distances = palette.map((entry) => computeColorDistance(entry, color));
    const minDistance = Math.min(...distances);
    const isNewEntry = minDistance > MERGE_DISTANCE && palette.length < PALETTE_SIZE;
    indexesByColor.set(color, isNewEntry ? palette.push(color) - 1 : distances.indexOf(minDistance));
  }
  return { palette, indexesByColor };
}

function computeColorDistance(first: number, second: number): number {
  return [0, 8, 16].reduce((sum, shift) => sum + (((first >> shift) & 0xff) - ((second >> shift) & 0xff)) ** 2, 0);
}

function createChunk(type: string, ...fields: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...fields]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
