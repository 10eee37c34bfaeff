import { encode } from 'fast-png';

/** The signed distance in pixels from a point to an outline, negative inside. */
export type Shape = (x: number, y: number) => number;

/** Colours are `#rrggbb`. */
export interface Picture {
  width: number;
  height: number;
  /** A vertical gradient. */
  background: [topColor: string, bottomColor: string];
  /** Painted in order. */
  layers: [color: string, shape: Shape][];
}

type Rgb = number[];

export function createCircle(
  centerX: number,
  centerY: number,
  radius: number,
): Shape {
  return (x, y) => Math.hypot(x - centerX, y - centerY) - radius;
}

export function createEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
): Shape {
  return (x, y) =>
    (Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY) - 1) *
    Math.min(radiusX, radiusY);
}

export function createBox(
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 1,
): Shape {
  return (x, y) => {
    const distanceX = Math.abs(x - left - width / 2) - width / 2 + radius;
    const distanceY = Math.abs(y - top - height / 2) - height / 2 + radius;
    return Math.hypot(Math.max(distanceX, 0), Math.max(distanceY, 0)) - radius;
  };
}

/** The area below a sine wave. */
export function createWave(
  level: number,
  amplitude: number,
  wavelength: number,
  phase = 0,
): Shape {
  return (x, y) =>
    level + amplitude * Math.sin((2 * Math.PI * x) / wavelength + phase) - y;
}

export function createOutline(shape: Shape, thickness: number): Shape {
  return (x, y) => Math.abs(shape(x, y)) - thickness / 2;
}

export function intersectShapes(...shapes: Shape[]): Shape {
  return (x, y) => Math.max(...shapes.map(shape => shape(x, y)));
}

export function uniteShapes(...shapes: Shape[]): Shape {
  return (x, y) => Math.min(...shapes.map(shape => shape(x, y)));
}

export function drawPng(picture: Picture): Uint8Array {
  const { width, height } = picture;
  const [topColor, bottomColor] = picture.background.map(parseColor);
  const layers = picture.layers.map(([color, shape]) => ({
    color: parseColor(color),
    shape,
  }));
  const data = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let pixel = mixColors(topColor, bottomColor, y / height);
      for (const { color, shape } of layers) {
        const coverage = Math.min(0.5 - shape(x + 0.5, y + 0.5), 1);
        pixel = coverage > 0 ? mixColors(pixel, color, coverage) : pixel;
      }
      data.set(pixel, (y * width + x) * 3);
    }
  }
  return encode({ width, height, data, channels: 3 });
}

function parseColor(color: string): Rgb {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return from.map((value, index) => value + (to[index] - value) * fraction);
}
