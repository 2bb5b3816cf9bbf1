export async function savedVehicles({ phone, words, stop, back }) {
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
