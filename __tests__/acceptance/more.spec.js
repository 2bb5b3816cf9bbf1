import { expect, openFromMore, SEARCH_FIELD, test } from './fixtures.js';

test('acceptance 9: a saved vehicle is created, edited and deleted, and its check stays', async ({
  open,
}) => {
  const phone = await open();
  await openFromMore(phone, 'My vehicles');
  await expect(phone.heading('No saved vehicles')).toBeVisible();

  await phone.tap('Add a vehicle');
  await phone.field('Nickname').fill('Commute scooter');
  await phone.row('Choose a model').click();
  await phone.field('Brand, model or certificate').fill('a1055');
  await phone.row('A1055').click();
  await phone.page.getByLabel('Purchase date').fill('2024-03-09');
  await phone.tap('Save');
  await expect(phone.row('Commute scooter')).toHaveCount(1);
  await expect(phone.row('Commute scooter')).toContainText(/Certified model.*Cecotec.*A1055/);

  await phone.tap('Edit Commute scooter');
  await expect(phone.page.getByLabel('Purchase date')).toHaveValue('2024-03-09');
  await phone.field('Notes').fill('New tyres');
  await phone.tap('Save');
  await expect(phone.row('Commute scooter')).toContainText('New tyres');

  await phone.tab('Check');
  await phone.row('Choose a vehicle').click();
  await phone.row('Commute scooter').click();
  await expect(phone.group('Result')).toBeVisible();

  await phone.tab('More');
  await phone.tap('Edit Commute scooter');
  await phone.tap('Delete vehicle');
  await phone.tap('Delete');
  await expect(phone.heading('No saved vehicles')).toBeVisible();
  await phone.tap('Back');
  await phone.row('Check history').click();
  await expect(phone.text('vehicle removed')).toHaveCount(1);
  await expect(phone.text('Commute scooter')).toBeVisible();
});

test('acceptance 10: an empty nickname blocks the save with an inline error', async ({ open }) => {
  const phone = await open();
  await openFromMore(phone, 'My vehicles');
  await phone.tap('Add a vehicle');
  await phone.tap('Save');
  await expect(phone.text('Enter a nickname.')).toBeVisible();
  await expect(phone.field('Nickname')).toBeFocused();
  await phone.tap('Back');
  await expect(phone.heading('No saved vehicles')).toBeVisible();
});

test('the history keeps the result of each model that a saved vehicle has been', async ({ open }) => {
  const phone = await open();
  const link = async (query) => {
    await phone.page.getByRole('button', { name: /^Catalog vehicle/ }).click();
    await phone.field(SEARCH_FIELD).fill(query);
    await phone.row(query).first().click();
    await phone.tap('Save');
    await phone.row('Rocinante').click();
    await expect(phone.group('Result')).toBeVisible();
    await phone.tab('More');
  };
  await openFromMore(phone, 'My vehicles');
  await phone.tap('Add a vehicle');
  await phone.field('Nickname').fill('Rocinante');
  await link('B1087');
  await phone.tap('Edit Rocinante');
  await phone.tap('Clear: Catalog vehicle');
  await link('M365');

  await phone.launch();
  await openFromMore(phone, 'Check history');
  await expect(phone.text('Rocinante').locator('..')).toHaveText([/M365.*Fail/, /B1087.*Pass/]);
});

test('the language follows the device until another is chosen, which then survives a restart', async ({
  install,
}) => {
  const phone = await install({ locale: 'ca-ES' });
  await phone.launch();
  await phone.tap('Lo entiendo');
  await phone.tab('Normas');
  await expect(phone.row('Certificado de circulación')).toBeVisible();
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'es');
  await phone.tab('Más');
  await phone.row('Idioma').click();
  await phone.page.getByRole('radio', { name: 'English' }).click();
  await phone.tab('Rules');
  await expect(phone.row('Circulation certificate')).toBeVisible();
  await phone.tab('Search');
  await phone.field(SEARCH_FIELD).fill('b1090');
  await expect(phone.row('B1090')).toContainText('Certified');

  await phone.launch();
  await phone.tab('Rules');
  await expect(phone.row('Circulation certificate')).toBeVisible();
});

test('a second tab explains that the database is in use, and wipes nothing', async ({ open, appUrl }) => {
  const phone = await open();
  const secondTab = await phone.context.newPage();
  await secondTab.goto(appUrl);
  await expect(secondTab.getByText(/works in one tab at a time/)).toBeVisible();
  await secondTab.close();
  await phone.goOffline();
  await phone.launch();
  await expect(phone.row('Certified').first()).toBeVisible();
});
