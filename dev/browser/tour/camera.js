import { labelPicture } from '../chromium.js';

const MODEL_FILE = '**/ocr/recognition.onnx';
const BROKEN_PHOTO = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };

/** Runs in the page: the next look for a camera finds none. */
function hideCameraOnce() {
  navigator.mediaDevices.enumerateDevices = async () => {
    delete navigator.mediaDevices.enumerateDevices;
    return [];
  };
}

/** Ends with the camera on the sample plate, so that its review is about to open. */
export async function camera({ phone, words: { tabs, scan, guide, common }, stop }) {
  const state = (name) => phone.heading(scan.states[name].title);
  const progress = phone.page.getByRole('progressbar', { name: scan.hints.loadingReader });
  const holdBackReader = () =>
    new Promise((resolve) => phone.context.route(MODEL_FILE, resolve, { times: 1 }));

  await phone.tab(tabs.Scan);
  await stop('scan-not-asked', state('undetermined'));
  await phone.tap(scan.allowCamera);
  await phone.tap(scan.openSettings);
  await stop('scan-denied', phone.text(scan.settingsByHand));
  await phone.page.evaluate(hideCameraOnce);
  await phone.tap(scan.retryCamera);
  await stop('scan-no-camera', state('noCamera'));

  const firstDownload = holdBackReader();
  await phone.chooseFile(scan.pickPhoto, labelPicture('plate'));
  await stop('scan-photo-loading', progress);
  await (await firstDownload).abort();
  await stop('scan-reader-not-loaded', state('readerNotLoaded'));

  // The viewfinder stays up for as long as the reader is held back.
  const secondDownload = holdBackReader();
  await phone.tab(tabs.Search);
  await phone.context.grantPermissions(['camera']);
  await phone.tab(tabs.Scan);
  await stop('scan-viewfinder', progress);
  for (const shape of ['registerLabel', 'document']) {
    await phone.text(scan.shapes[shape]).click();
    await stop(`scan-${shape}`, progress);
  }
  await phone.tap(guide.title);
  await stop('scan-guide', phone.text(guide.plateTitle));
  await phone.tap(common.close);

  await phone.chooseFile(scan.pickPhoto, BROKEN_PHOTO);
  await (await secondDownload).continue();
  await stop('scan-photo-failed', state('photoFailed'));
  await phone.tap(scan.retryCamera);
}
