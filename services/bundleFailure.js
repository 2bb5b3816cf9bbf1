// SQLite's words on phones, and the browser's when the site's storage is used up.
const NO_ROOM = /disk is full|quota/i;

export class UpdateError extends Error {
  name = 'UpdateError';

  constructor(code, details) {
    super(`The update failed: ${code}`);
    this.failure = { code, ...details };
  }
}

/** The `{ code, status?, settings? }` that screens explain. Only the database throws errors of its own. */
export function failureOf(error) {
  if (error instanceof UpdateError) return error.failure;
  return { code: NO_ROOM.test(error.message) ? 'storageFull' : 'storage' };
}

/** Whether the connection failed, which says nothing against the content or the server. */
export const isCutOff = ({ code }) => code === 'timeout' || code === 'unreachable';
