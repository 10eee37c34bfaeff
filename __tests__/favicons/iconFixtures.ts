import { encode } from 'fast-png';

export function createPng(width, height, pixel = [10, 20, 30, 255]) {
  const data = Uint8Array.from(
    { length: width * height * pixel.length },
    (_, index) => pixel[index % pixel.length],
  );
  return encode({ width, height, data, channels: pixel.length });
}

/** A 32-bit bitmap of one colour, as an ICO entry holds it. */
export function createBitmap(side, [red, green, blue, alpha]) {
  const header = Buffer.alloc(40);
  header.writeUInt32LE(40, 0);
  header.writeUInt32LE(side, 4);
  header.writeUInt32LE(side * 2, 8);
  header.writeUInt16LE(32, 14);
  return Buffer.concat([
    header,
    Buffer.alloc(side * side * 4, Buffer.from([blue, green, red, alpha])),
  ]);
}

export function createIco(entries) {
  const directory = Buffer.alloc(6 + entries.length * 16);
  directory.writeUInt16LE(1, 2);
  directory.writeUInt16LE(entries.length, 4);
  let dataOffset = directory.length;
  entries.forEach(({ side, bytes }, index) => {
    const offset = 6 + index * 16;
    directory.set([side % 256, side % 256], offset);
    directory.writeUInt32LE(bytes.length, offset + 8);
    directory.writeUInt32LE(dataOffset, offset + 12);
    dataOffset += bytes.length;
  });
  return new Uint8Array(
    Buffer.concat([directory, ...entries.map(entry => entry.bytes)]),
  );
}
