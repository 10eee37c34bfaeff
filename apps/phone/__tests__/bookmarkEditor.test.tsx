import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import {
  advanceTime,
  enterText,
  getButton,
  NEWS,
  pressButton,
  renderPhoneApp,
  TIDES,
} from './support/renderPhoneApp';

jest.useFakeTimers();

async function openEditor(buttonName: string | RegExp) {
  const phone = await renderPhoneApp({ bookmarks: [TIDES, NEWS] });
  await pressButton(buttonName);
  const readBookmarks = async () =>
    selectBookmarks(await phone.readStoredState());
  return { ...phone, readBookmarks };
}

async function saveFields(title: string, address: string) {
  await enterText('Title', title);
  await enterText('Address', address);
  await pressButton('Save');
}

it('saves an address without a scheme as https, and returns to the list', async () => {
  const { readBookmarks } = await openEditor('Add bookmark');
  await saveFields('Example', 'example.org');
  expect(getButton('Example, example.org')).toBeOnTheScreen();
  expect((await readBookmarks())[2].url).toBe('https://example.org/');
});

it('saves once when Done is pressed twice', async () => {
  const { storage } = await openEditor('Add bookmark');
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
  await saveFields('Example', 'example.org');
  await act(async () => {
    fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  });
  expect(screen.queryByText('Already saved')).toBeNull();
});

it.each([
  ['  ', 'example.org', 'Enter a title.'],
  ['Example', '', 'Enter an address.'],
  ['Example', 'rain boots', 'Enter a web address, such as example.org.'],
  [
    'Example',
    'ftp://example.org',
    'Use an address that starts with http or https.',
  ],
  ['Example', 'https://', "That address isn't valid."],
  ['Example', 'TIDES.example', 'Already saved'],
])(
  'refuses title %j with address %j',
  async (title, address, expectedError) => {
    const { readBookmarks } = await openEditor('Add bookmark');
    await saveFields(title, address);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await readBookmarks()).toHaveLength(2);
  },
);

it('refuses an address above the stored length', async () => {
  await openEditor('Add bookmark');
  await saveFields('Example', `example.org/${'a'.repeat(9000)}`);
  expect(screen.getByRole('alert')).toHaveTextContent(
    "This address can't be saved.",
  );
});

it('warns that a long title is cut', async () => {
  await openEditor('Add bookmark');
  await enterText('Title', 'a'.repeat(121));
  expect(
    screen.getByText('Only the first 120 characters are kept.'),
  ).toBeOnTheScreen();
});

it('renames a bookmark that keeps its address', async () => {
  const { readBookmarks } = await openEditor(/^Tide times/);
  await saveFields('Tides', TIDES.url);
  expect(await readBookmarks()).toMatchObject([
    { ...TIDES, title: 'Tides' },
    NEWS,
  ]);
});

it('requests no icon for an address that is being typed', async () => {
  const { http } = await openEditor(/^Tide times/);
  const sendRequest = jest.spyOn(http, 'sendRequest');
  await enterText('Address', 'https://typed.example');
  await advanceTime(1000);
  expect(sendRequest).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('typed') }),
  );
});

it('deletes an edited bookmark without a question, and offers Undo', async () => {
  const { readBookmarks } = await openEditor(/^Tide times/);
  await enterText('Title', 'Tides');
  await pressButton('Delete');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(await readBookmarks()).toMatchObject([NEWS]);
  expect(getButton('Undo')).toBeOnTheScreen();
});

it("opens the bookmark in the phone's browser", async () => {
  const { openInBrowser } = await openEditor(/^Tide times/);
  await pressButton('Open in browser');
  expect(openInBrowser).toHaveBeenCalledWith(TIDES.url);
});

it('stores a bookmark on Retry after a failed write', async () => {
  const { storage, readBookmarks } = await openEditor('Add bookmark');
  const setMany = jest
    .spyOn(storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  await saveFields('Example', 'example.org');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  setMany.mockRestore();
  await pressButton('Retry');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await readBookmarks()).toHaveLength(3);
});

describe('leaving', () => {
  it('asks nothing without edits', async () => {
    await openEditor(/^Tide times/);
    await pressButton('Back');
    expect(getButton('Add bookmark')).toBeOnTheScreen();
  });

  it('keeps the text after Keep editing', async () => {
    await openEditor(/^Tide times/);
    await enterText('Title', 'Tides');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tides');
  });

  it('drops the edits after Discard', async () => {
    await openEditor(/^Tide times/);
    await enterText('Title', 'Tides');
    await pressButton('Back');
    await pressButton('Discard');
    expect(getButton(/^Tide times/)).toBeOnTheScreen();
  });
});
