import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { madeUpBundle, madeUpInfraction, madeUpRule, madeUpVehicle } from './madeUpContent.js';

const CLI = path.resolve('publisher/cli.js');

export const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');

export const inSpanishToo = (row, ...fields) => ({
  ...row,
  translations: { es: Object.fromEntries(fields.map((field) => [field, 'Texto de prueba'])) },
});

/** A made-up vehicle as an editor writes it, numbered from Q9001. */
export function writtenVehicle(number = 1, changes = {}) {
  const { category, photoUrl, updatedAt, hasLights, hasBell, hasReflectors, ...written } = madeUpVehicle();
  const identity = { id: `q${9000 + number}`, certificateNo: `Q${9000 + number}`, model: `Brisa ${number}` };
  return { ...written, ...identity, figuresSourceRef: 'Made up', figuresTrust: 'manufacturer', ...changes };
}

export const writtenVehicles = (count) =>
  Array.from({ length: count }, (_, index) => writtenVehicle(index + 1));

export const writtenRule = (changes) => inSpanishToo(madeUpRule(changes), 'title', 'body', 'legalRef');

export const writtenNews = (changes) =>
  inSpanishToo({ ...madeUpBundle().news[0], ...changes }, 'title', 'body');

const desks = [];
afterAll(() => desks.forEach((folder) => rmSync(folder, { recursive: true })));

/** An editor's working folder, with a small made-up content/ and no settings but those given. */
export function openDesk(tables = {}, settings = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'rodavia-editor-'));
  desks.push(folder);
  const desk = {
    pathTo: (name) => path.join(folder, name),
    read: (name) => readFileSync(desk.pathTo(name), 'utf8'),
    write(name, body) {
      mkdirSync(path.dirname(desk.pathTo(name)), { recursive: true });
      writeFileSync(desk.pathTo(name), body);
    },
    edit(changes) {
      for (const [table, rows] of Object.entries(changes))
        desk.write(`content/${table}.yaml`, stringify(rows));
    },
    /** Runs the tool, and gives `{ status, stdout, stderr }`. `desk.running` is its process. */
    run: (...words) =>
      new Promise((resolve) => {
        desk.running = execFile(
          process.execPath,
          [CLI, ...words],
          { cwd: folder, env: settings },
          (error, stdout, stderr) =>
            resolve({ status: error ? (error.signal ?? error.code) : 0, stdout, stderr }),
        );
      }),
    async build(...options) {
      expect(await desk.run('build', '--out', 'out', ...options)).toMatchObject({ status: 0 });
      return JSON.parse(desk.read(`out/${JSON.parse(desk.read('out/manifest.json')).url}`));
    },
  };
  desk.edit({
    vehicles: writtenVehicles(3),
    rules: [writtenRule()],
    infractions: [inSpanishToo(madeUpInfraction(), 'title', 'description', 'fineRangeText', 'legalRef')],
    municipalities: [],
    news: [],
    ...tables,
  });
  return desk;
}

export const done = (words) => ({ status: 0, stdout: expect.stringContaining(words) });
export const refused = (words) => ({ status: 1, stderr: expect.stringContaining(words) });
