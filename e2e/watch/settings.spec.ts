import { expect, test } from '../support/fixtures';

test('every setting survives a restart', async ({ openWatch }) => {
  const watch = await openWatch();
  const getSwitch = (name: string) => watch.page.getByRole('switch', { name });
  const choices = [
    ['Search with', 'Bing'],
    ['Keyboard', 'System'],
    ['Watch face', 'Top favourite'],
    ['Text size', 'Small'],
  ];
  await watch.tapButton('Settings');
  await watch.tap(getSwitch('Save history'));
  for (const [title, choice] of choices) {
    await watch.tapButton(new RegExp(`^${title},`));
    await watch.tap(watch.page.getByRole('radio', { name: choice }));
  }
  await watch.tap(getSwitch('Load images'));
  await expect
    .poll(async () => (await watch.readStorage())['settings/main'])
    .toContain('"imagesEnabled":false');

  await watch.restart();
  await watch.tapButton('Settings');
  await expect(getSwitch('Save history')).not.toBeChecked();
  await expect(getSwitch('Load images')).not.toBeChecked();
  for (const [title, choice] of choices) {
    await expect(watch.getButton(`${title}, ${choice}`)).toBeAttached();
  }
});

test('a provider that needs JavaScript is listed under a warning, and can be chosen', async ({
  openWatch,
}) => {
  const watch = await openWatch();
  await watch.tapButton('Search with DuckDuckGo');
  await watch.page.getByRole('radio', { name: 'Bing' }).tap({ trial: true });
  await watch.rotateCrown(700);
  await expect(watch.getText('May not work')).toBeVisible();
  await watch.tap(watch.page.getByRole('radio', { name: 'Google' }));
  await expect(watch.getButton('Search with Google')).toBeVisible();
});

test('the provider picker opens at the selected provider', async ({
  openWatch,
}) => {
  const watch = await openWatch({ settings: { searchProviderId: 'google' } });
  await watch.tapButton('Search with Google');
  await expect(watch.page.getByRole('radio', { checked: true })).toBeInViewport(
    { ratio: 1 },
  );
});
