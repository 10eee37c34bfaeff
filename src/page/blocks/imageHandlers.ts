import { isShareLink } from '../html/isShareLink';
import type { Attributes } from '../html/readHtml';

import type { BuildState, CloseHandler, ElementHandler } from './buildState';
import {
  createImageBlock,
  getSourceSet,
  resemblesBeacon,
} from './createImageBlock';

/** Emoji and formulas stand inside a sentence, and their alternative text says the same. */
const TEXT_IMAGE_CLASS = /emoji|smiley|\b(?:math|latex)\b/;
const TEX_WRAPPER = /^\{\\(?:display|text)style (.*)\}$/;
const DRAWABLE_TYPE = /^image\/(?:png|jpe?g|gif|webp)$/i;

function addImage(state: BuildState, attributes: Attributes): void {
  const { writer } = state;
  if (
    attributes.class !== undefined &&
    TEXT_IMAGE_CLASS.test(attributes.class)
  ) {
    writer.addText((attributes.alt ?? '').replace(TEX_WRAPPER, '$1'));
    return;
  }
  const image = createImageBlock(
    attributes,
    state.pictureSourceSet,
    writer.style.href,
  );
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
    // The previous image is the lazy-loaded duplicate of this one.
    writer.discardedBlocks.add(previousBlock);
  }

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
