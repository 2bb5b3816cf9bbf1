import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { LOCAL_KEYS } from '../../dev/localKeys.js';
import { assess } from '../../domain/answer/assess.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { openDesk } from '../support/editorDesk.js';

/** The validator and the verdict code of release 1.0.0, exactly as phones still run them. */
function unpackReleasedApp() {
  const folder = path.resolve('.cache/releases/1.0.0');
  mkdirSync(folder, { recursive: true });
  execFileSync('tar', ['-xzf', 'dev/fixtures/releases/1.0.0.tar.gz', '-C', folder]);
  const modules = [
    'bundle/format',
    'bundle/objectPath',
    'bundle/schema',
    'bundle/validate',
    'check/checkVehicle',
  ];
  return Object.assign({}, ...modules.map((name) => require(path.join(folder, `domain/${name}.js`))));
}

const released = unpackReleasedApp();
const desk = openDesk({}, LOCAL_KEYS);
let published;

beforeAll(async () => {
  published = await desk.build('--content', path.resolve('content'));
});

describe('release 1.0.0, given what is published today,', () => {
  it('accepts the signed manifest and the bundle', () => {
    const manifestText = desk.read(`out/${released.MANIFEST_OBJECT}`);
    expect(manifestText).toContain('"signature"');
    expect(manifestText.length).toBeLessThan(released.MAX_MANIFEST_BYTES);

    const manifest = v.parse(released.manifestSchema, JSON.parse(manifestText));
    const body = Buffer.from(desk.read(`out/${released.bundlePath(manifest.url)}`));
    expect(manifest).toMatchObject({
      version: published.version,
      schemaVersion: released.SCHEMA_VERSION,
      bytes: body.length,
      sha256: createHash('sha256').update(body).digest('hex'),
    });
    expect(released.validateBundle(published).problems).toEqual([]);
  });

  it("drops no rule's condition", () => {
    const conditionsOf = ({ rules }) => rules.map(({ appliesTo }) => appliesTo ?? null);
    expect(conditionsOf(released.validateBundle(published).bundle)).toMatchObject(conditionsOf(published));
  });

  it.each(['2027-01-21', '2027-01-22', '2027-01-23', '2028-01-01'])(
    "gives this version's verdict on every vehicle on %s",
    (day) => {
      const oldContent = released.validateBundle(published).bundle;
      const content = validateBundle(published).bundle;
      const verdictOf = (id, { state, requirements }) => ({
        id,
        state,
        results: Object.fromEntries(requirements.map(({ rule, result }) => [rule.id, result])),
      });
      for (const vehicle of oldContent.vehicles) {
        const { id } = vehicle;
        const old = released.checkVehicle(vehicle, oldContent, day);
        expect(verdictOf(id, old)).toEqual(verdictOf(id, assess({ vehicleId: id }, content, day)));
        // That version has no answers, so the reason for a failure must be among the rules.
        const reasonCount = vehicle.certificateStatus === 'valid' ? 0 : 1;
        expect([id, old.certificateReasons.length]).toEqual([id, reasonCount]);
      }
    },
  );
});
