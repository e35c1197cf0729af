import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 2;
const INDEXED_COLOR_TYPE = 3;
const PIXELS_PER_BYTE = 8 / BIT_DEPTH;

function encodeChunk(type: string, data: Uint8Array): Buffer {
  const content = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(data.length, 0);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return chunk;
}

/** The first 33 bytes of a PNG file with four indexed colours, in base64. */
export function encodePngHeader(width: number, height: number): string {
  const data = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  data.writeUInt32BE(width, 0);
  data.writeUInt32BE(height, 4);
  return Buffer.concat([SIGNATURE, encodeChunk('IHDR', data)]).toString('base64');
}

/** The next 24 bytes, for four `#RRGGBB` colours. */
export function encodePngPalette(colors: string[]): string {
  const data = Buffer.from(colors.map((color) => color.slice(1)).join(''), 'hex');
  return encodeChunk('PLTE', data).toString('base64');
}

/** The rest of the file. `indices` runs row by row from the top, and index 0 is transparent. */
export function encodePngBody(indices: Uint8Array, width: number): string {
  // Each scanline starts with its filter type, which is 0 for none.
  const scanlineLength = 1 + width / PIXELS_PER_BYTE;
  const scanlines = new Uint8Array((scanlineLength * indices.length) / width);
  indices.forEach((index, pixel) => {
    const x = pixel % width;
    const offset = Math.floor(pixel / width) * scanlineLength + 1 + Math.floor(x / PIXELS_PER_BYTE);
    scanlines[offset] |= index << (8 - BIT_DEPTH * (1 + (x % PIXELS_PER_BYTE)));
  });
  return Buffer.concat([
    encodeChunk('tRNS', Uint8Array.of(0)),
    encodeChunk('IDAT', deflateSync(scanlines, { level: 9 })),
    encodeChunk('IEND', new Uint8Array()),
  ]).toString('base64');
}
