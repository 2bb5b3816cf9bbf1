import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { editorClient } from '../../dev/emulator.js';
import { LOCAL_KEYS } from '../../dev/localKeys.js';
import {
  bundleObjectName,
  CONTENT_BUCKET,
  MANIFEST_OBJECT,
  SCHEMA_VERSION,
} from '../../domain/bundle/format.js';
import { signManifest } from '../../publisher/signing.js';

const BUCKET_SEGMENT = new RegExp(`^(/storage/.*?)/${CONTENT_BUCKET}(?=[/?]|$)`);

/**
 * A Supabase project of the test's own: a loopback proxy to the emulator that swaps the content bucket for a
 * new one. Set `project.intercept = (request, response, forward) => …` to inject a fault.
 */
export async function startTestProject() {
  const emulator = JSON.parse(process.env.EMULATOR_SETTINGS);
  const { storage } = editorClient(emulator);
  const bucketName = `test-${randomUUID()}`;
  const unwrap = ({ data, error }) => (error ? Promise.reject(error) : data);
  await storage.createBucket(bucketName, { public: true }).then(unwrap);
  const bucket = storage.from(bucketName);
  const emulatorUrl = (path) =>
    emulator.EXPO_PUBLIC_SUPABASE_URL + path.replace(BUCKET_SEGMENT, `$1/${bucketName}`);

  // No idle connection is closed or reused here, since a busy worker would miss the closing.
  const server = http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const { method, headers } = request;
    const forward = () => {
      const upstream = http.request(emulatorUrl(request.url), { method, headers, agent: false }, (answer) => {
        answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      });
      request.pipe(upstream.on('error', () => response.destroy()));
    };
    project.requests.push({ method, url: request.url });
    if (project.intercept) project.intercept(request, response, forward);
    else forward();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const project = {
    url,
    settings: { ...emulator, EXPO_PUBLIC_SUPABASE_URL: url },
    bucket,
    emulatorUrl,
    requests: [],
    intercept: null,
    put: (name, body) =>
      bucket.upload(name, body, { upsert: true, contentType: 'application/json' }).then(unwrap),
    /** Publishes without validating, so that a test can put anything live. Gives the signed manifest. */
    async publish(bundle, manifestChanges = {}) {
      const { version, publishedAt } = bundle;
      const body = JSON.stringify(bundle);
      const sha256 = createHash('sha256').update(body).digest('hex');
      const name = bundleObjectName(version);
      const bytes = Buffer.byteLength(body);
      const manifest = {
        version,
        publishedAt,
        etag: sha256,
        url: name,
        sha256,
        bytes,
        schemaVersion: SCHEMA_VERSION,
      };
      const signed = signManifest({ ...manifest, ...manifestChanges }, LOCAL_KEYS.CONTENT_SIGNING_KEY);
      // The changes again, as they may remove the signature.
      const live = { ...signed, ...manifestChanges };
      await project.put(name, body);
      await project.put(MANIFEST_OBJECT, JSON.stringify(live));
      return live;
    },
    async stop() {
      server.closeAllConnections();
      server.close();
      await storage.emptyBucket(bucketName);
      await storage.deleteBucket(bucketName);
    },
  };
  return project;
}
