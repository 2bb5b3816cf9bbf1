import { objectPath } from '../domain/bundle/objectPath.js';
import { objectUrl } from './bundleStorage.js';

/** A vehicle's `photoUrl` as an address in the configured bucket, or null: no other host is contacted. */
export function photoUri(photoUrl) {
  const path = photoUrl && objectPath(photoUrl);
  return path ? objectUrl(path) : null;
}
