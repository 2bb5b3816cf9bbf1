import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { readUpTo } from './files.js';
import { sha256 } from './release.js';
import { EditorError } from './terminal.js';

const MAX_PHOTO_BYTES = 500_000;
const JPEG_SIGNATURE = 'ffd8ff';

function readPhoto(file, vehicleIds) {
  const refuse = (reason) => {
    throw new EditorError(`${file}: ${reason}`);
  };
  const id = path.basename(file, '.jpg');
  if (!vehicleIds.has(id)) refuse("Name a photo after its vehicle's id, as in a1055.jpg.");
  const body = readUpTo(file, MAX_PHOTO_BYTES);
  if (body.toString('hex', 0, 3) !== JPEG_SIGNATURE) refuse('This is not a JPEG picture.');
  // Named by its content, so that phones can cache it for good.
  return [id, { name: `photos/${id}-${sha256(body).slice(0, 12)}.jpg`, body }];
}

/** The pictures in the content folder's photos/, by vehicle id. */
export function readPhotos(folder, vehicles) {
  const photoFolder = path.join(folder, 'photos');
  const names = existsSync(photoFolder) ? readdirSync(photoFolder) : [];
  const vehicleIds = new Set(vehicles.map(({ id }) => id));
  return new Map(
    names
      .filter((name) => !name.startsWith('.'))
      .map((name) => readPhoto(path.join(photoFolder, name), vehicleIds)),
  );
}
