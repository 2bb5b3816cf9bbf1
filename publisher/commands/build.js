import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MANIFEST_OBJECT } from '../../domain/bundle/format.js';
import { compileContent } from '../compile.js';
import { describeCounts, packRelease } from '../release.js';
import { readSigner } from '../settings.js';
import { signManifest } from '../signing.js';

// Not the clock, so that the same content always builds the same bytes.
const newestMoment = ({ vehicles, news }) =>
  [...vehicles.map((vehicle) => vehicle.updatedAt), ...news.map((item) => item.publishedAt)].sort().at(-1);

export function build({ content: folder, out, bundleVersion }) {
  const { content, photos } = compileContent(folder);
  const { body, manifest } = packRelease({
    ...content,
    version: bundleVersion,
    publishedAt: newestMoment(content),
  });
  const objects = [
    ...photos,
    { name: manifest.url, body },
    { name: MANIFEST_OBJECT, body: JSON.stringify(signManifest(manifest, readSigner().privateKey)) },
  ];
  for (const object of objects) {
    const file = path.join(out, object.name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, object.body);
  }
  return `Wrote ${MANIFEST_OBJECT} and ${manifest.url} (${manifest.bytes} bytes) to ${out}: ${describeCounts(content)}.`;
}
