import {
  captureText,
  type BuildState,
  type CloseHandler,
  type ElementHandler,
} from '../blocks/buildState';
import type { Attributes } from '../html/readHtml';
import { collapseWhitespace, selectText } from '../html/text';
import { parseMethod, type SelectableOption } from './FormCollector';
import { getSubmittedValue } from './formEdits';
import type { FormField, SelectField, SubmitField } from './formModel';

/** These need a script or a file system. */
const UNSUPPORTED_INPUT_TYPES = new Set(['button', 'file', 'reset']);

function addInput(state: BuildState, attributes: Attributes): void {
  const type = attributes.type?.toLowerCase() ?? 'text';
  const identity = state.forms.createIdentity(attributes);
  if (identity === null || UNSUPPORTED_INPUT_TYPES.has(type)) {
    return;
  }
  const value = attributes.value ?? '';
  switch (type) {
    case 'hidden':
      return addField(
        state,
        { ...identity, kind: 'hidden', value },
        attributes,
      );
    case 'checkbox':
    case 'radio':
      return addField(
        state,
        {
          ...identity,
          kind: type,
          value: attributes.value ?? 'on',
          isChecked: attributes.checked !== undefined,
        },
        attributes,
      );
    case 'submit':
    case 'image':
      return addSubmitButton(
        state,
        attributes,
        selectText(value, attributes.alt),
      );
    default: {
      const inputKind = type === 'email' || type === 'password' ? type : 'text';
      return addField(
        state,
        { ...identity, kind: 'text', inputKind, value },
        attributes,
      );
    }
  }
}

function addSubmitButton(
  state: BuildState,
  attributes: Attributes,
  text: string,
): void {
  const identity = state.forms.createIdentity(attributes);
  if (identity === null) {
    return;
  }
  const { value = '', type, formaction, formmethod } = attributes;
  const field: SubmitField = {
    ...identity,
    kind: 'submit',
    label: text || identity.label,
    value,
    isImage: type?.toLowerCase() === 'image',
    action: formaction,
    method: formmethod === undefined ? undefined : parseMethod(formmethod),
  };
  addField(state, field, attributes);
}

function openButton(
  state: BuildState,
  attributes: Attributes,
): CloseHandler | void {
  const { format, style } = state.writer;
  const isSubmit = (attributes.type?.toLowerCase() ?? 'submit') === 'submit';
  if (isSubmit && state.forms.createIdentity(attributes) !== null) {
    return captureText(state, text =>
      addSubmitButton(state, attributes, collapseWhitespace(text)),
    );
  }
  // Other buttons need a script. Their text matters only in an accordion's heading or in a link.
  if (format.kind !== 'heading' && style.href === undefined) {
    return captureText(state, () => {});
  }
}

function openTextArea(state: BuildState, attributes: Attributes): CloseHandler {
  const identity = state.forms.createIdentity(attributes);
  return captureText(state, text => {
    if (identity !== null) {
      const value = text.replace(/^\r?\n/, '');
      addField(
        state,
        { ...identity, kind: 'text', inputKind: 'text', value },
        attributes,
      );
    }
  });
}

function openSelect(state: BuildState, attributes: Attributes): CloseHandler {
  const { forms } = state;
  const options: SelectableOption[] = [];
  forms.openOptions = options;
  return captureText(state, () => {
    forms.openOptions = null;
    if (attributes.multiple === undefined) {
      addSelect(state, attributes, options);
    } else {
      options.forEach(option => addOptionCheckbox(state, attributes, option));
    }
  });
}

function addSelect(
  state: BuildState,
  attributes: Attributes,
  options: SelectableOption[],
): void {
  const identity = state.forms.createIdentity(attributes);
  if (identity === null || options.length === 0) {
    return;
  }
  const field: SelectField = {
    ...identity,
    kind: 'select',
    options: options.map(({ label, value }) => ({ label, value })),
    selectedIndex: Math.max(
      0,
      options.map(option => option.isSelected).lastIndexOf(true),
    ),
  };
  addField(state, field, attributes);
}

/** A multiple choice submits the same entries as checkboxes that share a name. */
function addOptionCheckbox(
  state: BuildState,
  attributes: Attributes,
  { label, value, isSelected }: SelectableOption,
): void {
  const identity = state.forms.createIdentity(attributes);
  if (identity !== null) {
    addField(
      state,
      { ...identity, kind: 'checkbox', label, value, isChecked: isSelected },
      {},
    );
  }
}

function openOption(
  state: BuildState,
  { value, label, selected, disabled }: Attributes,
): CloseHandler {
  const isSelected = selected !== undefined;
  return captureText(state, rawText => {
    const text = collapseWhitespace(rawText);
    if (disabled === undefined || isSelected) {
      state.forms.openOptions?.push({
        label: label || text,
        value: value ?? text,
        isSelected,
      });
    }
  });
}

function openLabel(
  { writer, forms }: BuildState,
  attributes: Attributes,
): CloseHandler {
  const start = writer.blocks.length;
  return () =>
    forms.addLabel({
      start,
      end: writer.blocks.length,
      targetId: attributes.for,
    });
}

/** A field that the user cannot see still submits its value. */
function addField(
  { forms, isHidden }: BuildState,
  field: FormField,
  attributes: Attributes,
): void {
  if (!isHidden) {
    forms.addField(field, attributes.id);
    return;
  }
  const { id, formIndex, name, label } = field;
  const value = getSubmittedValue(field);
  if (value !== null) {
    forms.addField({ kind: 'hidden', id, formIndex, name, label, value });
  }
}

export const FORM_HANDLERS: Record<string, ElementHandler> = {
  form: ({ forms }, attributes) => {
    forms.openForm(attributes);
    return () => forms.closeForm();
  },
  input: addInput,
  button: openButton,
  textarea: openTextArea,
  select: openSelect,
  option: openOption,
  label: openLabel,
};
