import './installTextDecoder';
import { convertIndexedToRgb, decode, encode, type DecodedPng } from 'fast-png';
import { Unzlib } from 'fflate';
import { isDecodableSize, MAX_SOURCE_SIDE, type RgbaImage } from './rgbaImage';

const SIGNATURE_LENGTH = 8;
/** The length, type and checksum around each chunk's data. */
const CHUNK_OVERHEAD = 12;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
/** 16-bit RGBA at the largest side, with room for the filter bytes. */
const MAX_INFLATED_LENGTH = MAX_SOURCE_SIDE ** 2 * 9;
const INFLATE_SLICE_LENGTH = 2048;

interface Chunk {
  type: string;
  bytes: Uint8Array;
}

/** Throws when `bytes` is malformed or exceeds the size limits. */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  if (!isDecodableSize(width, height)) {
    throw new RangeError(`PNG size ${width}x${height} is out of range`);
  }
  const [depth, isInterlaced] = [bytes[24], bytes[28] === 1];
  if (isInterlaced && depth < 8) {
    throw new RangeError(`fast-png misreads interlaced data of depth ${depth}`);
  }
  // Metadata is dropped, because a colour profile is another compressed stream.
  const chunks = readChunks(bytes, view).filter(({ type }) =>
    PIXEL_CHUNK_TYPES.includes(type),
  );
  if (chunks.filter(({ type }) => type === 'IHDR').length !== 1) {
    throw new RangeError('PNG must have exactly one IHDR chunk');
  }
  checkInflatedLength(chunks.filter(({ type }) => type === 'IDAT'));
  const png = decode(joinChunks(bytes.subarray(0, SIGNATURE_LENGTH), chunks));
  return { width, height, data: convertToRgba(png) };
}

export function encodePng(image: RgbaImage): Uint8Array {
  return encode({ ...image, channels: 4, depth: 8 });
}

function readChunks(bytes: Uint8Array, view: DataView): Chunk[] {
  const chunks: Chunk[] = [];
  let offset = SIGNATURE_LENGTH;
  while (chunks.at(-1)?.type !== 'IEND') {
    const end = offset + view.getUint32(offset) + CHUNK_OVERHEAD;
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    chunks.push({ type, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  return chunks;
}

function joinChunks(signature: Uint8Array, chunks: Chunk[]): Uint8Array {
  const parts = [signature, ...chunks.map(chunk => chunk.bytes)];
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** fast-png inflates without a limit, and deflate can expand a thousandfold. */
function checkInflatedLength(dataChunks: Chunk[]): void {
  let inflatedLength = 0;
  const inflater = new Unzlib(output => {
    inflatedLength += output.length;
  });
  for (const chunk of dataChunks) {
    const data = chunk.bytes.subarray(8, -4);
    for (let offset = 0; offset < data.length; offset += INFLATE_SLICE_LENGTH) {
      inflater.push(data.subarray(offset, offset + INFLATE_SLICE_LENGTH));
      if (inflatedLength > MAX_INFLATED_LENGTH) {
        throw new RangeError(`PNG data exceeds ${MAX_INFLATED_LENGTH} bytes`);
      }
    }
  }
}

function convertToRgba(png: DecodedPng): Uint8Array {
  if (png.channels === 4 && png.depth === 8) {
    return png.data as Uint8Array;
  }
  const { samples, channelCount, scale } = getSamples(png);
  const hasAlpha = channelCount % 2 === 0;
  const [greenIndex, blueIndex] = channelCount >= 3 ? [1, 2] : [0, 0];
  const colorKey = png.transparency;
  const rgba = new Uint8Array(png.width * png.height * 4);
  for (
    let source = 0, target = 0;
    target < rgba.length;
    source += channelCount, target += 4
  ) {
    const red = samples[source];
    const green = samples[source + greenIndex];
    const blue = samples[source + blueIndex];
    rgba[target] = red * scale;
    rgba[target + 1] = green * scale;
    rgba[target + 2] = blue * scale;
    if (hasAlpha) {
      rgba[target + 3] = samples[source + channelCount - 1] * scale;
    } else if (
      !colorKey ||
      red !== colorKey[0] ||
      green !== colorKey[greenIndex] ||
      blue !== colorKey[blueIndex]
    ) {
      rgba[target + 3] = 255;
    }
  }
  return rgba;
}

interface Samples {
  /** One element per channel of each pixel. */
  samples: ArrayLike<number>;
  channelCount: number;
  /** The factor that maps a sample to the range 0 to 255. */
  scale: number;
}

function getSamples(png: DecodedPng): Samples {
  if (png.palette) {
    const channelCount = png.palette[0].length;
    return { samples: convertIndexedToRgb(png), channelCount, scale: 1 };
  }
  if (png.depth < 8) {
    // Grey levels are bit-packed like palette indexes, so an identity palette unpacks them.
    const palette = Array.from({ length: 2 ** png.depth }, (_, level) => [
      level,
    ]);
    const scale = 255 / (palette.length - 1);
    return {
      samples: convertIndexedToRgb({ ...png, palette }),
      channelCount: 1,
      scale,
    };
  }
  return {
    samples: png.data,
    channelCount: png.channels,
    scale: png.depth === 16 ? 1 / 256 : 1,
  };
}
