// For `module.register`: lets plain Node run db/ and services/, faking the same native edge as Jest does.
const asModule = (source) => `data:text/javascript,${encodeURIComponent(source)}`;

const STAND_INS = {
  './ExpoSQLite': new URL('nativeSqlite.js', import.meta.url).href,
  './SQLiteDevToolsClient': asModule(`
    export function registerDatabaseForDevToolsAsync() {}
    export function unregisterDatabaseForDevToolsAsync() {}`),
  'react-native': asModule(`export const Platform = { OS: 'android' };`),
  'expo-asset': asModule('export const Asset = null;'),
  'expo-constants': asModule('export default {};'),
  'expo-crypto': asModule(`
    import { createHash } from 'node:crypto';
    export { randomUUID } from 'node:crypto';
    export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
    // On the JavaScript thread, as on a phone.
    export const digest = async (algorithm, bytes) => createHash(algorithm).update(bytes).digest();`),
};

// expo-sqlite is published for bundlers: ES modules that are not declared as such, with no file extensions.
const inExpoSqlite = (url) => url?.includes('/node_modules/expo-sqlite/');

export async function resolve(specifier, context, nextResolve) {
  if (Object.hasOwn(STAND_INS, specifier)) return nextResolve(STAND_INS[specifier], context);
  const lacksExtension = inExpoSqlite(context.parentURL) && specifier.startsWith('.');
  const resolved = await nextResolve(lacksExtension ? `${specifier}.js` : specifier, context);
  return inExpoSqlite(resolved.url) ? { ...resolved, format: 'module' } : resolved;
}
