import { DISCLAIMER, expect, firstVehicle, SEARCH_FIELD, test } from './fixtures.js';

test('the main job on the real content: disclaimer, search, scan, sheet, verdict', async ({ install }) => {
  const phone = await install({ camera: 'plate', permissions: ['camera'] });
  await phone.launch();
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await phone.tap('I understand');

  await phone.field(SEARCH_FIELD).fill('a1055');
  await expect(firstVehicle(phone)).toContainText('Cecotec Y45');

  await phone.tap('Scan a plate');
  await expect(phone.heading('Review results')).toBeVisible();
  await expect(firstVehicle(phone)).toContainText(/Cecotec Y45.*Score 100/);
  await expect(phone.page.getByRole('alert')).toHaveText('Identified: Cecotec Y45');

  await firstVehicle(phone).click();
  await expect(phone.heading(/Y45/)).toBeVisible();
  await expect(phone.text(DISCLAIMER)).toBeVisible();

  await phone.tap('Check this vehicle');
  await expect(phone.group('Result')).toContainText(
    /Certified scooter.*A1055.*Unknown: some data is missing/,
  );
  await expect(phone.page.getByRole('alert')).toContainText('Certified scooter');
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await expect(phone.row('Circulation certificate').first()).toContainText(/A1055.*Pass/);
  await expect(phone.row('Top speed of 25')).toContainText(/25\skm\/h \(as scanned\).*Pass/);
  for (const section of ['Permitted', 'Prohibited', 'Restrictions', 'Related infractions']) {
    await expect(phone.group(section).getByRole('button').first()).toBeVisible();
  }
});
