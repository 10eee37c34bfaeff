export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes a pixel, not premultiplied. */
  data: Uint8Array | Uint8ClampedArray;
}

/** The side of a stored icon, in pixels. */
export const MAX_ICON_SIDE = 64;
/** Larger images are refused, because decoding one would block a watch for seconds. */
export const MAX_SOURCE_SIDE = 512;

export function isDecodableSize(width: number, height: number): boolean {
  return (
    Math.min(width, height) >= 1 && Math.max(width, height) <= MAX_SOURCE_SIDE
  );
}

/** Scales `image` down to `MAX_ICON_SIDE` with a box filter, keeping its proportions. */
export function shrinkImage(image: RgbaImage): RgbaImage {
  const scale = MAX_ICON_SIDE / Math.max(image.width, image.height);
  if (scale >= 1) {
    return image;
  }
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const getSourceX = (x: number) => Math.floor((x * image.width) / width);
  const getSourceY = (y: number) => Math.floor((y * image.height) / height);

  const data = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = averageBox(
        image,
        getSourceX(x),
        getSourceY(y),
        getSourceX(x + 1),
        getSourceY(y + 1),
      );
      data.set(color, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** Weights colours by alpha, so that transparent pixels do not darken an edge. */
function averageBox(
  { data, width }: RgbaImage,
  left: number,
  top: number,
  right: number,
  bottom: number,
): number[] {
  let red = 0;
  let green = 0;
  let blue = 0;
  let alphaSum = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * width + x) * 4;
      const alpha = data[offset + 3];
      red += data[offset] * alpha;
      green += data[offset + 1] * alpha;
      blue += data[offset + 2] * alpha;
      alphaSum += alpha;
    }
  }
  const weight = Math.max(alphaSum, 1);
  const pixelCount = (right - left) * (bottom - top);
  return [red / weight, green / weight, blue / weight, alphaSum / pixelCount];
}
