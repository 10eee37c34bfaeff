import { expect, test } from '../support/fixtures';
import { expectRowTitles, getHeading, openSection } from './phoneActions';

test('importing an export on another phone reproduces the list', async ({
  openPhone,
}) => {
  const bookmarks = [
    {
      url: 'https://tides.example/?a=1&b=2',
      title: 'Tides <& "currents">',
      isFavorite: true,
    },
    { url: 'https://recipes.example', title: 'Crème brûlée 🍮' },
    { url: 'https://news.example', title: 'أخبار' },
  ];
  const oldPhone = await openPhone({ bookmarks });
  await openSection(oldPhone, 'Settings');
  const file = await oldPhone.saveFile(oldPhone.getButton(/^Export bookmarks/));

  const newPhone = await openPhone();
  await newPhone.tapButton('Import bookmarks');
  await newPhone.pickFile(newPhone.getButton('Choose file'), file);
  await expect(getHeading(newPhone, '3 bookmarks added')).toBeVisible();
  await newPhone.tapButton('View bookmarks');
  await expectRowTitles(
    newPhone,
    bookmarks.map(({ title }) => title),
  );
});
