import type { ParsedPage } from '../pageModel';
import type { FormEdits, FormField } from './formModel';

export function getEditedField<Field extends FormField>(
  field: Field,
  edits: FormEdits,
): Field {
  return { ...field, ...edits[field.id] };
}

/** Records `editedField`. Checking a radio button unchecks the rest of its group. */
export function applyFieldEdit(
  page: ParsedPage,
  edits: FormEdits,
  editedField: FormField,
): FormEdits {
  const nextEdits = { ...edits };
  if (editedField.kind === 'radio' && editedField.isChecked) {
    for (const field of page.forms[editedField.formIndex].fields) {
      if (field.kind === 'radio' && field.name === editedField.name) {
        nextEdits[field.id] = { ...field, isChecked: false };
      }
    }
  }
  nextEdits[editedField.id] = editedField;
  return nextEdits;
}

/** What `field` sends when another field is the submitter. Null when it sends nothing. */
export function getSubmittedValue(field: FormField): string | null {
  switch (field.kind) {
    case 'hidden':
    case 'text':
      return field.value;
    case 'checkbox':
    case 'radio':
      return field.isChecked ? field.value : null;
    case 'select':
      return field.options[field.selectedIndex].value;
    case 'submit':
      return null;
  }
}
