import { FORM_HANDLERS } from '../forms/formHandlers';
import { isCaptionElement } from '../html/classNames';
import { BLOCK_ELEMENTS, UNRENDERED_ELEMENTS } from '../html/elementNames';
import { isHiddenElement } from '../html/isHiddenElement';
import type { Attributes, HtmlListener } from '../html/readHtml';
import { attachCaption } from './attachCaption';
import {
  createBuildState,
  type CloseHandler,
  type ElementHandler,
} from './buildState';
import { HiddenContentFinder } from './HiddenContentFinder';
import { IMAGE_HANDLERS } from './imageHandlers';
import { LIST_HANDLERS } from './listHandlers';
import { METADATA_HANDLERS } from './metadataHandlers';
import { TABLE_HANDLERS } from './tableHandlers';
import { TEXT_HANDLERS } from './textHandlers';

/** Hidden form controls are still submitted, and metadata is never visible. */
const HIDDEN_HANDLERS = new Map<string, ElementHandler>(
  Object.entries({ ...FORM_HANDLERS, ...METADATA_HANDLERS }),
);

const VISIBLE_HANDLERS = new Map<string, ElementHandler>([
  ...HIDDEN_HANDLERS,
  ...Object.entries({
    ...TEXT_HANDLERS,
    ...LIST_HANDLERS,
    ...IMAGE_HANDLERS,
    ...TABLE_HANDLERS,
  }),
]);

/** Turns a document into blocks in one pass, without building a tree. */
export class BlockBuilder implements HtmlListener {
  readonly state = createBuildState();
  readonly hiddenContent = new HiddenContentFinder();
  private elementIndex = -1;
  /** One entry for each open element. */
  private readonly closeHandlers: (CloseHandler | void)[] = [];
  /** The number of open elements from the outermost unrendered one inward. */
  private unrenderedDepth = 0;

  openElement(name: string, attributes: Attributes): void {
    const { state } = this;
    this.elementIndex++;
    if (this.unrenderedDepth > 0 || UNRENDERED_ELEMENTS.has(name)) {
      this.unrenderedDepth++;
      state.metadata.hasScript ||= name === 'script';
      if (
        name === 'iframe' &&
        !state.isHidden &&
        !state.isInNoscript &&
        !isHiddenElement(name, attributes)
      ) {
        state.metadata.inlineFrame ??= attributes;
      }
    } else if (
      state.isHidden ||
      state.textCapture !== null ||
      isHiddenElement(name, attributes)
    ) {
      this.closeHandlers.push(this.openHiddenElement(name, attributes));
    } else if (BLOCK_ELEMENTS.has(name)) {
      this.closeHandlers.push(this.openBlockElement(name, attributes));
    } else {
      state.writer.isAfterTag = true;
      if (attributes.id !== undefined) {
        state.writer.addAnchor(attributes.id);
      }
      this.closeHandlers.push(VISIBLE_HANDLERS.get(name)?.(state, attributes));
    }
  }

  addText(text: string): void {
    const { state } = this;
    if (this.unrenderedDepth > 0) {
      return;
    }
    if (state.textCapture !== null) {
      state.textCapture.text += text;
    } else if (state.isHidden) {
      this.hiddenContent.addText(text);
      state.iconLabel ||= text.trim();
    } else {
      state.writer.addText(text);
    }
  }

  closeElement(): void {
    if (this.unrenderedDepth > 0) {
      this.unrenderedDepth--;
    } else {
      this.closeHandlers.pop()?.();
      this.state.writer.isAfterTag = true;
    }
  }

  private openHiddenElement(
    name: string,
    attributes: Attributes,
  ): CloseHandler | void {
    const { state, hiddenContent } = this;
    if (state.isHidden) {
      hiddenContent.addElementName(name);
      return HIDDEN_HANDLERS.get(name)?.(state, attributes);
    }
    state.isHidden = true;
    hiddenContent.startElement(this.elementIndex);
    hiddenContent.addElementName(name);
    const onClose = HIDDEN_HANDLERS.get(name)?.(state, attributes);
    return () => {
      onClose?.();
      state.isHidden = false;
      hiddenContent.endElement();
    };
  }

  private openBlockElement(name: string, attributes: Attributes): CloseHandler {
    const { state } = this;
    const { writer } = state;
    writer.endTextBlock();
    const start = writer.blocks.length;
    const { format, style, direction } = writer;
    if (attributes.id !== undefined) {
      writer.addAnchor(attributes.id);
    }
    if (attributes.dir !== undefined) {
      writer.direction = attributes.dir.toLowerCase();
    }
    const onClose = VISIBLE_HANDLERS.get(name)?.(state, attributes);
    return () => {
      writer.endTextBlock();
      onClose?.();
      writer.format = format;
      writer.style = style;
      writer.direction = direction;
      const end = writer.blocks.length;
      if (end > start) {
        state.containers.push({ name, attributes, start, end });
        if (isCaptionElement(name, attributes)) {
          attachCaption(writer, start, name === 'figcaption');
        }
      }
    };
  }
}
