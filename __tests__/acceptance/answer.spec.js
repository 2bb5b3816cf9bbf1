import { readFile } from 'node:fs/promises';

import { builtContent } from '../support/builtContent.js';
import { madeUpBundle, madeUpRule } from '../support/madeUpContent.js';
import { check, expect, openSheet, SEARCH_FIELD, test } from './fixtures.js';

const BEFORE_THE_DEADLINE = '2027-01-08T12:00:00Z';

// The legal day is never before the publication, so tests of an earlier day publish the real content as of then.
const realContent = (edits) => ({ ...builtContent(edits), publishedAt: '2027-01-07T09:00:00Z' });

async function openBeforeTheDeadline(open, project) {
  await project.publish(realContent());
  const phone = await open({ project });
  await phone.page.clock.setFixedTime(BEFORE_THE_DEADLINE);
  return phone;
}

async function shared(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share summary')]);
  return readFile(await download.path(), 'utf8');
}

const choose = (phone, question, option) =>
  phone.page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: option, exact: true })
    .click();

test('a scooter that is not listed gets its answer from a few questions, with nothing saved', async ({
  open,
  project,
}) => {
  const phone = await openBeforeTheDeadline(open, project);
  await phone.field(SEARCH_FIELD).fill('zzzzzz');
  await phone.tap('My scooter is not listed');
  await choose(phone, 'Does it have a certificate number?', 'No');
  await phone.field('Top speed (km/h)').fill('25');
  await phone.field('Weight (kg)').fill('27,5');
  await phone.tap('See the answer');

  await expect(phone.group('Answer')).toContainText(
    /until 21 January.*If it was on sale before 22 January 2024/,
  );
  await expect(phone.group('What to do')).toContainText(/Motor insurance.*without the battery/);
  await expect(phone.group('Your options')).toContainText('Have a laboratory certify it');
  await expect(phone.row('Riding without a certificate')).toContainText('23 January 2027');

  await phone.tap('No');
  await expect(phone.heading('It may not be ridden on public roads')).toBeVisible();
  await expect(phone.row('Riding without a certificate')).toContainText('Applies today');
  await expect(phone.group('What to do')).toHaveCount(0);

  await phone.tab('More');
  await phone.row('My vehicles').click();
  await expect(phone.heading('No saved vehicles')).toBeVisible();
});

test('a scanned data sheet settles the figures that the catalog lacks', async ({ open, project }) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project, camera: null });
  const rows = {
    Marca: 'Zorzal',
    Modelo: 'Pluma',
    'Número de certificación': 'Q9003',
    'Masa en orden de marcha del vehículo': '14,2',
    'Masa de la batería': '2,1',
    'Velocidad máxima (km/h)': '25',
  };
  const paper = await phone.context.newPage();
  await paper.setContent(`<table style="font: 30px sans-serif; border-spacing: 40px 18px; padding: 30px; background: white">
    <caption>FICHA DE CARACTERÍSTICAS TÉCNICAS VMP</caption>
    ${Object.entries(rows)
      .map(([caption, value]) => `<tr><td>${caption}<td>${value}`)
      .join('')}</table>`);
  const buffer = await paper.locator('table').screenshot();
  await paper.close();

  await check(phone, 'Pluma');
  await expect(phone.text('Unknown: some data is missing')).toBeVisible();
  await phone.row('Scan the data sheet').click();
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Scan a photo')]);
  await chooser.setFiles({ name: 'sheet.png', mimeType: 'image/png', buffer });
  await phone.tap('Use these figures in Check');

  await expect(phone.text('Pass: the model meets the requirements tested')).toBeVisible();
  await expect(phone.group('Technical requirements')).toContainText(/Mass\s14\.2\skg \(as scanned\)/);
});

test('with no camera, a figure typed from the data sheet reaches the check', async ({ open, project }) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project, camera: null });
  await check(phone, 'Pluma');
  await phone.row('Scan the data sheet').click();
  await phone.field('Type what the data sheet says').fill('Masa 14.2 kg Potencia nominal 350 W');
  await expect(phone.text(/Not found/)).toHaveCount(0);
  await phone.tap('Use these figures in Check');
  await expect(phone.text('Pass: the model meets the requirements tested')).toBeVisible();
});

test('in Spanish the answer, the technical state and the town fit on the first screen', async ({
  install,
  project,
}) => {
  await project.publish(realContent());
  const phone = await install({ project, locale: 'es-ES' });
  await phone.launch();
  await phone.page.getByRole('button').last().click();
  const search = phone.page.getByRole('textbox').and(phone.reachable);
  await expect(search).toBeVisible();
  await phone.page.clock.setFixedTime(BEFORE_THE_DEADLINE);
  await phone.tab('Comprobar');
  await phone.row('Elige un municipio').click();
  await phone.page.getByRole('dialog').getByText('Barcelona').first().click();

  for (const vehicle of ['B1030', 'M365', 'Max G30', 'King GTR']) {
    await phone.tab('Buscar');
    await search.fill(vehicle);
    await phone.row(vehicle).first().click();
    await phone.tap('Comprobar este vehículo');
    for (const part of [phone.group('Resultado'), phone.button('Normas locales')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await phone.tab('Buscar');
    await phone.tap('Atrás');
  }
});

test('every reply fits a narrow phone', async ({ open, project }) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project, viewport: { width: 320, height: 693 } });
  await check(phone, 'Pluma');
  await expect(phone.button('No number')).toBeInViewport({ ratio: 1 });
  await phone.tap('No number');
  await expect(phone.heading('It has no certificate')).toBeVisible();
});

