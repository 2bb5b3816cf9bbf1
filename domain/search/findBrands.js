import { isShopWord } from './shopWords.js';
import { meantBy } from './typos.js';

const MAX_BRAND_WORDS = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_RUN_IN_BRAND = 5;
// A brand comes early in a title, and looking for slips is the slow part of reading one.
const WORDS_TRIED_FOR_SLIPS = 3;

const isPlainWord = ({ kind, text }) => kind === 'word' && !isShopWord(text);

/** How many parts, from this one on, spell a brand: "smart gyro", "Red Bull Racing". */
function spelledBrand(parts, start, byBrandName) {
  let spelled = null;
  let name = '';
  for (let count = 1; count <= MAX_BRAND_WORDS && parts[start + count - 1]?.kind === 'word'; count += 1) {
    name += parts[start + count - 1].text;
    if (byBrandName.has(name)) spelled = { name, count };
  }
  return spelled;
}

/** A brand with a slip in it, or with the model run into it: "xiomi", "cecotecy45". */
function hiddenBrand(word, byBrandName) {
  for (let length = word.length - (/\d$/.test(word) ? 1 : 2); length >= SHORTEST_RUN_IN_BRAND; length -= 1) {
    if (byBrandName.has(word.slice(0, length)))
      return { name: word.slice(0, length), rest: word.slice(length) };
  }
  const [name] = meantBy(word, byBrandName, word.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2);
  return name ? { name } : null;
}

function markBrand(parts, part, { name, text = name, rest }) {
  const marked = [{ kind: 'word', text, brand: name }, ...(rest ? [{ kind: 'word', text: rest }] : [])];
  return { parts: parts.flatMap((each) => (each === part ? marked : each)), brandNames: [name] };
}

/**
 * Finds the brands that a query names.
 * @returns {{ parts: object[], brandNames: string[] }} The same parts, with its `brand` on each word of one.
 */
export function findBrands(queryParts, { byBrandName, brandOfRange }) {
  const parts = [...queryParts];
  const brandNames = new Set();
  for (let start = 0; start < parts.length; start += 1) {
    const spelled = spelledBrand(parts, start, byBrandName);
    if (!spelled || parts[start].brand) continue;
    brandNames.add(spelled.name);
    for (let at = start; at < start + spelled.count; at += 1)
      parts[at] = { ...parts[at], brand: spelled.name };
  }
  if (brandNames.size > 0) return { parts, brandNames: [...brandNames] };
  const range = parts.find(({ text }) => brandOfRange.has(text));
  if (range) return markBrand(parts, range, { name: brandOfRange.get(range.text), text: range.text });

  for (const part of parts.filter(isPlainWord).slice(0, WORDS_TRIED_FOR_SLIPS)) {
    const hidden = hiddenBrand(part.text, byBrandName);
    if (hidden) return markBrand(parts, part, hidden);
  }
  return { parts, brandNames: [] };
}
