import { fireEvent, screen } from '@testing-library/react-native';
import { COMPLICATION_LINK } from '../../../../src/services/complicationLink';
import { performAction } from '../support/watchActions';
import {
  openSheet,
  pressLink,
  renderBrowser,
  START_URL,
} from './renderBrowser';

jest.useFakeTimers();

const pages = {
  '/': '<p>Page A</p><p><a href="/b">To B</a></p>',
  '/b': '<p>Page B</p>',
};

/** Home lies under the browser, so its navigation only changes the route's params. */
function navigateFromHome(requestText: jest.Mock, url: string) {
  requestText.mockResolvedValueOnce(url);
  const button = screen.getByLabelText('Search or address', {
    includeHiddenElements: true,
  });
  return performAction(() => fireEvent.press(button));
}

it('loads a changed url param and closes the sheet', async () => {
  const { requestText } = await renderBrowser({ pages });
  await openSheet();
  await navigateFromHome(requestText, `${START_URL}b`);
  expect(screen.getByText('Page B')).toBeOnTheScreen();
});

it('loads the same url param again after the user has moved on', async () => {
  const { requestText } = await renderBrowser({ pages });
  await pressLink('To B');
  await navigateFromHome(requestText, START_URL);
  expect(screen.getByText('Page A')).toBeOnTheScreen();
});

it('refuses a synced URL that does not parse', async () => {
  const { device } = await renderBrowser({
    pages,
    settings: { complicationTarget: 'topFavorite' },
    favoriteUrl: 'https://bad host/',
  });
  await performAction(() => device.openDeepLink(COMPLICATION_LINK));
  expect(screen.getByText("That address isn't valid.")).toBeOnTheScreen();
});
