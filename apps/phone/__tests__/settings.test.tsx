import { screen } from '@testing-library/react-native';
import { selectSettings } from '../../../src/settings/settingsSelectors';
import { SEARCH_PROVIDERS } from '../../../src/url/searchProviders';
import {
  getButton,
  openSection,
  pressButton,
  pressElement,
  renderPhoneApp,
} from './support/renderPhoneApp';

jest.useFakeTimers();

async function renderSettings() {
  const phone = await renderPhoneApp();
  await openSection('Settings');
  return phone;
}

it.each([
  ['radio', 'System', { keyboard: 'system' }],
  ['radio', 'Top favourite', { complicationTarget: 'topFavorite' }],
  ['radio', 'Largest', { textScale: 1.4 }],
  ['switch', 'Save history', { historyEnabled: false }],
  ['switch', 'Load images', { imagesEnabled: false }],
])(
  'stores the change of the %s named %s',
  async (role, name, expectedSettings) => {
    const { readStoredState } = await renderSettings();
    await pressElement(screen.getByRole(role, { name }));
    expect(selectSettings(await readStoredState())).toMatchObject(
      expectedSettings,
    );
  },
);

it('explains a top favourite target without a favourite', async () => {
  await renderSettings();
  await pressElement(screen.getByRole('radio', { name: 'Top favourite' }));
  expect(
    screen.getByText('No favourite yet, so it opens the app.'),
  ).toBeOnTheScreen();
});

it('lists every provider and checks the current one', async () => {
  await renderSettings();
  await pressButton('Search with, DuckDuckGo');
  expect(screen.getAllByRole('radio')).toHaveLength(SEARCH_PROVIDERS.length);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'DuckDuckGo',
  );
});

it('returns to Settings with the picked provider', async () => {
  await renderSettings();
  await pressButton(/^Search with/);
  await pressElement(screen.getByLabelText('Bing'));
  expect(getButton('Search with, Bing')).toBeOnTheScreen();
});

it('says on the Privacy screen who can read synced data', async () => {
  await renderSettings();
  await pressButton('Privacy');
  expect(
    screen.getByText(/the owner of the Firebase project .* can read it/),
  ).toBeOnTheScreen();
});
