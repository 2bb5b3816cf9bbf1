import { readFile } from 'node:fs/promises';

import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent.js';
import { DISCLAIMER, expect, firstVehicle, openFromMore, openSheet, SEARCH_FIELD, test } from './fixtures.js';

const bundleVersion = (phone) => phone.text('Bundle version').locator('..');

test('acceptance 1: a first launch online shows the disclaimer, then has content', async ({ install }) => {
  const phone = await install();
  await phone.launch();
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.tap('I understand');
  await openFromMore(phone, 'Data status');
  await expect(bundleVersion(phone)).toHaveText(/^Bundle version[1-9]\d*$/);
  await phone.tab('Search');
  await phone.field(SEARCH_FIELD).fill('xiaomi');
  await expect(firstVehicle(phone)).toContainText(/xiaomi/i);
});

test('acceptance 2: a first launch offline says that the catalog is missing, until it connects', async ({
  install,
}) => {
  const phone = await install();
  await phone.goOffline();
  await phone.launch();
  await phone.tap('I understand');
  await expect(phone.text('Catalog not yet downloaded — connect to update.')).toBeVisible();
  await expect(phone.text('There is no internet connection.')).toBeVisible();
  await phone.context.setOffline(false);
  await expect(firstVehicle(phone)).toBeVisible();
});

test('acceptance 11: a manifest that answers 500 keeps the old data and shows its date', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle({ publishedAt: '2026-12-01T09:00:00Z' }));
  const phone = await open({ project });
  project.intercept = (_request, response) =>
    response.writeHead(500, { 'access-control-allow-origin': '*' }).end();
  await phone.launch();
  await expect(phone.text('Update failed, showing data from 1 December 2026')).toBeVisible();
  await expect(firstVehicle(phone)).toContainText('Zorzal Brisa 2');
  await openFromMore(phone, 'Data status');
  await expect(phone.text('Update failed, showing data from 1 December 2026')).toBeVisible();
  await expect(phone.text('The server answered with an error (500).')).toBeVisible();
});

test('acceptance 12: offline after an update, Infractions loads from the database', async ({ open }) => {
  const phone = await open();
  await phone.goOffline();
  await phone.launch();
  await phone.tab('Rules');
  await phone.tab('Infractions');
  await phone.field('Search rules and fines').fill('HELMET');
  await phone.row(/^No helmet/).click();
  await expect(phone.text('€200')).toBeVisible();
  await expect(phone.text(DISCLAIMER)).toBeVisible();
});

test('open screens follow an update, and a saved vehicle is unlinked and linked again', async ({
  open,
  project,
}) => {
  const whole = madeUpBundle();
  await project.publish(whole);
  const phone = await open({ project });
  await openSheet(phone, 'Pluma');
  await phone.tap('Save to My vehicles');
  await phone.field('Nickname').fill('Rocinante');
  await phone.tap('Save');
  await expect(phone.row('Rocinante')).toBeVisible();
  await phone.tap('Back');

  await project.publish({ ...whole, version: 2, vehicles: whole.vehicles.slice(0, 2) });
  await openFromMore(phone, 'Data status');
  await phone.tap('Update now');
  await expect(phone.text('1 removed')).toBeVisible();
  await phone.tab('Search');
  await expect(phone.heading('No longer available')).toBeVisible();
  await phone.launch();
  await expect(phone.text('No longer in the catalog: Rocinante')).toBeVisible();

  await project.publish({ ...whole, version: 3 });
  await phone.launch();
  await openFromMore(phone, 'My vehicles');
  await expect(phone.row('Rocinante')).toContainText('Zorzal Pluma');
  await expect(phone.text(/No longer in the catalog/)).toHaveCount(0);
});

test('a photo comes from Storage, and the drawing stays where there is none to load', async ({
  open,
  project,
}) => {
  await project.bucket.upload('photos/brisa.png', await readFile('assets/favicon.png'), {
    contentType: 'image/png',
  });
  const lost = madeUpVehicle({
    id: 'q9002',
    certificateNo: 'Q9002',
    model: 'Pluma',
    photoUrl: 'photos/lost.png',
  });
  await project.publish(madeUpBundle({ vehicles: [madeUpVehicle({ photoUrl: 'photos/brisa.png' }), lost] }));
  const phone = await open({ project });
  await expect(phone.row('Brisa').locator('img[src*="/storage/"][src$="photos/brisa.png"]')).toBeVisible();
  await expect(phone.row('Brisa').locator('img[src*="placeholder"]')).toHaveCount(0);
  await expect(phone.row('Pluma').locator('img[src*="placeholder"]')).toHaveCount(1);

  await phone.field(SEARCH_FIELD).fill('pluma');
  await expect(phone.row('Brisa')).toHaveCount(0);
  await expect(phone.row('Pluma').locator('img[src$="photos/brisa.png"]')).toHaveCount(0);
});
