import fc from 'fast-check';
import { decode, encode } from 'fast-png';
import { createFaviconPng } from '../../src/favicons/createFaviconPng';
import { createBitmap, createIco, createPng } from './iconFixtures';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

function convertIcon(bytes) {
  const { width, height, data } = decode(createFaviconPng(bytes));
  return { width, height, firstPixel: [...data.subarray(0, 4)] };
}

function encodePixel(options) {
  return encode({ width: 1, height: 1, channels: 1, ...options });
}

function setPngSide(png, side) {
  const copy = Buffer.from(png);
  copy.writeUInt32BE(side, 16);
  copy.writeUInt32BE(side, 20);
  return new Uint8Array(copy);
}

it.each([
  [16, 16, 16, 16],
  [180, 180, 64, 64],
  [200, 100, 64, 32],
])('stores %dx%d as %dx%d', (sourceWidth, sourceHeight, width, height) => {
  expect(convertIcon(createPng(sourceWidth, sourceHeight, RED))).toEqual({
    width,
    height,
    firstPixel: RED,
  });
});

it.each([
  ['grey', createPng(1, 1, [70]), [70, 70, 70, 255]],
  ['grey and alpha', createPng(1, 1, [70, 128]), [70, 70, 70, 128]],
  ['RGB', createPng(1, 1, [1, 2, 3]), [1, 2, 3, 255]],
  [
    '16-bit',
    encodePixel({ depth: 16, data: Uint16Array.of(0xffff) }),
    [255, 255, 255, 255],
  ],
  [
    '1-bit',
    encodePixel({ depth: 1, data: Uint8Array.of(0x80) }),
    [255, 255, 255, 255],
  ],
  [
    'indexed',
    encodePixel({
      depth: 8,
      data: Uint8Array.of(1),
      palette: [
        [0, 0, 0],
        [4, 5, 6],
      ],
    }),
    [4, 5, 6, 255],
  ],
])('decodes a %s PNG', (_description, png, expectedPixel) => {
  expect(convertIcon(png).firstPixel).toEqual(expectedPixel);
});

it('does not darken pixels beside transparent ones', () => {
  const stripes = Uint8Array.from(
    Array(64 * 128)
      .fill([...RED, 0, 0, 0, 0])
      .flat(),
  );
  const png = encode({ width: 128, height: 128, data: stripes });
  expect(convertIcon(png).firstPixel).toEqual([255, 0, 0, 128]);
});

it('uses the smallest ICO entry that fills 64 px', () => {
  const ico = createIco([
    { side: 256, bytes: createPng(256, 256, BLUE) },
    { side: 16, bytes: createBitmap(16, BLUE) },
    { side: 64, bytes: createBitmap(64, RED) },
  ]);
  expect(convertIcon(ico)).toEqual({ width: 64, height: 64, firstPixel: RED });
});

it('uses the largest ICO entry when all are small', () => {
  const ico = createIco([
    { side: 16, bytes: createBitmap(16, BLUE) },
    { side: 32, bytes: createPng(32, 32, RED) },
  ]);
  expect(convertIcon(ico)).toEqual({ width: 32, height: 32, firstPixel: RED });
});

it.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['an HTML page', Buffer.from('<!doctype html><h1>Not found</h1>')],
  ['an empty file', new Uint8Array()],
  ['a truncated PNG', createPng(16, 16).slice(0, 50)],
  ['a PNG above 512 px', createPng(513, 1)],
  [
    'a PNG whose data far exceeds its size',
    setPngSide(
      encode({
        width: 2000,
        height: 2000,
        channels: 1,
        data: new Uint8Array(4e6),
      }),
      16,
    ),
  ],
  ['an ICO without entries', createIco([])],
  [
    'a truncated bitmap',
    createIco([{ side: 32, bytes: createBitmap(32, RED).subarray(0, 100) }]),
  ],
])('returns null for %s', (_description, bytes) => {
  expect(createFaviconPng(bytes)).toBeNull();
});

it('never throws on a corrupted icon', () => {
  const icons = fc.constantFrom(
    createPng(8, 8),
    createIco([{ side: 4, bytes: createBitmap(4, RED) }]),
  );
  fc.assert(
    fc.property(icons, fc.nat(), fc.nat(255), (icon, index, byte) => {
      const bytes = icon.slice();
      bytes[index % bytes.length] = byte;
      expect(() => createFaviconPng(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});
