import { CONTENT_BUCKET } from './format.js';

const URL_IN_BUCKET = new RegExp(`/storage/v1/object/public/${CONTENT_BUCKET}/([^?#]+)`);
const LAST_SEGMENT = /([^/?#]*)(?:[?#]|$)/;
const ESCAPED_ASCII = /%[2-7][0-9a-f]/gi;
// Characters that Storage takes in a name. Dots alone would climb out of the bucket.
const SEGMENT = /^(?!\.+$)[\w!.*'() &$@=;+,-]+$/;

/** The path inside the content bucket that a path or a Storage URL names, or null. Any host is dropped. */
export function objectPath(reference) {
  const path = URL_IN_BUCKET.exec(reference)?.[1].replace(ESCAPED_ASCII, decodeURIComponent) ?? reference;
  return path.split('/').every((segment) => SEGMENT.test(segment)) ? path : null;
}

/** A manifest's `url` only names the object: of an address elsewhere, the file name counts. */
export const bundlePath = (url) => objectPath(url) ?? objectPath(LAST_SEGMENT.exec(url)[1]);
