import { isShareLink } from '../html/isShareLink';
import type { Attributes } from '../html/readHtml';

import type { BuildState, CloseHandler, ElementHandler } from './buildState';
import {
  createImageBlock,
  getSourceSet,
  resemblesBeacon,
} from './createImageBlock';

const DRAWABLE_TYPE = /^image\/(?:png|jpe?g|gif|webp)$/i;

function addImage(state: BuildState, attributes: Attributes): void {
  const { writer } = state;
  if (attributes.class?.includes('emoji')) {
    writer.addText(attributes.alt ?? '');
    return;
  }
  const image = createImageBlock(attributes, state.pictureSourceSet);
  if (image === null) {
    state.iconLabel = attributes.alt;
    return;
  }
  if (
    isShareLink(writer.style.href) ||
    (state.isInNoscript && resemblesBeacon(image))
  ) {
    return;
  }
  writer.endTextBlock();
  const previousBlock = writer.blocks.at(-1);
  if (
    state.isInNoscript &&
    previousBlock?.kind === 'image' &&
    previousBlock.caption === image.caption
  ) {
    // The previous image is the lazy-loading twin of this one.
    writer.discardedBlocks.add(previousBlock);
  }
  image.href = writer.style.href;
  writer.addBlock(image);
}

function openPicture(state: BuildState): CloseHandler {
  return () => {
    state.pictureSourceSet = undefined;
  };
}

/** Takes the first source that a narrow screen matches, as browsers do. */
function readPictureSource(state: BuildState, attributes: Attributes): void {
  const { type, media } = attributes;
  if ((!type || DRAWABLE_TYPE.test(type)) && !media?.includes('min-')) {
    state.pictureSourceSet ??= getSourceSet(attributes);
  }
}

function openNoscript(state: BuildState): CloseHandler {
  const wasInNoscript = state.isInNoscript;
  state.isInNoscript = true;
  state.metadata.hasScript = true;
  return () => {
    state.isInNoscript = wasInNoscript;
  };
}

export const IMAGE_HANDLERS: Record<string, ElementHandler> = {
  img: addImage,
  'amp-img': addImage,
  picture: openPicture,
  source: readPictureSource,

  noscript: openNoscript,
};
