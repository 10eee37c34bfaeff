import { createAccountOptions } from '../support/deviceStates';
import { expect, test } from '../support/fixtures';
import { openWatchAccount } from '../sync/accountActions';

test('the account and sign-out buttons fit a 192 dp screen without scrolling', async ({
  openWatch,
}) => {
  const watch = await openWatch(createAccountOptions('signedIn'));
  await openWatchAccount(watch);
  await expect(watch.getButton('Sign out')).toBeInViewport({ ratio: 1 });
  await watch.tapButton('Sign out');
  await expect(watch.getButton('Cancel')).toBeInViewport({ ratio: 1 });
});
