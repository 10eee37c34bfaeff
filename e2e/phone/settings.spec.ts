import { expect, test } from '../support/fixtures';
import { openSection } from './phoneActions';

test('the provider picker opens at the selected provider', async ({
  openPhone,
}) => {
  const phone = await openPhone({ settings: { searchProviderId: 'qwant' } });
  await openSection(phone, 'Settings');
  await phone.tapButton(/^Search with/);
  await expect(phone.page.getByRole('radio', { name: 'Qwant' })).toBeInViewport(
    { ratio: 1 },
  );
});
