import { readFileSync } from 'node:fs';

import { labelPicture } from '../../dev/browser/chromium.js';
import { expect, openSheet, SEARCH_FIELD, test } from './fixtures.js';

const firstMatch = (phone) => phone.page.getByTestId(/^match-/).first();

async function scan(open, camera) {
  const phone = await open({ camera, permissions: ['camera'] });
  await phone.tab('Scan');
  return phone;
}

test('acceptance 4: a scanned label lists its vehicle with score 100, and opens its sheet', async ({
  open,
}) => {
  const phone = await scan(open, 'plate');
  await expect(firstMatch(phone)).toContainText(/Cecotec Y45.*Score 100/);
  await expect(firstMatch(phone).getByText('A1055', { exact: true }).last()).toHaveCSS(
    'background-color',
    'rgb(253, 230, 138)',
  );
  await expect(phone.page.locator('video')).toHaveCount(0);
  await firstMatch(phone).click();
  await expect(phone.heading(/Y45/)).toBeVisible();
});

test('acceptance 5: with the camera denied, Scan explains and offers typing', async ({ open }) => {
  const phone = await open({ permissions: ['geolocation'] });
  await phone.tab('Scan');
  await expect(phone.heading('Camera access is off')).toBeVisible();
  await phone.tap('Open settings');
  await expect(phone.text(/use the icon beside the address/)).toBeVisible();
  await phone.field('Type what the plate says').fill('a 1055');
  await expect(firstMatch(phone)).toContainText(/Cecotec Y45.*Certified.*Score 100/);
});

test('a paper data sheet is read in the document frame', async ({ open }) => {
  const phone = await scan(open, 'data-sheet');
  await phone.page.getByRole('radio', { name: 'Document' }).click();
  await expect(firstMatch(phone)).toContainText(/Olsson.*A1047.*Score 100/i);
});

test('a borrowed number is flagged, with the named vehicle beside it', async ({ open }) => {
  const phone = await scan(open, 'borrowed-number');
  await expect(phone.text('B1097 does not match the name on the label')).toBeVisible({ timeout: 60_000 });
  await expect(firstMatch(phone)).toContainText(/Segway.*B1097.*In doubt.*Score 100/i);
  await expect(phone.row('C1008')).toContainText(/Navee XT5 Max/i);
});

test('the shutter on an unrelated label leads to Search with the text filled in', async ({ open }) => {
  const phone = await scan(open, 'unrelated');
  await phone.tap('Read now');
  await expect(phone.heading('Not found — try search')).toBeVisible();
  await phone.tap('Search the catalog');
  await expect(phone.field(SEARCH_FIELD)).toHaveValue(/TUBELESS|LOAD|INFLATE/i);
});

test('with the camera denied, a typed result shows without scrolling on a small phone', async ({ open }) => {
  const phone = await open({ permissions: ['geolocation'], viewport: { width: 375, height: 667 } });
  await phone.tab('Scan');
  await phone.field('Type what the plate says').fill('A1055');
  await expect(firstMatch(phone)).toBeInViewport({ ratio: 1 });
  await expect(phone.heading('Camera access is off')).toBeInViewport({ ratio: 1 });
});

test('the register label is read in its own frame, and Back does not bounce into its review', async ({
  open,
}) => {
  const phone = await scan(open, 'register-label');
  await phone.page.getByRole('radio', { name: 'Label' }).click();
  await expect(firstMatch(phone)).toContainText(/B1170.*Score 100/);
  await expect(phone.heading('Identified by its certificate')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.page.getByRole('alert')).toContainText('Already read');
});

test('"Scan a plate" reads the same plate again, and Check asks for its data sheet in the document frame', async ({
  open,
}) => {
  const phone = await scan(open, 'plate');
  await phone.field('Text read').fill('A1047');
  await phone.tab('Search');
  await phone.tap('Scan a plate');
  await expect(firstMatch(phone)).toContainText('Cecotec Y45');

  await openSheet(phone, 'A1055');
  await phone.tap('Check this vehicle');
  await phone.row('Scan the data sheet').first().click();
  await expect(phone.page.getByRole('radio', { name: 'Document' })).toBeChecked();
});

test("with no camera, a seller's photo is read and matched by name only", async ({ open }) => {
  const phone = await scan(open, null);
  await expect(phone.heading('No camera is available')).toBeVisible();
  await phone.chooseFile('Scan a photo', labelPicture('name-only'));
  await expect(firstMatch(phone)).toContainText(/Ryder.*check the number on the plate/i);
  await expect(phone.text('Certified')).toHaveCount(0);
});

/** Runs in the page: a JPEG of this size with the picture turned in its middle. */
async function drawTurned({ picture, width, height, degrees }) {
  const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${picture}`)).blob());
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

test('photos are read when transparent, upside down, or small and tilted among 24 megapixels', async ({
  open,
}) => {
  const phone = await scan(open, null);
  const picture = readFileSync(labelPicture('plate'), 'base64');
  const turnedPlate = async (scene) => ({
    name: 'plate.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await phone.page.evaluate(drawTurned, { picture, ...scene }), 'base64'),
  });
  for (const [photo, number] of [
    [labelPicture('transparent', 'png'), 'A1039'],
    [await turnedPlate({ width: 1000, height: 600, degrees: 180 }), 'A1055'],
    [await turnedPlate({ width: 6000, height: 4000, degrees: -125 }), 'A1055'],
  ]) {
    await phone.chooseFile('Scan a photo', photo);
    await expect(phone.heading('Identified by its certificate')).toBeVisible();
    await expect(firstMatch(phone)).toContainText(number);
    await phone.tap('Back');
  }
});

for (const file of ['readerWorker.js', 'ocr/paddleocr.js', 'ocr/recognition.onnx']) {
  test(`a reader whose ${file} cannot load says so, and a retry reads the same photo`, async ({
    open,
    appUrl,
  }) => {
    const phone = await scan(open, null);
    const origins = new Set();
    phone.context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await phone.context.route(`**/${file}`, (route) => route.abort());
    await phone.chooseFile('Scan a photo', labelPicture('plate'));
    await expect(phone.heading('The text reader did not load')).toBeVisible();
    await phone.context.unroute(`**/${file}`);
    await phone.tap('Try again');
    await expect(firstMatch(phone)).toContainText('Cecotec Y45');
    expect([...origins]).toEqual([appUrl]);
  });
}
