import { isWebReference } from '../html/isWebReference';
import type { Attributes } from '../html/readHtml';
import { selectText } from '../html/text';
import type { ImageBlock } from '../pageModel';

/** Lazy-loading scripts keep the real source here, and a placeholder in `src`. */
const LAZY_SOURCE_ATTRIBUTES = [
  'data-src',
  'data-lazy-src',
  'data-original',
  'data-lazy',
  'data-original-src',
  'data-url',
];
/** An image this small in either dimension is an icon, a spacer or a tracking pixel. */
const MAX_ICON_SIZE = 48;
const MIN_BUTTON_HEIGHT = 10;
/** Shorter alternative text names a symbol, such as "Arrow". */
const MIN_DESCRIPTION_LENGTH = 12;
/** A shorter data URL is a placeholder. */
const MIN_DATA_URL_LENGTH = 1000;
const RASTER_DATA_URL = /^data:image\/(?:png|jpeg|gif|webp)[;,]/i;
/** SVG is listed because React Native's `Image` cannot draw it. */
const DECORATIVE_FILE =
  /\.svg$|(?:^|[-_.])(?:1x1|1px|blank|clear|pixel|placeholder|spacer|spinner|transparent)\.(?:gif|png)$|(?:^|[-_.])icons?(?:[-_][\w-]{1,30})?\.(?:gif|png)$/i;
const PHOTO_EXTENSION = /\.(?:jpe?g|png|webp)\b|\.gif$/i;
const STYLE_SIZE = /(?:^|[;\s])(?:width|height)\s*:\s*(\d+)px/;

export function isInlineImageUrl(source: string): boolean {
  return RASTER_DATA_URL.test(source);
}

export function getSourceSet(attributes: Attributes): string | undefined {
  const sourceSet =
    attributes['data-srcset'] ||
    attributes['data-lazy-srcset'] ||
    attributes.srcset;
  return sourceSet && !sourceSet.startsWith('data:') ? sourceSet : undefined;
}

/** Returns null for decoration. An image that cannot be drawn keeps only its description. */
export function createImageBlock(
  attributes: Attributes,
  pictureSourceSet: string | undefined,
  href: string | undefined,
): ImageBlock | null {
  const lazySource = getLazySource(attributes);
  let width = parseSize(attributes.width);
  let height = parseSize(attributes.height);
  if (lazySource !== undefined && width === 1 && height === 1) {
    // This is the size of the placeholder.
    width = height = undefined;
  }
  const styleSize = attributes.style
    ? parseSize(STYLE_SIZE.exec(attributes.style)?.[1])
    : undefined;
  const caption = selectText(attributes.alt);
  // Older sites draw their menus as flat pictures of text, which nothing else can replace.
  const isButton =
    href !== undefined &&
    caption === '' &&
    (width ?? 0) > MAX_ICON_SIZE &&
    (height ?? 0) >= MIN_BUTTON_HEIGHT;
  const isIcon =
    isIconSize(width) ||
    isIconSize(height) ||
    isIconSize(styleSize) ||
    attributes.class?.includes('avatar');
  if (isIcon && !isButton) {
    return null;
  }
  const source = (lazySource ?? attributes.src ?? '').trim();
  const sourceSet = pictureSourceSet ?? getSourceSet(attributes);
  const hasSource = isDrawableSource(source);
  const hasDescription =
    href === undefined && caption.length >= MIN_DESCRIPTION_LENGTH;
  if (!hasSource && sourceSet === undefined && !hasDescription) {
    return null;
  }
  return {
    kind: 'image',
    source: hasSource ? source : '',
    sourceSet,
    width,
    height,
    caption,
    isCaptionVisible: false,
    href,
  };
}

/** Whether `image` could be an analytics request. Its position has to confirm that. */
export function resemblesBeacon({
  source,
  sourceSet,
  caption,
  width,
}: ImageBlock): boolean {
  const isDescribed = caption !== '' || (sourceSet ?? width) !== undefined;
  return (
    !isDescribed && !isInlineImageUrl(source) && !PHOTO_EXTENSION.test(source)
  );
}

function getLazySource(attributes: Attributes): string | undefined {
  const name = LAZY_SOURCE_ATTRIBUTES.find(candidate => attributes[candidate]);
  const source = name === undefined ? undefined : attributes[name];
  // Some scripts keep JSON there.
  return source?.startsWith('{') ? undefined : source;
}

function isDrawableSource(source: string): boolean {
  if (source.startsWith('data:')) {
    return source.length >= MIN_DATA_URL_LENGTH && isInlineImageUrl(source);
  }
  const [path] = source.split('?', 1);
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return (
    source !== '' && isWebReference(source) && !DECORATIVE_FILE.test(fileName)
  );
}

function isIconSize(size: number | undefined): boolean {
  return size !== undefined && size <= MAX_ICON_SIZE;
}

/** A percentage says nothing about the image, so it gives undefined. */
function parseSize(value: string | undefined): number | undefined {
  if (value === undefined || value.endsWith('%')) {
    return undefined;
  }
  const size = parseInt(value, 10);
  return size >= 0 && Number.isFinite(size) ? size : undefined;
}
