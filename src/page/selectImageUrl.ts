import { normalizeUrl } from '../url/webUrl';
import { isInlineImageUrl } from './blocks/createImageBlock';
import type { ImageBlock } from './pageModel';

interface Candidate {
  source: string;
  pixelWidth: number;
}

/** A URL may contain commas, but not end in one. Its descriptor is optional. */
const SOURCE_SET_ENTRY = /([^\s,](?:\S*[^\s,])?)(?:\s+([\d.]+)([wx])[^,]*)?/g;

/**
 * The URL of the smallest source that is at least `targetPixelWidth` wide, or
 * of the largest when none is. Null when the image cannot be loaded.
 */
export function selectImageUrl(
  image: ImageBlock,
  baseUrl: string,
  targetPixelWidth: number,
): string | null {
  const candidates = getCandidates(image, targetPixelWidth).sort(
    (a, b) => a.pixelWidth - b.pixelWidth,
  );
  const candidate =
    candidates.find(({ pixelWidth }) => pixelWidth >= targetPixelWidth) ??
    candidates.at(-1);
  const source = candidate?.source ?? image.source;
  if (source === '') {
    return null;
  }
  return isInlineImageUrl(source) ? source : normalizeUrl(source, baseUrl);
}

function getCandidates(
  image: ImageBlock,
  targetPixelWidth: number,
): Candidate[] {
  // An image of unknown size is assumed to fill a watch screen at density 1.
  const layoutWidth = image.width ?? targetPixelWidth;
  const entries = [...(image.sourceSet ?? '').matchAll(SOURCE_SET_ENTRY)];
  const candidates = entries.map(([, source, size = '1', unit]) => ({
    source,
    pixelWidth: unit === 'w' ? Number(size) : Number(size) * layoutWidth,
  }));
  // Beside density descriptors, `src` is the source for density 1.
  if (image.source !== '' && entries.every(([, , , unit]) => unit !== 'w')) {
    candidates.push({ source: image.source, pixelWidth: layoutWidth });
  }
  return candidates;
}
