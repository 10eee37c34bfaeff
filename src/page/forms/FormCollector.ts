import { getBlockText, hasLink, joinBlockText } from '../blocks/blockText';
import type { BlockWriter } from '../blocks/BlockWriter';
import type { BlockRange } from '../blocks/buildState';
import type { Attributes } from '../html/readHtml';
import { selectText } from '../html/text';
import type { FieldBlock } from '../pageModel';
import type {
  FormField,
  FormMethod,
  PageForm,
  SelectOption,
} from './formModel';

type FieldIdentity = Pick<FormField, 'id' | 'formIndex' | 'name' | 'label'>;

export interface SelectableOption extends SelectOption {
  isSelected: boolean;
}

interface Label extends BlockRange {
  /** The `for` attribute. Without one, a label names the field inside it. */
  targetId: string | undefined;
}

const MAX_IMPLIED_LABEL_LENGTH = 60;

export function parseMethod(method: string | undefined): FormMethod {
  return method?.toLowerCase() === 'post' ? 'post' : 'get';
}

/** Collects a document's forms, and writes a block for each visible field. */
export class FormCollector {
  readonly forms: PageForm[] = [];
  /** The options read so far of the open `<select>`. */
  openOptions: SelectableOption[] | null = null;

  private readonly writer: BlockWriter;
  private readonly formIndexesById = new Map<string, number>();
  private readonly awaitedFormIds = new Set<string>();
  private readonly fieldsByElementId = new Map<string, FormField>();
  private readonly labels: Label[] = [];
  private readonly toggleBlockIndexes: number[] = [];
  private openFormIndex: number | null = null;
  private fieldCount = 0;
  private hasVisibleInput = false;

  constructor(writer: BlockWriter) {
    this.writer = writer;
  }

  openForm(attributes: Attributes): void {
    const { id = '', action, method } = attributes;
    this.openFormIndex = this.awaitedFormIds.delete(id)
      ? this.getFormIndex(id)
      : this.createForm(id);
    const form = this.forms[this.openFormIndex];
    form.action = action?.trim() ?? '';
    form.method = parseMethod(method);
    form.encoding = attributes['accept-charset']?.match(/[^\s,]+/)?.[0];
    this.hasVisibleInput = false;
  }

  /** A watch has no Enter key, so a form without a submit button gets one. */
  closeForm(): void {
    const identity = this.createIdentity({});
    if (
      identity !== null &&
      this.hasVisibleInput &&
      !this.forms[identity.formIndex].fields.some(
        ({ kind }) => kind === 'submit',
      )
    ) {
      this.addField({ ...identity, kind: 'submit', value: '' });
    }
    this.openFormIndex = null;
  }

  /** Returns null for a control that cannot be submitted without a script. */
  createIdentity(attributes: Attributes): FieldIdentity | null {
    const formIndex = attributes.form
      ? this.getFormIndex(attributes.form)
      : this.openFormIndex;
    if (formIndex === null || attributes.disabled !== undefined) {
      return null;
    }
    return {
      id: this.fieldCount++,
      formIndex,
      name: attributes.name ?? '',
      label: selectText(
        attributes['aria-label'],
        attributes.placeholder,
        attributes.title,
      ),
    };
  }

  addField(field: FormField, elementId?: string): void {
    this.forms[field.formIndex].fields.push(field);
    if (field.kind === 'hidden') {
      return;
    }
    this.writer.addBlock({ kind: 'field', field });
    this.hasVisibleInput = true;
    if (elementId) {
      this.fieldsByElementId.set(elementId, field);
    }
    if (field.kind === 'checkbox' || field.kind === 'radio') {
      this.toggleBlockIndexes.push(this.writer.blocks.length - 1);
    }
  }

  addLabel(label: Label): void {
    this.labels.push(label);
  }

  /** Moves label text into the fields. A label may come before or after its field. */
  applyLabels(): void {
    const { blocks, discardedBlocks } = this.writer;
    for (const { start, end, targetId } of this.labels) {
      const labelBlocks = blocks.slice(start, end);
      const textBlocks = labelBlocks.filter(block => 'spans' in block);
      const field =
        this.fieldsByElementId.get(targetId ?? '') ??
        labelBlocks.find((block): block is FieldBlock => block.kind === 'field')
          ?.field;
      if (field !== undefined && textBlocks.length > 0) {
        field.label = joinBlockText(textBlocks);
        textBlocks
          .filter(block => !hasLink(block))
          .forEach(block => discardedBlocks.add(block));
      }
    }
    this.toggleBlockIndexes.forEach(index => this.applyImpliedLabel(index));
  }

  /** Without a `<label>`, the text after a checkbox or radio button names it. */
  private applyImpliedLabel(fieldBlockIndex: number): void {
    const { blocks, discardedBlocks } = this.writer;
    const [fieldBlock, nextBlock] = blocks.slice(
      fieldBlockIndex,
      fieldBlockIndex + 2,
    );
    if (
      fieldBlock.kind !== 'field' ||
      fieldBlock.field.label !== '' ||
      nextBlock?.kind !== 'paragraph'
    ) {
      return;
    }
    const text = getBlockText(nextBlock);
    if (
      text.length <= MAX_IMPLIED_LABEL_LENGTH &&
      !hasLink(nextBlock) &&
      !discardedBlocks.has(nextBlock)
    ) {
      fieldBlock.field.label = text;
      discardedBlocks.add(nextBlock);
    }
  }

  /** A `form` attribute may name a form whose start tag is still to come. */
  private getFormIndex(id: string): number {
    const knownIndex = this.formIndexesById.get(id);
    if (knownIndex !== undefined) {
      return knownIndex;
    }
    this.awaitedFormIds.add(id);
    return this.createForm(id);
  }

  private createForm(id: string): number {
    const formIndex = this.forms.length;
    this.forms.push({ action: '', method: 'get', fields: [] });
    this.formIndexesById.set(id, formIndex);
    return formIndex;
  }
}