test('publishing one changed line of content moves the deadline', async ({ open, project }) => {
  const phone = await openBeforeTheDeadline(open, project);
  await phone.page.clock.setFixedTime('2027-02-01T12:00:00Z');
  await check(phone, 'M365');
  await expect(phone.heading('It may not be ridden on public roads')).toBeVisible();

  const extended = realContent({
    'limits.yaml': (text) => text.replace('day: 2027-01-22', 'day: 2027-07-22'),
  });
  const { news, ...undated } = extended;
  expect(
    JSON.stringify(undated).match(/.{40}(2027-01-2\d|2[123] January 2027|2[123] de enero de 2027)/g),
  ).toBeNull();
  await project.publish({ ...extended, version: 2 });
  await phone.launch();

  await expect(phone.text('22 July 2027')).toBeVisible();
  await check(phone, 'M365');
  await expect(phone.heading('It may be ridden until 21 July')).toBeVisible();
  await expect(phone.row('Riding without a certificate')).toContainText('23 July 2027');
});

test('a shared sheet leads with the answer, and carries its source, its age and the disclaimer', async ({
  open,
  project,
}) => {
  await project.publish(madeUpBundle());
  const phone = await open({ project });
  await phone.goOffline();
  await phone.page.clock.setFixedTime(Date.now() + 90 * 86_400_000);
  await openSheet(phone, 'Pluma');
  await expect(phone.text('Data from 1 December 2026')).toBeVisible();
  const summary = await shared(phone);
  expect(summary).toMatch(/^Zorzal Pluma\n\nCertified model\n.*if its plate says Q9003/);
  expect(summary).toContain('Data from 1 December 2026');
  expect(summary).toContain('Mass: no data');
  expect(summary).toContain('Source: Made up for tests (verified on 22 September 2026)');
  expect(summary).toContain('informational support only');
});

test('a 70 km/h machine is only "not a VMP" on its sheet, its check and its summary', async ({ open }) => {
  const SUGGESTS_A_WAY = /laboratory|single unit|may be certified|tamper|€200/i;
  const phone = await open();
  await openSheet(phone, 'Segway GT2');
  await expect(phone.heading('Not a VMP, as reported')).toBeVisible();
  const summary = await shared(phone);
  expect(summary).toContain('Not a VMP');
  expect(summary).not.toMatch(SUGGESTS_A_WAY);
  await phone.tap('Check this vehicle');
  await expect(phone.group('Related infractions').getByRole('button')).toHaveCount(1);
  await expect(phone.text(SUGGESTS_A_WAY)).toHaveCount(0);
});

test('five thousand rules give a verdict and a short page', async ({ open, project }) => {
  const rules = Array.from({ length: 5000 }, (_, n) => madeUpRule({ id: `power-${n}`, field: 'powerW' }));
  await project.publish(madeUpBundle({ rules: [madeUpRule(), ...rules] }));
  const phone = await open({ project });
  await check(phone, 'Brisa');
  await expect(phone.group('Result')).toContainText(/5000\sfail/);
  const rows = phone.group('Technical requirements').getByText('Top speed');
  await expect(rows).toHaveCount(12);
  await phone.tap('Show more of the 5,002');
  await expect(rows).toHaveCount(52);
});

// Each moment is half an hour into that day in Madrid, and still the day before on the phone.
for (const [day, moment, reason] of [
  [21, '2027-01-20T23:30:00Z', /It may be ridden until 21 January/],
  [22, '2027-01-21T23:30:00Z', /sources differ on whether today is the last day/i],
  [23, '2027-01-22T23:30:00Z', /It may not be ridden on public roads/],
]) {
  test(`an uncertified scooter fails with the reason for ${day} January 2027`, async ({ open, project }) => {
    await project.publish(realContent());
    const phone = await open({ project, timezoneId: 'Atlantic/Canary' });
    await phone.page.clock.setFixedTime(moment);
    await check(phone, 'M365');
    await expect(phone.group('Result')).toContainText('Fail: it does not pass this check');
    await expect(phone.group('Result')).toContainText(reason);
  });
}

test('a double tap answers one question, and the technical state leads to its requirements', async ({
  open,
  project,
}) => {
  const phone = await openBeforeTheDeadline(open, project);
  await check(phone, 'Max G30');
  await phone.button('No').dblclick({ delay: 40 });
  await expect(phone.text('Was it on sale before 22 January 2024?')).toBeVisible();
  await phone.row('Technical state').click();
  await expect(phone.heading('Technical requirements')).toBeInViewport();
});
