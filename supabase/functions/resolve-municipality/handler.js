// Nothing here may log, or put into an error, any part of a request: it holds someone's position.
import { resolvePosition } from './resolver.js';

const MAX_BODY_BYTES = 1024;
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'POST, OPTIONS',
  'Access-Control-Allow-Headers': 'authorization, x-client-info, apikey, content-type',
  Allow: 'POST, OPTIONS',
  'Cache-Control': 'no-store',
};

const refuse = (status, error) => Response.json({ error }, { status, headers: HEADERS });
const isBetween = (value, least, most) => Number.isFinite(value) && value >= least && value <= most;

/** The body's text, or null as soon as it passes the limit. Content-Length may be absent, so bytes are counted. */
async function readSmallBody(request) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of request.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_BODY_BYTES) return null;
    chunks.push(chunk);
  }
  return new Blob(chunks).text();
}

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message quotes the text, so it is dropped.
    return null;
  }
}

function findProblem(position) {
  if (position === null || typeof position !== 'object') return 'The body must be a JSON object.';
  const { latitude, longitude, accuracy } = position;
  if (!isBetween(latitude, -90, 90)) return 'latitude must be a number from -90 to 90.';
  if (!isBetween(longitude, -180, 180)) return 'longitude must be a number from -180 to 180.';
  if (!isBetween(accuracy ?? 0, 0, Infinity)) return 'accuracy must be a number of metres, 0 or more.';
  return null;
}

export async function answerRequest(request, boundaries) {
  if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: HEADERS });
  if (request.method !== 'POST') return refuse(405, 'Send the position by POST.');
  const body = await readSmallBody(request);
  if (body === null) return refuse(413, `The body must be at most ${MAX_BODY_BYTES} bytes.`);
  const position = parseOrNull(body);
  const problem = findProblem(position);
  if (problem) return refuse(400, problem);
  return Response.json(resolvePosition(boundaries, position), { headers: HEADERS });
}
