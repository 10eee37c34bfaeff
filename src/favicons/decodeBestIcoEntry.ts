import decodeIco from 'decode-ico';
import { decodePng } from './pngCodec';
import { isDecodableSize, MAX_ICON_SIDE, type RgbaImage } from './rgbaImage';

const HEADER_LENGTH = 6;
const ENTRY_LENGTH = 16;
const BITMAP_HEADER_LENGTH = 40;

interface IcoEntry {
  directoryOffset: number;
  dataOffset: number;
  side: number;
  bitsPerPixel: number;
}

/** Throws when `bytes` is malformed or exceeds the size limits. */
export function decodeBestIcoEntry(bytes: Uint8Array): RgbaImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [entry] = readDirectory(view).sort(compareEntries);
  checkBitmapSize(view, entry.dataOffset);

  // decode-ico decodes every entry, so it gets a copy that lists only this one.
  const copy = Uint8Array.from(bytes);
  copy.set([1, 0], 4);
  copy.copyWithin(
    HEADER_LENGTH,
    entry.directoryOffset,
    entry.directoryOffset + ENTRY_LENGTH,
  );
  const [{ type, width, height, data }] = decodeIco(copy);
  return type === 'png'
    ? decodePng(Uint8Array.from(data))
    : { width, height, data };
}

function readDirectory(view: DataView): IcoEntry[] {
  return Array.from({ length: view.getUint16(4, true) }, (_, index) => {
    const directoryOffset = HEADER_LENGTH + index * ENTRY_LENGTH;
    return {
      directoryOffset,
      dataOffset: view.getUint32(directoryOffset + 12, true),
      side: view.getUint8(directoryOffset) || 256,
      bitsPerPixel: view.getUint16(directoryOffset + 6, true),
    };
  });
}

/** The smallest entry that fills the icon comes first; failing that, the largest. */
function compareEntries(a: IcoEntry, b: IcoEntry): number {
  return (
    Math.min(b.side, MAX_ICON_SIDE) - Math.min(a.side, MAX_ICON_SIDE) ||
    a.side - b.side ||
    b.bitsPerPixel - a.bitsPerPixel
  );
}

/** decode-ico allocates whatever size the bitmap's own header states. */
function checkBitmapSize(view: DataView, dataOffset: number): void {
  const isPng = view.getUint8(dataOffset) === 0x89;
  if (isPng) {
    return;
  }
  const width = view.getUint32(dataOffset + 4, true);
  // The stated height includes the transparency mask.
  const height = view.getUint32(dataOffset + 8, true) / 2;
  const pixelByteCount =
    (width * height * view.getUint16(dataOffset + 14, true)) / 8;
  const isTruncated =
    dataOffset + BITMAP_HEADER_LENGTH + pixelByteCount > view.byteLength;
  if (!isDecodableSize(width, height) || isTruncated) {
    throw new RangeError(`ICO bitmap size ${width}x${height} is out of range`);
  }
}
