import { decodeBestIcoEntry } from './decodeBestIcoEntry';
import { decodePng, encodePng } from './pngCodec';
import { shrinkImage } from './rgbaImage';

/** Servers mislabel icons, so the format is read from the leading bytes. */
const FORMATS = [
  { signature: [0x89, 0x50, 0x4e, 0x47], decodeImage: decodePng },
  { signature: [0, 0, 1, 0], decodeImage: decodeBestIcoEntry },
];

/**
 * Converts a PNG or ICO file to a PNG of at most 64 px. Returns null for any
 * other format, and for a malformed or oversized image.
 */
export function createFaviconPng(bytes: Uint8Array): Uint8Array | null {
  const format = FORMATS.find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (format === undefined) {
    return null;
  }
  try {
    return encodePng(shrinkImage(format.decodeImage(bytes)));
  } catch {
    return null;
  }
}
