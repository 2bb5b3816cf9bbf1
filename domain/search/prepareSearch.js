import { catalogIndex } from './catalogIndex.js';
import { shelfOf } from './shelves.js';

const VEHICLES_PER_SLICE = 100;

/**
 * Does ahead the work that the first keystrokes would do. A search need not wait for it to end.
 * @param {() => Promise<void>} pause Lets the screen respond between slices.
 */
export async function prepareSearch(content, pause) {
  await pause();
  const { vehicles, phrasesAt } = shelfOf(catalogIndex(content).badges);
  for (const position of vehicles.keys()) {
    if (position % VEHICLES_PER_SLICE === 0) await pause();
    phrasesAt(position);
  }
}
