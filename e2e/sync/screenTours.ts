import type { Locator } from '@playwright/test';
import { getHeading, openSection } from '../phone/phoneActions';
import {
  expect,
  type DeviceOptions,
  type Phone,
  type Watch,
} from '../support/fixtures';
import {
  enterAddress,
  openSheet,
  scrollUntilMounted,
  tapSheetButton,
} from '../support/openBrowser';
import { getKey, typeOnKeyboard } from '../support/typeOnKeyboard';
import {
  createAccount,
  signInOnPhone,
  submitWatchSignIn,
  SYSTEM_KEYBOARD,
} from './accountActions';

/** Called once on each screen of a tour. */
export type ScreenVisitor = (screenName: string) => Promise<void>;

/** The storage that a tour starts from. */
export const TOUR_SEED: DeviceOptions = {
  ...SYSTEM_KEYBOARD,
  hasSeenLoginTip: false,
  bookmarks: [
    { url: 'https://tides.example/', title: 'Tide times', isFavorite: true },
  ],
  history: [{ url: 'https://news.example/lighthouse', title: 'Lighthouse' }],
};

/** The returned function first waits for `marker`, which only that screen shows. */
function waitBeforeVisit(visitScreen: ScreenVisitor) {
  return async (screenName: string, marker: Locator): Promise<void> => {
    await expect(marker, screenName).toBeVisible();
    await visitScreen(screenName);
  };
}

export async function tourWatch(
  watch: Watch,
  visitScreen: ScreenVisitor,
): Promise<void> {
  const visit = waitBeforeVisit(visitScreen);

  async function visitAndReturn(
    buttonName: string | RegExp,
    marker: Locator,
  ): Promise<void> {
    await watch.tapButton(buttonName);
    await visit(`Opened by ${buttonName}`, marker);
    await watch.pressBackButton();
    await expect(marker).toBeHidden();
  }

  const selectedChoice = watch.page.getByRole('radio', { checked: true });
  await visit('Home', watch.getButton('Search or address'));
  await visitAndReturn(/^Search with/, selectedChoice);

  await watch.tapButton('Bookmarks');
  await watch.swipe('left', watch.getButton(/^Tide times/));
  await visit('Bookmarks', watch.getButton('Delete'));
  await watch.pressBackButton();

  await watch.tapButton('History');
  await visit('History', watch.getButton('Clear all'));
  await visitAndReturn('Clear all', watch.getButton('Cancel'));
  await watch.pressBackButton();

  const articleHeading = watch.page.getByRole('heading', {
    name: /^Why tides/,
  });
  await enterAddress(watch, 'example.org');
  await visit('Login tip', watch.getButton(/Got it$/));
  await watch.tapButton(/Got it$/);
  await visit('Page', articleHeading);
  await openSheet(watch);
  await visit('Action sheet', watch.getButton('Reader mode'));
  await watch.tapButton('Reader mode');
  await visit('Reader mode', articleHeading);
  await tapSheetButton(watch, 'Close');

  await enterAddress(watch, 'form.example');
  await scrollUntilMounted(watch, watch.getButton('Book'));
  await visitScreen('Form');
  await tapSheetButton(watch, 'Close');

  await enterAddress(watch, 'rain boots');
  await visit('Search results', watch.getText('Sample results'));
  await tapSheetButton(watch, 'Close');

  await enterAddress(watch, 'unknown.example');
  await visit('Load failure', watch.getButton('Retry'));
  await tapSheetButton(watch, 'Close');

  await watch.tapButton('Settings');
  await visit('Settings', watch.getButton(/^Keyboard/));
  await visitAndReturn(/^Keyboard/, selectedChoice);
  await visitAndReturn(/^Watch face/, selectedChoice);
  await visitAndReturn(/^Text size/, selectedChoice);

  await watch.tapButton(/^Account/);
  await visit('Account without sign-in', watch.getButton('Sign in'));
  await watch.tapButton('Sign in');
  await visit('Sign in', watch.getButton(/^Password/));
  await watch.tapButton(/^Password/);
  await visit('Password keyboard', getKey(watch, 'q'));
  await watch.pressBackButton();
  await expect(watch.getButton(/^Password/)).toBeVisible();
  await watch.pressBackButton();
  await submitWatchSignIn(watch, await createAccount());
  await visitScreen('Account');
  await visitAndReturn('Sign out', watch.getButton('Cancel'));
  await watch.pressBackButton();

  await watch.tapButton(/^Keyboard/);
  await watch.tap(watch.page.getByRole('radio', { name: /^Custom/ }));
  await expect(watch.getButton('Keyboard, Custom')).toBeVisible();
  await watch.pressBackButton();
  await watch.tapButton('Search or address');
  await typeOnKeyboard(watch, 'ti');
  await visit('Keyboard with completions', watch.getButton(/tides\.example/));
  await watch.touchDown(getKey(watch, 'o'));
  await visit('Accents', watch.page.getByTestId('variant-panel'));
}

export async function tourPhone(
  phone: Phone,
  visitScreen: ScreenVisitor,
): Promise<void> {
  const visit = waitBeforeVisit(visitScreen);

  async function visitAndReturn(
    buttonName: string | RegExp,
    heading: string,
  ): Promise<void> {
    await phone.tapButton(buttonName);
    await visit(heading, getHeading(phone, heading));
    await phone.tapButton('Back');
  }

  async function visitDialog(buttonName: string): Promise<void> {
    await phone.tapButton(buttonName);
    await visit(`${buttonName} dialog`, phone.getButton('Cancel'));
    await phone.tapButton('Cancel');
  }

  await visit('Bookmarks', phone.getButton(/^Tide times/));
  await visitAndReturn('Add bookmark', 'New bookmark');
  await visitAndReturn(/^Tide times/, 'Edit bookmark');

  await phone.tapButton(/^Sync status/);
  await visit('Account without sign-in', phone.getButton('Create account'));
  await visitAndReturn('Create account', 'Create account');
  await phone.tapButton('Sign in');
  await visit('Sign in', phone.getButton('Forgot password?'));
  await visitAndReturn('Forgot password?', 'Reset password');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await signInOnPhone(phone, await createAccount());
  await phone.tapButton(/^Sync status/);
  await visit('Account', phone.getButton('Sign out'));
  await visitDialog('Sign out');
  await visitAndReturn('Delete account', 'Delete account');
  await phone.tapButton('Back');

  await phone.tapButton('Open menu');
  const historyTab = phone.page.getByRole('tab', { name: 'History' });
  await visit('Drawer', historyTab);
  await phone.tap(historyTab);
  await visit('History', phone.getButton(/^Lighthouse/));
  await visitDialog('Clear all');

  await openSection(phone, 'Settings');
  await visitScreen('Settings');
  await visitAndReturn(/^Search with/, 'Search with');
  await visitAndReturn(/^Import bookmarks/, 'Import bookmarks');
  await visitAndReturn('Privacy', 'Privacy');
}
