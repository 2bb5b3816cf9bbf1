import { constants, gunzipSync, gzipSync } from 'node:zlib';

/**
 * Answers a proxied request as a server with ranges or compression would, which the emulator has not, and
 * stalls after `wireBytes`. Gives the share of the object that the client can have by then.
 */
export async function answerInPart(project, response, { wireBytes, hasRanges, hasGzip }) {
  const { url, headers } = response.req;
  const plain = Buffer.from(await (await fetch(project.emulatorUrl(url))).arrayBuffer());
  const isCompressed = hasGzip && /gzip/.test(headers['accept-encoding']);
  // As HTTP has it, a range counts the bytes after compression.
  const encoded = isCompressed ? gzipSync(plain) : plain;
  const start = hasRanges && headers.range ? Number(/^bytes=(\d+)-$/.exec(headers.range)[1]) : 0;
  if (start >= encoded.length) {
    response.writeHead(416).end();
    return 1;
  }

  response.writeHead(start > 0 ? 206 : 200, {
    'access-control-allow-origin': '*',
    'content-length': encoded.length - start,
    ...(start > 0 && { 'content-range': `bytes ${start}-${encoded.length - 1}/${encoded.length}` }),
    ...(isCompressed && { 'content-encoding': 'gzip' }),
  });
  const end = start + wireBytes;
  if (end >= encoded.length) {
    response.end(encoded.subarray(start));
    return 1;
  }
  response.write(encoded.subarray(start, end));
  const sent = encoded.subarray(0, end);
  const readable = isCompressed ? gunzipSync(sent, { finishFlush: constants.Z_SYNC_FLUSH }) : sent;
  return readable.length / plain.length;
}
