import { translatedText } from './translations.js';

// No user name before the host, which could make a link look like another site's.
const HTTPS_HOST = /^https:\/\/(?:www\.)?([\w.-]+)(?=[/?#]|$)/i;

export const httpsHost = (url) => HTTPS_HOST.exec(url)?.[1] ?? null;

/** A web address is named by the longest `address` that it falls under, or else by its site. Other text stays. */
export function sourceName(reference, sources, language) {
  const host = httpsHost(reference);
  if (!host) return reference;
  const path = `${reference.replace(HTTPS_HOST, '$1')}/`;
  const [source] = sources
    .filter(({ address }) => path.startsWith(`${address}/`))
    .sort((left, right) => right.address.length - left.address.length);
  return source ? translatedText(source, 'name', language) : host;
}
