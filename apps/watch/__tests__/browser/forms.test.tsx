import { screen } from '@testing-library/react-native';
import { submitText } from '../support/typeOnKeyboard';
import {
  advanceTime,
  pressButton,
  pressControl,
  queryButton,
} from '../support/watchActions';
import {
  openSheet,
  pressSheetButton,
  renderBrowser,
  START_URL,
  swipeRight,
} from './renderBrowser';

jest.useFakeTimers();

const NAME_FIELD = '<label>Name <input name="name"></label>';
const CHECKBOX =
  '<label><input type="checkbox" name="bike" value="yes">Bicycle</label>';

async function renderForm(fields: string, method = 'post') {
  const html = `<main><h1>Ferry</h1><form method="${method}" action="/send">${fields}<button>Send</button></form></main>`;
  const app = await renderBrowser({ pages: { '/': html, '/send': '<p>Sent' } });
  const getPostedBodies = () =>
    app.getPageRequests().flatMap(({ formBody }) => formBody ?? []);
  return { ...app, getPostedBodies };
}

it('submits a lone search box as soon as its text is entered', async () => {
  const { enterText, getPageRequests } = await renderForm(NAME_FIELD, 'get');
  await enterText('Name', 'rain boots');
  expect(getPageRequests()[1].url).toBe(`${START_URL}send?name=rain+boots`);
});

it('posts entered text with the hidden fields', async () => {
  const { enterText, getPostedBodies } = await renderForm(
    `<input type="hidden" name="id" value="7">${NAME_FIELD}${CHECKBOX}`,
  );
  await enterText('Name', 'Ada');
  await pressButton('Send');
  expect(getPostedBodies()).toEqual(['id=7&name=Ada']);
});

it('posts a checked checkbox', async () => {
  const { getPostedBodies } = await renderForm(CHECKBOX);
  await pressControl('checkbox', 'Bicycle');
  await pressButton('Send');
  expect(getPostedBodies()).toEqual(['bike=yes']);
});

it('checks one radio button of a group', async () => {
  await renderForm(
    '<label><input type="radio" name="t" value="1" checked>Single</label><label><input type="radio" name="t" value="2">Return</label>',
  );
  await pressControl('radio', 'Return');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Return',
  );
});

it('posts the chosen option of a select', async () => {
  const { getPostedBodies } = await renderForm(
    '<select name="time" aria-label="Time"><option>Early<option>Late</select>',
  );
  await pressButton('Time, Early');
  await pressControl('radio', 'Late');
  await pressButton('Send');
  expect(getPostedBodies()).toEqual(['time=Late']);
});

it('masks a password', async () => {
  await renderForm(
    `<label>Password <input type="password" name="p"></label>${CHECKBOX}`,
  );
  await pressButton('Password');
  await submitText('abc');
  await advanceTime(1000);
  expect(queryButton('Password, Entered')).toHaveTextContent(/••••/);
  expect(screen.queryByText('abc')).toBeNull();
});

it('keeps entered text after going back', async () => {
  const { enterText } = await renderForm(NAME_FIELD);
  await enterText('Name', 'Ada');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  await swipeRight();
  expect(queryButton('Name, Ada')).toBeOnTheScreen();
});

describe('reloading a POST', () => {
  async function reloadPost() {
    const app = await renderForm(CHECKBOX);
    await pressButton('Send');
    await pressSheetButton('Reload');
    return app;
  }

  it('resends only after confirmation', async () => {
    const { getPostedBodies } = await reloadPost();
    expect(getPostedBodies()).toHaveLength(1);
    await pressButton('Resend');
    expect(getPostedBodies()).toHaveLength(2);
  });

  it('keeps the result when the question is swiped away', async () => {
    await reloadPost();
    await swipeRight();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('does not take a second Reload as confirmation', async () => {
    await reloadPost();
    await openSheet();
    expect(queryButton('Reload')).toBeDisabled();
  });
});
