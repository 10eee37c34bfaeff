import { getCenter, type Bounds } from './bounds';
import { getKeyRows, type KeyboardMode, type KeyDefinition } from './keyLayout';

export interface KeyboardScreen {
  width: number;
  height: number;
  isRound: boolean;
}

export type Key = KeyDefinition & Bounds;

export interface KeyboardGeometry {
  screen: KeyboardScreen;
  /** The factor for font and icon sizes, which is 1 on a 227 dp screen. */
  scale: number;
  field: Bounds;
  quickKeyRow: Bounds;
  /** Spans the screen's width, so that edge keys extend to the bezel. */
  keyArea: Bounds;
  keysByMode: Record<KeyboardMode, Key[]>;
  submitKeyHeight: number;
}

export interface VariantPanel extends Bounds {
  cells: (Bounds & { value: string })[];
}

const REFERENCE_SCREEN_SIZE = 227;

/** The top edge of each band, as fractions of the height. */
const ROUND_BANDS = {
  field: 0.065,
  quickKeys: 0.17,
  keys: 0.297,
  submit: 0.847,
};
const RECTANGULAR_BANDS = {
  field: 0.02,
  quickKeys: 0.145,
  keys: 0.272,
  submit: 0.84,
};

/** Fractions of the screen's width. */
const ROUND_MAX_ROW_WIDTH = 0.93;
const RECTANGULAR_ROW_WIDTH = 0.98;
const ROUND_FIELD_WIDTH = 0.55;
const RECTANGULAR_FIELD_WIDTH = 0.88;
const ROUND_QUICK_KEY_ROW_WIDTH = 0.79;
const VARIANT_CELL_SIZE = 0.13;
const RECTANGULAR_VARIANT_CELL_SIZE = 0.159;

const VARIANT_PANEL_PADDING = 2;
const MAX_VARIANT_COLUMN_COUNT = 6;

export function createKeyboardGeometry(
  screen: KeyboardScreen,
): KeyboardGeometry {
  const { width, height, isRound } = screen;
  const bands = isRound ? ROUND_BANDS : RECTANGULAR_BANDS;

  function createBand(
    top: number,
    bottom: number,
    widthFraction: number,
  ): Bounds {
    const bandWidth = width * widthFraction;
    return {
      x: (width - bandWidth) / 2,
      y: top * height,
      width: bandWidth,
      height: (bottom - top) * height,
    };
  }

  const keyArea = createBand(bands.keys, bands.submit, 1);
  return {
    screen,
    scale: (width + height) / 2 / REFERENCE_SCREEN_SIZE,
    field: createBand(
      bands.field,
      bands.quickKeys,
      isRound ? ROUND_FIELD_WIDTH : RECTANGULAR_FIELD_WIDTH,
    ),
    quickKeyRow: createBand(
      bands.quickKeys,
      bands.keys,
      isRound ? ROUND_QUICK_KEY_ROW_WIDTH : RECTANGULAR_ROW_WIDTH,
    ),
    keyArea,
    keysByMode: {
      letters: layOutKeys('letters', keyArea, screen),
      digits: layOutKeys('digits', keyArea, screen),
      symbols: layOutKeys('symbols', keyArea, screen),
    },
    submitKeyHeight: (1 - bands.submit) * height,
  };
}

/** A grid of `variants`, above `key` as far as the screen and the field allow. */
export function createVariantPanel(
  variants: string[],
  key: Bounds,
  geometry: KeyboardGeometry,
): VariantPanel {
  const { screen } = geometry;
  const cellSize =
    Math.min(screen.width, screen.height) *
    (screen.isRound ? VARIANT_CELL_SIZE : RECTANGULAR_VARIANT_CELL_SIZE);
  const rowCount = Math.ceil(variants.length / MAX_VARIANT_COLUMN_COUNT);
  const columnCount = Math.ceil(variants.length / rowCount);
  const panel = positionAboveKey(
    columnCount * cellSize + 2 * VARIANT_PANEL_PADDING,
    rowCount * cellSize + 2 * VARIANT_PANEL_PADDING,
    key,
    geometry,
  );
  const cells = variants.map((value, index) => ({
    value,
    x: panel.x + VARIANT_PANEL_PADDING + (index % columnCount) * cellSize,
    y:
      panel.y +
      VARIANT_PANEL_PADDING +
      Math.floor(index / columnCount) * cellSize,
    width: cellSize,
    height: cellSize,
  }));
  return { ...panel, cells };
}

/** Positions a popup above `key`, inside the screen and below the field. */
export function positionAboveKey(
  width: number,
  height: number,
  key: Bounds,
  { screen, quickKeyRow }: KeyboardGeometry,
): Bounds {
  const radius = screen.width / 2;
  const minY = screen.isRound ? radius - getHalfChord(radius, width / 2) : 0;
  const y = Math.max(key.y - height, quickKeyRow.y, minY);
  const inset = (screen.width - getAvailableWidth(screen, y, height)) / 2;
  const centeredX = getCenter(key).x - width / 2;
  const x = Math.max(inset, Math.min(centeredX, screen.width - inset - width));
  return { x, y, width, height };
}

function layOutKeys(
  mode: KeyboardMode,
  keyArea: Bounds,
  screen: KeyboardScreen,
): Key[] {
  const rows = getKeyRows(mode);
  const height = keyArea.height / rows.length;
  return rows.flatMap((row, rowIndex) => {
    const y = keyArea.y + rowIndex * height;
    const rowWidth = getAvailableWidth(screen, y, height);
    const unitCount = row.reduce((sum, key) => sum + key.relativeWidth, 0);
    let nextX = (screen.width - rowWidth) / 2;
    return row.map(definition => {
      const width = (rowWidth * definition.relativeWidth) / unitCount;
      const key = { ...definition, x: nextX, y, width, height };
      nextX += width;
      return key;
    });
  });
}

/** The width of the widest centred row between `y` and `y + height`. */
function getAvailableWidth(
  screen: KeyboardScreen,
  y: number,
  height: number,
): number {
  if (!screen.isRound) {
    return screen.width * RECTANGULAR_ROW_WIDTH;
  }
  const radius = screen.width / 2;
  const distanceFromCenter = Math.max(radius - y, y + height - radius);
  return Math.min(
    2 * getHalfChord(radius, distanceFromCenter),
    screen.width * ROUND_MAX_ROW_WIDTH,
  );
}

function getHalfChord(radius: number, distanceFromCenter: number): number {
  return Math.sqrt(radius ** 2 - distanceFromCenter ** 2);
}
