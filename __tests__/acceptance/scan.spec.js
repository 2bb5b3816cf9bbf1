import { labelPicture } from '../../dev/browser/chromium.js';
import { expect, firstVehicle, SEARCH_FIELD, test } from './fixtures.js';

async function scan(open, camera) {
  const phone = await open({ camera, permissions: ['camera'] });
  await phone.tab('Scan');
  return phone;
}

test('acceptance 4: a scanned label lists its vehicle with score 100, and opens its sheet', async ({
  open,
}) => {
  const phone = await scan(open, 'dev-73-plate');
  await expect(firstVehicle(phone)).toContainText(/Cecotec Y45.*Score 100/);
  await expect(firstVehicle(phone).getByText('A1055', { exact: true }).last()).toHaveCSS(
    'background-color',
    'rgb(253, 230, 138)',
  );
  await expect(phone.page.locator('video')).toHaveCount(0);
  await firstVehicle(phone).click();
  await expect(phone.heading('Y45')).toBeVisible();
});

test('acceptance 5: with the camera denied, Scan explains and offers typing', async ({ open }) => {
  const phone = await open({ permissions: ['geolocation'] });
  await phone.tab('Scan');
  await expect(phone.heading('Camera access is off')).toBeVisible();
  await phone.tap('Open settings');
  await expect(phone.text(/use the icon beside the address/)).toBeVisible();
  await phone.field('Type what the plate says').fill('a 1055');
  await expect(firstVehicle(phone)).toContainText(/Cecotec Y45.*Certified.*Score 100/);
});

test('a paper data sheet is read in the document frame', async ({ open }) => {
  const phone = await scan(open, 'dev-112-data-sheet');
  await phone.page.getByRole('radio', { name: 'Document or label' }).click();
  await expect(firstVehicle(phone)).toContainText(/JEEP.*B1105.*Score 100/);
});

test('a borrowed number is flagged, with the named vehicle beside it', async ({ open }) => {
  const phone = await scan(open, 'dev-32-borrowed-number');
  await expect(phone.text('B1097 does not match the name on the label')).toBeVisible({ timeout: 60_000 });
  await expect(firstVehicle(phone)).toContainText(/SEGWAY.*Listed: check the plate.*Score 100/);
  await expect(phone.row('C1008')).toContainText('NAVEE XT5 Max EU');
});

test('the shutter on an unrelated label leads to Search with the text filled in', async ({ open }) => {
  const phone = await scan(open, 'dev-8-unrelated');
  await phone.tap('Read now');
  await expect(phone.heading('Not found — try search')).toBeVisible();
  await phone.tap('Search the catalog');
  await expect(phone.field(SEARCH_FIELD)).toHaveValue(/TUBELESS|LOAD|INFLATE/i);
});

test("with no camera, a seller's photo is read and matched by name only", async ({ open }) => {
  const phone = await scan(open, null);
  await expect(phone.heading('No camera is available')).toBeVisible();
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Scan a photo')]);
  await chooser.setFiles(labelPicture('dev-356-name-only'));
  await expect(firstVehicle(phone)).toContainText(/SEGWAY 051901E.*check the number on the plate/);
  await expect(phone.text('Certified')).toHaveCount(0);
});

test('a reader that cannot load says so, and works once it can', async ({ open }) => {
  const phone = await open({ permissions: ['camera'] });
  await phone.context.route('**/ocr/eng.*', (route) => route.abort());
  await phone.tab('Scan');
  await expect(phone.heading('The text reader stopped')).toBeVisible();
  await phone.context.unroute('**/ocr/eng.*');
  await phone.tap('Try the camera again');
  await expect(firstVehicle(phone)).toContainText('Cecotec Y45');
});
