import { program } from 'commander';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { packBoundaries } from './boundaries/pack.js';
import { PACKED_BOUNDARIES_FILE } from './boundaries/packedFile.js';
import { readTopology } from './boundaries/source.js';

const FUNCTION_LIMIT_MEGABYTES = 20;

function writePack(file) {
  const boundaries = packBoundaries(readTopology(file));
  const json = JSON.stringify(boundaries);
  const megabytes = Buffer.byteLength(json) / 1e6;
  const size = `${megabytes.toFixed(1)} MB`;
  if (megabytes >= FUNCTION_LIMIT_MEGABYTES) {
    throw new Error(
      `The pack takes ${size} and a function may take ${FUNCTION_LIMIT_MEGABYTES}. Simplify the boundaries to about 20 m.`,
    );
  }
  writeFileSync(path.join(import.meta.dirname, '..', PACKED_BOUNDARIES_FILE), json);
  console.log(`Wrote ${PACKED_BOUNDARIES_FILE}: ${size}, with a margin of ${boundaries.marginMetres} m.`);
}

program
  .name('npm run boundaries --')
  .description('Pack municipal boundaries into the resolve-municipality function.')
  .argument('[file]', 'municipal limits in TopoJSON (default: the es-atlas package)')
  .action(writePack)
  .parseAsync()
  .catch((error) => program.error(error.message));
