import { parseWebUrl } from '../../url/webUrl';
import type { ParsedPage } from '../pageModel';
import type { PageRequest } from '../session/fetchDocument';
import { encodeEntries, type FormEntry } from './encodeEntries';
import { getEditedField, getSubmittedValue } from './formEdits';
import type { FormEdits, FormField, SubmitField } from './formModel';

/** Returns null when the form's action is not an http or https URL. */
export function createSubmission(
  page: ParsedPage,
  edits: FormEdits,
  submitter: SubmitField,
): PageRequest | null {
  const form = page.forms[submitter.formIndex];
  const action = submitter.action ?? form.action;
  const url = parseWebUrl(action || page.url, page.baseUrl);
  if (url === null) {
    return null;
  }
  const entries = form.fields.flatMap(field =>
    getEntries(getEditedField(field, edits), submitter),
  );
  const encodedEntries = encodeEntries(entries, form.encoding ?? page.encoding);
  if ((submitter.method ?? form.method) === 'post') {
    return { url: url.href, formBody: encodedEntries };
  }
  url.search = encodedEntries;
  return { url: url.href };
}

/**
 * The button that confirming the text of `field` presses, as Enter does in a
 * search box. Null when the form has further fields to fill in.
 */
export function findImplicitSubmitter(
  page: ParsedPage,
  field: FormField,
): SubmitField | null {
  const { fields } = page.forms[field.formIndex];
  const isOnlyInput = fields.every(
    ({ id, kind }) => id === field.id || kind === 'hidden' || kind === 'submit',
  );
  const submitters = fields.filter(other => other.kind === 'submit');
  return isOnlyInput && submitters.length === 1 ? submitters[0] : null;
}

function getEntries(field: FormField, submitter: SubmitField): FormEntry[] {
  const { id, name } = field;
  if (name === '') {
    return [];
  }
  if (id === submitter.id) {
    return submitter.isImage
      ? [
          [`${name}.x`, '0'],
          [`${name}.y`, '0'],
        ]
      : [[name, submitter.value]];
  }
  const value = getSubmittedValue(field);
  return value === null ? [] : [[name, value.replace(/\r\n?|\n/g, '\r\n')]];
}
