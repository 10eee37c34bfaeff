import { useState } from 'react';
import { useShowToast } from '../../../../../../src/components/shared/Toast';
import { strings } from '../../../../../../src/localization/strings';
import {
  createSubmission,
  findImplicitSubmitter,
} from '../../../../../../src/page/forms/createSubmission';
import { applyFieldEdit } from '../../../../../../src/page/forms/formEdits';
import type {
  FormEdits,
  FormField,
  SelectField,
  SubmitField,
  TextField,
} from '../../../../../../src/page/forms/formModel';
import type { ParsedPage } from '../../../../../../src/page/pageModel';
import type { PageRequest } from '../../../../../../src/page/session/fetchDocument';
import { useTextEntry } from '../../keyboard/useTextEntry';

export interface FormActions {
  /** The select field whose options show. */
  openSelectId: number | null;
  toggleSelect(field: SelectField): void;
  chooseOption(field: SelectField, optionIndex: number): void;
  editField(editedField: FormField): void;
  enterText(field: TextField, label: string): void;
  submitForm(submitter: SubmitField): void;
}

interface FormOptions {
  page: ParsedPage;
  formEdits: FormEdits;
  onEdit(formEdits: FormEdits): void;
  onSubmit(request: PageRequest): void;
}

export function useFormActions({
  page,
  formEdits,
  onEdit,
  onSubmit,
}: FormOptions): FormActions {
  const openTextEntry = useTextEntry();
  const showToast = useShowToast();
  const [openSelectId, setOpenSelectId] = useState<number | null>(null);

  function editField(editedField: FormField): FormEdits {
    const nextEdits = applyFieldEdit(page, formEdits, editedField);
    onEdit(nextEdits);
    return nextEdits;
  }

  function submitForm(submitter: SubmitField, edits = formEdits): void {
    const submission = createSubmission(page, edits, submitter);
    if (submission === null) {
      showToast({ message: strings.browser.unsupportedForm });
    } else {
      onSubmit(submission);
    }
  }

  function enterText(field: TextField, label: string): void {
    openTextEntry({
      kind: field.inputKind,
      label,
      initialText: field.value,
      onSubmit(value) {
        const nextEdits = editField({ ...field, value });
        const submitter = findImplicitSubmitter(page, field);
        if (submitter !== null) {
          submitForm(submitter, nextEdits);
        }
      },
    });
  }

  return {
    openSelectId,
    toggleSelect: ({ id }) => setOpenSelectId(id === openSelectId ? null : id),
    chooseOption(field, selectedIndex) {
      editField({ ...field, selectedIndex });
      setOpenSelectId(null);
    },
    editField,
    enterText,
    submitForm,
  };
}
