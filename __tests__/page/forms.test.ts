import {
  createSubmission,
  findImplicitSubmitter,
} from '../../src/page/forms/createSubmission';
import { applyFieldEdit } from '../../src/page/forms/formEdits';
import { getTexts, parse } from './pageFixtures';

function getFields(page) {
  return page.blocks
    .filter(block => block.kind === 'field')
    .map(block => block.field);
}

function submit(page, edits = {}) {
  return createSubmission(
    page,
    edits,
    getFields(page).find(field => field.kind === 'submit'),
  );
}

function parsePostForm(controls) {
  return parse(
    `<form method="POST" action="/send">${controls}<input type="submit"></form>`,
  );
}

describe('the submitted entries', () => {
  it.each([
    ['<input name="a" value="é &amp; b">', 'a=%C3%A9+%26+b'],
    ['<input type="hidden" name="a" value="1">', 'a=1'],
    ['<div hidden><input name="a" value="1"></div>', 'a=1'],
    ['<input name="a" disabled><input value="1">', ''],
    [
      '<input type="checkbox" name="a" checked><input type="checkbox" name="b">',
      'a=on',
    ],
    [
      '<input type="radio" name="a" value="1"><input type="radio" name="a" value="2" checked>',
      'a=2',
    ],
    ['<select name="a"><option> One <option>Two</select>', 'a=One'],
    [
      '<select name="a"><optgroup><option>1<option value="2" selected>Two</optgroup></select>',
      'a=2',
    ],
    [
      '<select name="a" multiple><option selected>1<option>2<option selected>3</select>',
      'a=1&a=3',
    ],
    ['<textarea name="a">\n1\n2</textarea>', 'a=1%0D%0A2'],
    [
      '<button name="a" value="1">Go</button><button name="b">Stop</button>',
      'a=1',
    ],
    ['<input type="image" name="a" src="go.png">', 'a.x=0&a.y=0'],
  ])('of %s', (controls, formBody) => {
    expect(submit(parsePostForm(controls))).toEqual({
      url: 'https://example.org/send',
      formBody,
    });
  });

  it('include an edited text', () => {
    const page = parsePostForm('<input name="q" value="old">');
    const edits = applyFieldEdit(
      page,
      {},
      { ...getFields(page)[0], value: 'new' },
    );
    expect(submit(page, edits).formBody).toBe('q=new');
  });

  it('include only the last checked radio button of a group', () => {
    const page = parsePostForm(
      '<input type="radio" name="a" value="1" checked><input type="radio" name="a" value="2">',
    );
    const edits = applyFieldEdit(
      page,
      {},
      { ...getFields(page)[1], isChecked: true },
    );
    expect(submit(page, edits).formBody).toBe('a=2');
  });

  it('include a control that names its form', () => {
    const page = parse(
      '<input form="f" name="a" value="1"><form id="f" method="post"><button>Go</button></form>',
    );
    expect(submit(page).formBody).toBe('a=1');
  });
});

describe('the request', () => {
  it.each([
    ['<form action="/find?old=1">', 'https://example.org/find?q=tide'],
    [
      '<base href="/docs/"><form action="find">',
      'https://example.org/docs/find?q=tide',
    ],
    [
      '<base href="/docs/"><form>',
      'https://example.org/news/today.html?q=tide',
    ],
    [
      '<form method="post"><button formaction="/b" formmethod="get">Go</button>',
      'https://example.org/b?q=tide',
    ],
  ])('of %s is a GET of %s', (start, url) => {
    expect(
      submit(parse(`${start}<input name="q" value="tide"></form>`)),
    ).toEqual({ url });
  });

  it('is null for an action with another scheme', () => {
    expect(
      submit(
        parse('<form action="mailto:a@example.org"><input name="q"></form>'),
      ),
    ).toBeNull();
  });
});

describe('field blocks', () => {
  it.each([
    '<label for="a">Port</label><input id="a">',
    '<input id="a"><label for="a">Port</label>',
    '<label>Port <input></label>',
    '<input placeholder="Port">',
    '<input type="checkbox"> Port',
    '<button><b>Port</b></button>',
  ])('take their label from %s', controls => {
    expect(getFields(parsePostForm(controls))[0].label).toBe('Port');
  });

  it('do not repeat their label as text', () => {
    expect(getTexts(parsePostForm('<label>Port <input></label>'))).toEqual([]);
  });

  it.each([
    ['search', 'text'],
    ['email', 'email'],
    ['PASSWORD', 'password'],
  ])('of type %s have the input kind %s', (type, inputKind) => {
    expect(
      getFields(parsePostForm(`<input type="${type}">`))[0].inputKind,
    ).toBe(inputKind);
  });

  it('gain a submit button when the form has none', () => {
    expect(
      getFields(parse('<form><input name="q"></form>')).map(
        field => field.kind,
      ),
    ).toEqual(['text', 'submit']);
  });

  it('are absent for controls outside a form', () => {
    expect(parse('<input><select><option>a</select>').blocks).toEqual([]);
  });
});

describe('findImplicitSubmitter', () => {
  it('finds the button of a search box', () => {
    const page = parsePostForm(
      '<input name="q"><input type="hidden" name="a">',
    );
    const [field, submitter] = getFields(page);
    expect(findImplicitSubmitter(page, field)).toBe(submitter);
  });

  it('finds none while other fields remain', () => {
    const page = parsePostForm('<input name="a"><input name="b">');
    expect(findImplicitSubmitter(page, getFields(page)[0])).toBeNull();
  });
});
