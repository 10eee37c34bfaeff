import { screen } from '@testing-library/react-native';
import { createBookmarkRecord } from '../../../__tests__/support/createRecords';
import { selectSettings } from '../../../src/settings/settingsSelectors';
import { renderWatchApp } from './support/renderWatchApp';
import {
  createSeed,
  pressButton,
  pressControl,
  queryButton,
} from './support/watchActions';

jest.useFakeTimers();

async function openSettings(options = {}) {
  const app = await renderWatchApp(options);
  await pressButton('Settings');
  return {
    ...app,
    readSettings: async () => selectSettings(await app.readStoredState()),
  };
}

describe('Settings', () => {
  it.each([
    ['Save history', { historyEnabled: false }],
    ['Load images', { imagesEnabled: false }],
  ])('turns off %s', async (name, expectedSettings) => {
    const { readSettings } = await openSettings();
    await pressControl('switch', name);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(await readSettings()).toMatchObject(expectedSettings);
  });

  it.each([
    ['Search with', 'Bing', { searchProviderId: 'bing' }],
    ['Keyboard', 'System', { keyboard: 'system' }],
    ['Watch face', 'Top favourite', { complicationTarget: 'topFavorite' }],
    ['Text size', 'Largest', { textScale: 1.4 }],
  ])('sets %s to %s', async (title, choice, expectedSettings) => {
    const { readSettings } = await openSettings();
    await pressButton(new RegExp(`^${title},`));
    await pressControl('radio', new RegExp(`^${choice}`));
    expect(queryButton(`${title}, ${choice}`)).toBeOnTheScreen();
    expect(await readSettings()).toMatchObject(expectedSettings);
  });

  it('marks the current choice', async () => {
    await openSettings();
    await pressButton(/^Text size/);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Medium',
    );
  });

  it.each([
    ['None yet', []],
    ['tides', [createBookmarkRecord('tides', { isFavorite: true })]],
  ])('describes the top favourite as "%s"', async (detail, bookmarks) => {
    await openSettings({ seedStore: createSeed({ bookmarks }) });
    await pressButton(/^Watch face/);
    expect(
      screen.getByRole('radio', { name: `Top favourite, ${detail}` }),
    ).toBeOnTheScreen();
  });
});

describe('the provider picker', () => {
  it('lists Google third on a watch with a WebView', async () => {
    await renderWatchApp({ services: { WebView: () => null } });
    await pressButton(/^Search with/);
    expect(screen.getAllByRole('radio')[2]).toHaveAccessibleName('Google');
  });

  it('skips to the next provider that needs no JavaScript on a watch without one', async () => {
    await renderWatchApp();
    await pressButton(/^Search with/);
    expect(screen.getAllByRole('radio')[2]).toHaveAccessibleName('Bing');
  });
});
