import { expect, SEARCH_FIELD, test } from './fixtures.js';

test('a double tap on "I understand" ends on Search, not on the tab that takes its place', async ({
  install,
}) => {
  const phone = await install();
  await phone.launch();
  const { x, y, width, height } = await phone.button('I understand').boundingBox();
  const tapButton = () => phone.page.touchscreen.tap(x + width / 2, y + height - 8);
  await tapButton();
  await tapButton();
  await expect(phone.field(SEARCH_FIELD)).toBeVisible();
  await expect(phone.page.getByRole('tab', { selected: true })).toHaveAccessibleName('Search');
});
