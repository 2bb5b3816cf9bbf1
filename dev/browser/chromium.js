import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

const findOnPath = (...names) =>
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

const findChromium = () =>
  findOnPath('chromium', 'chromium-browser') ?? [chromium.executablePath()].find(existsSync);

export function ensureChromium() {
  if (findChromium()) return;
  const canUseApt = process.getuid?.() === 0 && findOnPath('apt-get');
  execSync(canUseApt ? 'apt-get update && apt-get install -y chromium' : 'npx playwright install chromium', {
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
    stdio: 'inherit',
  });
}

export const labelPicture = (name, extension = 'jpg') =>
  path.resolve('dev/fixtures/scan/images', `${name}.${extension}`);

/** Chromium's fake camera ends the stream on an odd width or height. A JPEG's blocks already hold the extra pixel. */
function withEvenSides(jpeg) {
  const frameHeader = jpeg.indexOf('ffc00011', 0, 'hex');
  for (const side of [frameHeader + 5, frameHeader + 7])
    jpeg.writeUInt16BE(2 * Math.ceil(jpeg.readUInt16BE(side) / 2), side);
  return jpeg;
}

function cameraShowing(picture) {
  // One JPEG is a valid motion-JPEG film, but Chromium goes by the extension.
  const film = path.resolve('.cache/camera', `${process.pid}-${picture}.mjpeg`);
  mkdirSync(path.dirname(film), { recursive: true });
  writeFileSync(film, withEvenSides(readFileSync(labelPicture(picture))));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
}

/** `camera` names the picture that the camera sees; with null, the device has no camera. */
export const launchChromium = (camera) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      ...QUIET,
      ...(camera ? cameraShowing(camera) : ['--use-fake-device-for-media-stream=device-count=0']),
    ],
  });
