import { screen } from '@testing-library/react-native';
import { findButton, renderWatchApp } from './support/renderWatchApp';
import { submitText } from './support/typeOnKeyboard';
import {
  advanceTime,
  createSeed,
  getPageRequestUrls,
  pressButton,
  queryHeading,
} from './support/watchActions';

jest.useFakeTimers();

describe('Home', () => {
  it.each([
    ['Bookmarks', 'Bookmarks'],
    ['History', 'History'],
    ['Settings', 'Settings'],
    ['Search with DuckDuckGo', 'Search with'],
  ])('opens a screen from the button "%s"', async (buttonName, title) => {
    await renderWatchApp();
    await pressButton(buttonName);
    expect(queryHeading(title)).toBeOnTheScreen();
  });

  it('names the chosen search provider', async () => {
    await renderWatchApp({
      seedStore: createSeed({ settings: { searchProviderId: 'bing' } }),
    });
    expect(await findButton('Search with Bing')).toBeOnTheScreen();
  });

  it('loads a typed address', async () => {
    const { http } = await renderWatchApp();
    await pressButton('Search or address');
    await submitText('a.org');
    await advanceTime(500);
    expect(getPageRequestUrls(http)).toEqual(['https://a.org/']);
  });

  it('updates the clock at the start of a minute', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 10, 9, 58));
    await renderWatchApp();
    await advanceTime(2000);
    expect(screen.getByText('10:10')).toBeOnTheScreen();
  });
});
