import type { Attributes } from '../html/readHtml';
import type { PageBlock } from '../pageModel';
import { hasLink, joinBlockText } from './blockText';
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
  if (state.isInNoscript && resemblesBeacon(image)) {
    return;
  }
  writer.endTextBlock();
  const previousBlock = writer.blocks.at(-1);
  if (previousBlock?.kind === 'image') {
    const isFallback =
      state.isInNoscript && previousBlock.caption === image.caption;
    if (
      isFallback ||
      (image.source !== '' && previousBlock.source === image.source)
    ) {
      writer.discardedBlocks.add(previousBlock);
    }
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

function openFigure(state: BuildState): CloseHandler {
  const { writer, figure: outerFigure } = state;
  const figure = { captionBlocks: [] as PageBlock[] };
  const start = writer.blocks.length;
  state.figure = figure;
  return () => {
    state.figure = outerFigure;
    const { captionBlocks } = figure;
    // A caption with links stays a block of its own, since it may be a headline.
    if (captionBlocks.length === 0 || captionBlocks.some(hasLink)) {
      return;
    }
    const image = writer.blocks
      .slice(start)
      .filter(block => block.kind === 'image')
      .pop();
    const caption = joinBlockText(captionBlocks);
    if (image !== undefined && !image.isCaptionVisible && caption !== '') {
      image.caption = caption;
      image.isCaptionVisible = true;
      captionBlocks
        .filter(block => 'spans' in block)
        .forEach(block => writer.discardedBlocks.add(block));
    }
  };
}

function openFigureCaption({ writer, figure }: BuildState): CloseHandler {
  const start = writer.blocks.length;
  writer.format = { ...writer.format, kind: 'note' };
  return () => {
    if (figure !== null) {
      figure.captionBlocks = writer.blocks.slice(start);
    }
  };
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
  figure: openFigure,
  figcaption: openFigureCaption,
  noscript: openNoscript,
};
