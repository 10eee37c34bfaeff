import { expect, test } from '../support/fixtures';
import { getInput } from './phoneActions';

test('a corrected address is saved and survives a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButton('Add bookmark');
  await getInput(phone, 'Title').fill('Tide times');
  await getInput(phone, 'Address').fill('ftp://tides.example');
  await phone.tapButton('Save');
  await expect(
    phone.getText('Use an address that starts with http or https.'),
  ).toBeVisible();
  await getInput(phone, 'Address').fill('tides.example');
  await getInput(phone, 'Address').press('Enter');
  await expect(phone.getText('Bookmark saved')).toBeVisible();
  await phone.restart();
  await expect(phone.getButton('Tide times, tides.example')).toBeVisible();
});

test('the focused field stays in view when the keyboard takes its space', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButton('Add bookmark');
  await phone.tap(getInput(phone, 'Address'));
  await phone.page.setViewportSize({ width: 320, height: 280 });
  await expect(getInput(phone, 'Address')).toBeInViewport({ ratio: 1 });
});
