export async function camera({ phone, words, stop }) {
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
}
