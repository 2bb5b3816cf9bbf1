import { DISCLAIMER, expect, firstVehicle, SEARCH_FIELD, test } from './fixtures.js';

test('the main job on the real content: disclaimer, search, scan, sheet, verdict', async ({ install }) => {
  const phone = await install({ camera: 'dev-73-plate', permissions: ['camera'] });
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
  await expect(phone.heading('Y45')).toBeVisible();
  await expect(phone.text(DISCLAIMER)).toBeVisible();

  await phone.tap('Check this vehicle');
  await expect(phone.heading('Unknown: some data is missing')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Result. Unknown');
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await expect(phone.row('Circulation certificate').first()).toContainText(/Pass.*A1055/);
  await expect(phone.row('at most 25')).toContainText(/Unknown.*no data/);
  for (const section of ['Permitted', 'Prohibited', 'Restrictions', 'Related infractions']) {
    await expect(phone.group(section).getByRole('button').first()).toBeVisible();
  }
});
