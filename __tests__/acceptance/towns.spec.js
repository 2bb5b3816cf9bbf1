import { expect, SEARCH_FIELD, test } from './fixtures.js';

test('the chosen town outlives a restart, and its status leads to its rules', async ({ open }) => {
  const phone = await open();
  await phone.tab('Check');
  await phone.row('Choose a municipality').click();
  await phone.field('Municipality name').fill('ujena');
  await phone.row('Ugena').click();
  await expect(phone.button('Local rules')).toBeVisible();

  await phone.launch();
  await phone.field(SEARCH_FIELD).fill('A1055');
  await phone.row('A1055').click();
  await phone.tap('Check this vehicle');
  const rules = phone.text('verified on 24 October 2024');
  await expect(rules).not.toBeInViewport();
  await phone.tap('Local rules');
  await expect(rules).toBeInViewport();
});
