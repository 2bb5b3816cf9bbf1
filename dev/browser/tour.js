import { readdirSync, readFileSync } from 'node:fs';

import { breakdowns } from './tour/breakdowns.js';
import { camera } from './tour/camera.js';
import { check } from './tour/check.js';
import { firstLaunch } from './tour/firstLaunch.js';
import { more } from './tour/more.js';
import { review } from './tour/review.js';
import { rules } from './tour/rules.js';
import { savedVehicles } from './tour/savedVehicles.js';
import { search } from './tour/search.js';
import { towns } from './tour/towns.js';

const LEGS = [firstLaunch, breakdowns, search, camera, review, check, towns, rules, savedVehicles, more];

export const stringsOf = (language) =>
  Object.assign(
    ...readdirSync(`i18n/${language}`)
      .filter((file) => file.endsWith('.json'))
      .map((file) => JSON.parse(readFileSync(`i18n/${language}/${file}`, 'utf8'))),
  );

/** Walks a fresh install, on the real content, through every screen, and calls `onStop(name)` at each state. */
export async function tour(phone, language, onStop) {
  const words = stringsOf(language);
  const back = () => phone.tap(words.common.back);
  const stop = async (name, landmark) => {
    await landmark.scrollIntoViewIfNeeded();
    await onStop(name);
  };
  for (const leg of LEGS) await leg({ phone, words, stop, back });
}
