import { createSubmission } from '../../src/page/forms/createSubmission';
import { readResponse } from '../../src/page/readResponse';
import { PAGE_URL } from './pageFixtures';

function submitText(text, charset, formAttributes = '') {
  const { page } = readResponse({
    url: PAGE_URL,
    status: 200,
    contentType: `text/html; charset=${charset}`,
    bytes: Buffer.from(
      `<form method="post" ${formAttributes}><input name="q"></form>`,
    ),
  });
  const [field, submitter] = page.forms[0].fields;
  const edits = { [field.id]: { ...field, value: text } };
  return createSubmission(page, edits, submitter).formBody;
}

it.each([
  ['utf-8', 'é &~', 'q=%C3%A9+%26%7E'],
  ['iso-8859-1', 'é', 'q=%E9'],
  ['iso-8859-1', '潮', 'q=%26%2328526%3B'],
  ['shift_jis', '潮', 'q=%92%AA'],
])(
  'a %s page submits %s in its own encoding',
  (charset, text, expectedBody) => {
    expect(submitText(text, charset)).toBe(expectedBody);
  },
);

it.each(['utf-8', 'utf-16', 'nonsense'])(
  'accept-charset="%s" submits UTF-8',
  label => {
    expect(submitText('é', 'iso-8859-1', `accept-charset="${label}"`)).toBe(
      'q=%C3%A9',
    );
  },
);
