import { readFileSync } from 'node:fs';

const PLACES = {
  approximate: { latitude: 41.3717, longitude: 2.125, accuracy: 1500 },
  atSea: { latitude: 39, longitude: 6, accuracy: 20 },
};

const stringsOf = (language) => JSON.parse(readFileSync(`i18n/${language}.json`, 'utf8'));

async function firstLaunch({ phone, words, stop }) {
  const refuse = (route) => route.abort();
  await phone.context.route('**/manifest.json*', refuse);
  await phone.launch();
  await stop('welcome', phone.heading(words.welcome.title));
  await phone.tap(words.welcome.acknowledge);
  await stop('no-catalog', phone.heading(words.updates.noCatalog));
  await phone.context.unroute('**/manifest.json*', refuse);
  await phone.launch();
}

async function searchAndSheet({ phone, words, stop, back }) {
  const query = phone.field(words.search.field);
  await stop('search', phone.row('B1090'));
  await query.fill('zzzz');
  await stop('search-no-match', phone.heading(words.search.noMatch));
  await phone.tap(words.search.clearFilters);
  await phone.tap(words.filters.title);
  await phone.field(`${words.filters.massKg}: ${words.filters.min}`).fill('20,5');
  await phone.field(`${words.filters.massKg}: ${words.filters.max}`).fill('10');
  await phone.page.getByRole('checkbox').first().click();
  await phone.tap(words.filters.apply);
  await stop('advanced', phone.text(words.filters.errors.reversedRange));
  await phone.tap(words.common.close);
  await query.fill('4pro xiaomi');
  await stop('search-results', phone.row('B1030'));
  await phone.row('B1030').click();
  await stop('sheet', phone.button(words.vehicle.check));
  await stop('sheet-end', phone.text(words.vehicle.source));
  await back();
  await phone.tap(words.common.clearText);
  await stop('search-recent', phone.button('4pro xiaomi'));
}

async function scanning({ phone, words, stop, back }) {
  await phone.tab(words.tabs.Scan);
  await stop('scan-not-asked', phone.button(words.scan.allowCamera));
  await phone.tap(words.scan.allowCamera);
  await phone.tap(words.scan.openSettings);
  await stop('scan-denied', phone.text(words.scan.settingsByHand));
  await phone.context.grantPermissions(['camera']);
  // The viewfinder stays up for as long as the reader's language file is held back.
  const languageFile = new Promise((resolve) => phone.context.route('**/ocr/eng.*', resolve));
  await phone.tap(words.scan.retryCamera);
  await stop('scan-viewfinder', phone.text(words.scan.hints.aim));
  await phone.text(words.scan.shapes.document).click();
  await stop('scan-document', phone.text(words.scan.hints.aim));
  await phone.tap(words.guide.title);
  await stop('scan-guide', phone.text(words.guide.plateTitle));
  await phone.tap(words.common.close);
  await (await languageFile).continue();
  await stop('scan-review', phone.heading(words.review.identified));
  const text = phone.field(words.review.scannedText);
  await text.fill('Titular: Nuria Quesada');
  await stop('scan-not-found', phone.heading(words.review.notFound));
  await text.fill('NAVEE XT5 Max EU\nNº de certificado: B1097');
  await stop('scan-disagrees', phone.text(words.review.notices.numberDisagrees.text));
  await phone.row('SEGWAY').click();
  await stop('sheet-warning', phone.text(words.warnings.numberDisagrees.title));
  await phone.tap(words.vehicle.save);
  await stop('sheet-confirm', phone.button(words.vehicle.confirm.number.yes));
  await phone.tap(words.common.cancel);
  await back();
}

