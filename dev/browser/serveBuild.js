import { once } from 'node:events';
import http from 'node:http';
import sirv from 'sirv';

import { TEST_BUILD_FOLDER } from '../expo.js';

/** Serves the exported browser build on a free loopback port. */
export async function serveTestBuild() {
  const server = http.createServer(sirv(TEST_BUILD_FOLDER, { maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}
