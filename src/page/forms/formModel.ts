export type FormMethod = 'get' | 'post';

interface FieldBase {
  /** Unique within the page. */
  id: number;
  /** An index into `ParsedPage.forms`. */
  formIndex: number;
  /** A field with an empty name is not submitted. */
  name: string;
  /** Empty when the page gives none. */
  label: string;
}

export interface HiddenField extends FieldBase {
  kind: 'hidden';
  value: string;
}

export interface TextField extends FieldBase {
  kind: 'text';
  inputKind: 'text' | 'email' | 'password';
  value: string;
}

export interface ToggleField extends FieldBase {
  kind: 'checkbox' | 'radio';
  value: string;
  isChecked: boolean;
}

export interface SelectOption {
  label: string;
  value: string;
}

export interface SelectField extends FieldBase {
  kind: 'select';
  /** Never empty. */
  options: SelectOption[];
  selectedIndex: number;
}

export interface SubmitField extends FieldBase {
  kind: 'submit';
  value: string;
  /** An image button submits click coordinates instead of `value`. */
  isImage?: boolean;
  /** `formaction` and `formmethod`, which override the form's own. */
  action?: string;
  method?: FormMethod;
}

export type FormField =
  HiddenField | TextField | ToggleField | SelectField | SubmitField;

export interface PageForm {
  /** As written in the page. Empty means the page's own URL. */
  action: string;
  method: FormMethod;
  /** The first label of `accept-charset`, which overrides the page's encoding. */
  encoding?: string;
  /** In document order. */
  fields: FormField[];
}

/** The user's changed copies of a page's fields, by `id`. */
export type FormEdits = Readonly<Record<number, FormField | undefined>>;
