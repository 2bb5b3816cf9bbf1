import { createHash } from 'node:crypto';

import { bundleObjectName, MANIFEST_OBJECT } from '../../../domain/bundle/format.js';
import { signManifest } from '../../../publisher/signing.js';
import { LOCAL_KEYS } from '../../localKeys.js';

const RELEASE_FILES = /\/(manifest|bundle-\d+)\.json/;

const named = (words, nickname) => words.replace('{{nickname}}', nickname);

/** Runs "Update now" against a later copy of the live release, whose vehicles are `change(vehicles)`. */
async function updateCatalog({ phone, words }, versionsAhead, change) {
  await phone.context.route(RELEASE_FILES, async (route) => {
    const url = route.request().url();
    const read = async (name) => (await fetch(new URL(name, url))).json();
    const live = await read(MANIFEST_OBJECT);
    const bundle = await read(bundleObjectName(live.version));
    const version = live.version + versionsAhead;
    const body = JSON.stringify({ ...bundle, version, vehicles: change(bundle.vehicles) });
    const sha256 = createHash('sha256').update(body).digest('hex');
    const manifest = {
      ...live,
      version,
      sha256,
      bytes: Buffer.byteLength(body),
      url: bundleObjectName(version),
    };
    const json = signManifest(manifest, LOCAL_KEYS.CONTENT_SIGNING_KEY);
    await route.fulfill(url.includes(MANIFEST_OBJECT) ? { json } : { body });
  });
  await phone.row(words.titles.DataStatus).click();
  const downloaded = phone.page.waitForResponse(/bundle-\d+/);
  await phone.tap(words.updates.phases.idle);
  await downloaded;
  await phone.context.unroute(RELEASE_FILES);
}

async function adding({ phone, words, stop }) {
  const { saved } = words;
  await phone.row(words.titles.MyVehicles).click();
  await stop('my-vehicles-empty', phone.heading(saved.empty));
  await phone.tap(saved.add);
  await phone.row(saved.chooseModel).click();
  await phone.field(words.search.field).fill('b1090');
  await stop('vehicle-picker', phone.row('B1090'));
  await phone.row('B1090').click();
  await phone.field(saved.fields.manualCertificateNo).fill('a-1055');
  await phone.field(saved.fields.notes).fill('Trastero 14');
  await phone.tap(saved.save);
  await stop('my-vehicle-form', phone.text(saved.errors.nicknameMissing));
  await phone.field(saved.fields.nickname).fill('Rocinante');
  await phone.field(saved.fields.manualCertificateNo).fill('b1090');
  await phone.tap(saved.save);

  await phone.tap(saved.add);
  await phone.field(saved.fields.nickname).fill('El viejo del pueblo, de segunda mano');
  await phone.tap(saved.save);
  await stop('my-vehicles', phone.row('El viejo'));
}

async function savingAScan({ phone, words, stop, back }) {
  await phone.tab(words.tabs.Scan);
  await phone.field(words.review.typedText).fill('Cecotec Y45 25 km/h');
  await phone.row('A1055').first().click();
  await phone.tap(words.vehicle.save);
  await phone.field(words.saved.fields.nickname).fill('Babieca');
  await stop('my-vehicle-scanned', phone.text(words.saved.scan.unconfirmed));
  await phone.tap(words.saved.save);
  await phone.row('Babieca').waitFor();
  await back();
  await back();
}

async function checking({ phone, words, stop }) {
  await phone.tab(words.tabs.Search);
  await stop('search-my-vehicles', phone.row('Rocinante'));
  await phone.row('Rocinante').click();
  await phone.row('Rocinante').click();
  await stop('check-picker', phone.button(words.answer.notListed));
  await phone.field(words.saved.pickerField).fill('babieca');
  await stop('check-picker-nickname', phone.row('Babieca'));
  await phone.row('Babieca').click();
}

async function editingInTwoTabs({ phone, words, stop, back }) {
  const { saved, tabs } = words;
  const edit = async (tab) => {
    await phone.tab(tab);
    await phone.tap(named(saved.edit, 'Babieca'));
  };
  await edit(tabs.More);
  await phone.field(saved.fields.notes).fill('Trastero 2');
  await edit(tabs.Search);
  await phone.field(saved.fields.notes).fill('Trastero 3');
  await back();
  await stop('my-vehicle-discard', phone.button(saved.discard.yes));
  await phone.tap(words.common.cancel);
  await phone.tap(saved.save);
  await phone.row('Trastero 3').waitFor();

  await phone.tab(tabs.More);
  await phone.tap(saved.save);
  await stop('my-vehicle-changed', phone.button(saved.replace.yes));
  await phone.tap(words.common.cancel);

  await edit(tabs.Search);
  await phone.tap(saved.deleteVehicle);
  await stop('my-vehicle-delete', phone.button(saved.delete.yes));
  await phone.tap(saved.delete.yes);
  await phone.button(saved.add).waitFor();
  await back();
  await phone.tab(tabs.More);
  await stop('my-vehicle-deleted-with-edits', phone.button(saved.saveAsNew));
  await phone.field(saved.fields.notes).fill('');
  await stop('my-vehicle-deleted', phone.button(saved.deleted.back));
  await phone.tap(saved.deleted.back);
  await back();
}

async function history({ phone, words, stop, back }) {
  await phone.row(words.titles.CheckHistory).click();
  await stop('history', phone.text(words.history.vehicleRemoved).first());
  await phone.tap(words.history.clear);
  await stop('history-clear', phone.button(words.history.confirmClear.yes));
  await phone.tap(words.history.confirmClear.yes);
  await stop('history-empty', phone.heading(words.history.empty));
  await back();
}

async function afterAnUpdate(leg) {
  const { phone, words, stop, back } = leg;
  const notice = (kind) => phone.text(named(words.catalogChanges[kind].title, 'Rocinante'));
  const isOwned = (vehicle) => vehicle.certificateNo === 'B1090';

  await updateCatalog(leg, 1, (vehicles) =>
    vehicles.map((vehicle) => (isOwned(vehicle) ? { ...vehicle, certificateStatus: 'expired' } : vehicle)),
  );
  await stop('data-status-certificate-ended', notice('certificateEnded'));
  await back();
  await phone.tab(words.tabs.Search);
  await stop('search-certificate-ended', notice('certificateEnded'));

  await phone.tab(words.tabs.More);
  await updateCatalog(leg, 2, (vehicles) => vehicles.filter((vehicle) => !isOwned(vehicle)));
  await back();
  await phone.row(words.titles.MyVehicles).click();
  await stop('my-vehicles-model-removed', notice('removed'));
  await phone.tap(words.common.understood);
  await phone.tap(named(words.saved.edit, 'Rocinante'));
  await stop('my-vehicle-model-removed', phone.text(words.saved.modelRemoved));
  await back();
  await back();

  await updateCatalog(leg, 3, (vehicles) => vehicles);
  await stop('data-status-model-back', notice('listed'));
  await phone.tap(words.common.understood);
  await back();
}

export async function savedVehicles(leg) {
  const { phone, words, stop } = leg;
  // Without the camera, Scan takes a label as typed text.
  await phone.context.clearPermissions();
  await phone.launch();
  await phone.tab(words.tabs.More);
  await stop('more', phone.row(words.titles.MyVehicles));
  for (const part of [adding, savingAScan, checking, editingInTwoTabs, history, afterAnUpdate])
    await part(leg);
}
