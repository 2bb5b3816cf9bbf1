import { madeUpBundle } from '../support/madeUpContent.js';
import { expect, firstVehicle, openSheet, SEARCH_FIELD, test } from './fixtures.js';

test('acceptance 3: a certificate number in lowercase puts its vehicle first', async ({ open }) => {
  const phone = await open();
  await phone.field(SEARCH_FIELD).pressSequentially('b1030');
  await expect(firstVehicle(phone)).toContainText('4 Pro (2nd Gen)');
});

test('a model that is not listed has its way forward above the similar ones', async ({ open }) => {
  const phone = await open();
  await phone.tap('Ninebot');
  await phone.field(SEARCH_FIELD).press('End');
  await phone.field(SEARCH_FIELD).pressSequentially('max g3');
  await expect(phone.text('No exact match')).toBeVisible();
  await expect(firstVehicle(phone)).toContainText('Max G30');
  const topOf = async (element) => (await element.boundingBox()).y;
  const heading = await topOf(phone.heading('Similar models'));
  expect(await topOf(phone.button('My scooter is not listed'))).toBeLessThan(heading);
  expect(await topOf(firstVehicle(phone))).toBeGreaterThan(heading);
});

test('the catalog mounts only the rows near the view while it is scrolled', async ({ open }) => {
  const phone = await open();
  await firstVehicle(phone).hover();
  for (let step = 0; step < 40; step++) {
    await phone.page.mouse.wheel(0, 103);
    await phone.page.waitForTimeout(150);
    expect(await phone.page.locator('img').count()).toBeLessThan(40);
  }
  await expect(phone.row('Cecotec Bongo').first()).toBeAttached();
});

test('a query that was used comes back as a recent one after a restart', async ({ open }) => {
  const phone = await open();
  await openSheet(phone, 'KQi Air');
  await phone.tap('Back');
  await phone.tap('Clear text');
  await expect(phone.button('KQi Air')).toBeVisible();
  await phone.launch();
  await phone.tap('KQi Air');
  await expect(firstVehicle(phone)).toContainText('NIU KQi Air');
});

test('Advanced takes a decimal comma, explains a reversed range, and can be cleared', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await phone.tap('Advanced');
  await phone.field('Max speed (km/h): From').fill('25,5');
  await phone.field('Max speed (km/h): To').fill('20');
  await phone.tap('Apply');
  await expect(phone.text(/^“From” is greater than “To”/)).toBeVisible();

  await phone.field('Max speed (km/h): To').fill('');
  await phone.tap('Apply');
  await expect(phone.button('Remove filter: From 25.5 km/h')).toBeVisible();
  await expect(firstVehicle(phone)).toContainText(/Ráfaga 30.*30\skm\/h/);

  await phone.field(SEARCH_FIELD).fill('pluma');
  await expect(phone.heading('No vehicles match')).toBeVisible();
  await phone.tap('Clear filters');
  await expect(phone.field(SEARCH_FIELD)).toBeEmpty();
  await expect(phone.text('3 vehicles')).toBeVisible();
});

test('dragging the Advanced sheet down closes it', async ({ open }) => {
  const phone = await open();
  await phone.tap('Advanced');
  await phone.heading('Advanced').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(150, 500, { steps: 10 });
  await phone.page.mouse.up();
  await expect(phone.button('Apply')).toBeHidden();
});
