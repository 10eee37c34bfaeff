import type { ImageBlock } from '../pageModel';
import type { ImageSize } from './pageState';

/** Reserved for an image whose proportions are unknown until it loads. */
const PLACEHOLDER_ASPECT_RATIO = 16 / 9;

/** The size at which to draw `image`: in proportion, within `maxSize`, never enlarged. */
export function getImageFrame(
  image: Pick<ImageBlock, 'width' | 'height'>,
  naturalSize: ImageSize | undefined,
  maxSize: ImageSize,
): ImageSize {
  const proportions = naturalSize ?? image;
  const aspectRatio =
    proportions.width && proportions.height
      ? proportions.width / proportions.height
      : PLACEHOLDER_ASPECT_RATIO;
  const preferredWidth =
    image.width ||
    (image.height && image.height * aspectRatio) ||
    naturalSize?.width ||
    Infinity;
  const width = Math.min(
    preferredWidth,
    maxSize.width,
    maxSize.height * aspectRatio,
  );
  return { width: Math.round(width), height: Math.round(width / aspectRatio) };
}
