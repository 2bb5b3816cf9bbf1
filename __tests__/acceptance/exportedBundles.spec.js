import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_BUILD_FOLDER } from '../../dev/expo.js';
import { LOCAL_KEYS } from '../../dev/localKeys.js';
import { expect, test } from './fixtures.js';

function readExport(platform, extension) {
  const folder = path.join(TEST_BUILD_FOLDER, '_expo/static/js', platform);
  const files = readdirSync(folder).filter((file) => extension.test(file));
  return files.map((file) => readFileSync(path.join(folder, file), 'utf8'));
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds no secret and no tooling, and only its own text reader`, () => {
    const code = readExport(platform, /\.(js|hbc)$/).join();
    const holds = (text) => code.includes(text);
    expect(holds(process.env.EXPO_PUBLIC_SUPABASE_KEY)).toBe(true);
    expect(holds(LOCAL_KEYS.EXPO_PUBLIC_CONTENT_PUBLIC_KEYS)).toBe(true);
    const secrets = [process.env.SUPABASE_SECRET_KEY, LOCAL_KEYS.CONTENT_SIGNING_KEY.slice(-64)];
    expect([...secrets, 'SUPABASE_SECRET_KEY', 'CONTENT_SIGNING_KEY'].filter(holds)).toEqual([]);

    const sources = readExport(platform, /\.map$/).flatMap((map) => JSON.parse(map).sources);
    const sourcesLike = (pattern) => sources.filter((source) => pattern.test(source));
    expect(sourcesLike(/^\/screens\//)).not.toEqual([]);
    expect(sourcesLike(/^\/(dev|__tests__|publisher|content|supabase|scripts|plugins)\//)).toEqual([]);
    expect(sourcesLike(/^\/services\/paddle\//).length > 0).toBe(platform === 'web');
    expect(sourcesLike(/ml-kit/).length > 0).toBe(platform !== 'web');
  });
}

// ESLint keeps these out of our own code.
const MISSING_IN_HERMES =
  /(Object|Map)\.groupBy\(|Array\.fromAsync\(|Iterator\.from\(|\.toSorted\(|\.(keys|values|entries)\(\)\s*\.(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)\(/;

for (const platform of ['android', 'ios']) {
  test(`no library in the ${platform} bundle calls what Hermes lacks`, () => {
    const { sources, sourcesContent } = JSON.parse(readExport(platform, /\.map$/)[0]);
    expect(sourcesContent.filter(Boolean).length).toBeGreaterThan(1000);
    expect(sources.filter((_source, at) => MISSING_IN_HERMES.test(sourcesContent[at]))).toEqual([]);
  });
}