async function checking({ phone, words, stop }) {
  const { sections } = words.check;
  const pickVehicle = async (current, query) => {
    await phone.row(current).first().click();
    await phone.field(words.search.field).fill(query);
    await phone.page.getByRole('dialog').getByText(query).first().click();
  };
  const locate = async (place) => {
    await phone.context.setGeolocation(PLACES[place]);
    await phone.tap(words.place.useLocation);
  };
  await phone.tab(words.tabs.Check);
  await phone.tap(words.place.useLocation);
  await stop('check-empty', phone.text(words.place.outcomes.denied));
  await phone.tap(words.place.chooseByHand);
  await phone.field(words.place.field).fill('barce');
  await stop('municipality-picker', phone.text(words.place.hasLocalRules));
  await phone.text(words.place.hasLocalRules).click();
  await pickVehicle(words.check.chooseVehicle, 'B1087');
  await stop('check-pass', phone.heading(words.check.verdicts.pass));
  for (const section of ['requirements', 'unseen', 'infractions', 'municipal']) {
    await stop(`check-${section}`, phone.group(sections[section]));
  }
  await pickVehicle('ADASMART Tank', 'Max G30');
  await stop('check-unlisted', phone.heading(words.check.verdicts.fail));
  await pickVehicle('Max G30', 'Wolf King GTR');
  await stop('check-not-a-vmp', phone.heading(words.check.verdicts.fail));
  await phone.context.grantPermissions(['geolocation']);
  await locate('approximate');
  await stop('check-confirm-place', phone.text(words.place.outcomes.choose));
  await locate('atSea');
  await stop('check-unverified', phone.text(words.place.unverified));
}

async function rules({ phone, words, stop, back }) {
  await phone.tab(words.tabs.Rules);
  for (const [segment, sample] of Object.entries({
    regulations: '25 km/h',
    conditions: /152\.1/,
    infractions: '200',
  })) {
    await phone.tab(words.law.segments[segment]);
    await stop(segment, phone.row(sample).first());
    await phone.row(sample).first().click();
    await stop(`${segment}-detail`, phone.button(words.common.back));
    await back();
  }
  await phone.field(words.law.field).fill('zzzz');
  await stop('rules-no-match', phone.heading(words.law.noMatch));
}

async function savedVehicles({ phone, words, stop, back }) {
  await phone.tab(words.tabs.More);
  await stop('more', phone.row(words.titles.MyVehicles));
  await phone.row(words.titles.MyVehicles).click();
  await stop('my-vehicles-empty', phone.heading(words.saved.empty));
  await phone.tap(words.saved.add);
  await phone.row(words.saved.chooseModel).click();
  await stop('vehicle-picker', phone.row('B1090'));
  await phone.row('B1090').click();
  await phone.field(words.saved.fields.manualCertificateNo).fill('a-1055');
  await phone.field(words.saved.fields.notes).fill('Trastero 14');
  await phone.tap(words.saved.save);
  await stop('my-vehicle-form', phone.text(words.saved.errors.nicknameMissing));
  await phone.field(words.saved.fields.nickname).fill('Rocinante');
  await phone.tap(words.saved.save);
  await stop('my-vehicles', phone.row('Rocinante'));
  await phone.row('Rocinante').click();
  await phone.tap(words.saved.deleteVehicle);
  await stop('my-vehicle-delete', phone.button(words.saved.delete.yes));
  await phone.tap(words.common.cancel);
  await back();
  await back();
}

async function more({ phone, words, stop, back }) {
  const visit = async (screen, name, landmark) => {
    await phone.row(words.titles[screen]).click();
    await stop(name, landmark.first());
  };
  await visit('CheckHistory', 'history', phone.text(words.check.results.fail));
  await back();
  await visit('News', 'news', phone.row('2026'));
  await phone.row('2026').first().click();
  await stop('news-item', phone.heading(words.titles.NewsItem));
  await back();
  await back();
  await visit('Language', 'language', phone.text('English'));
  await back();
  await visit('About', 'about', phone.text(words.about.independence));
  await back();
  await visit('DataStatus', 'data-status', phone.text(words.updates.version));
  await phone.goOffline();
  await phone.tap(words.updates.phases.idle);
  const failure = phone.page.getByText(words.updates.failed.split('{{')[0]).and(phone.reachable);
  await stop('data-status-failed', failure);
  await phone.tab(words.tabs.Search);
  await stop('search-update-failed', failure);
}

/** Walks a fresh install, on the real content, through every screen, and calls `onStop(name)` at each state. */
export async function tour(phone, language, onStop) {
  const words = stringsOf(language);
  const back = () => phone.tap(words.common.back);
  const stop = async (name, landmark) => {
    await landmark.scrollIntoViewIfNeeded();
    await onStop(name);
  };
  for (const leg of [firstLaunch, searchAndSheet, scanning, checking, rules, savedVehicles, more])
    await leg({ phone, words, stop, back });
}
