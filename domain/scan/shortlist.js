// Counts shared trigrams to choose the few names worth comparing, whatever the size of the catalog.

const TRIGRAM = 3;
const SHORTLIST_LENGTH = 40;
/** A trigram that is present outweighs this many that are missing, as labels shorten names. */
const VOTE_WEIGHT = 4;
const MAX_ORDER = 2 ** 24;

const trigramAt = (shape, at) =>
  (shape.charCodeAt(at) << 14) | (shape.charCodeAt(at + 1) << 7) | shape.charCodeAt(at + 2);
const trigramCount = (phrase) => Math.max(0, phrase.length - TRIGRAM + 1);

/** Files phrases under their trigrams. A phrase's `order` is its place in this list. */
export function buildTrigramTable(phrases) {
  const filed = new Map();
  const votesNeeded = new Uint16Array(phrases.length);
  for (const phrase of phrases) {
    const count = trigramCount(phrase);
    for (let at = 0; at < count; at += 1) {
      const trigram = trigramAt(phrase.shape, at);
      if (!filed.has(trigram)) filed.set(trigram, []);
      filed.get(trigram).push(phrase.order);
    }
    if (phrase.brandOf.length + phrase.modelOf.length === 0) continue;
    // An edit spoils up to three trigrams.
    votesNeeded[phrase.order] = Math.max(1, Math.round(count / TRIGRAM), count - TRIGRAM * phrase.maxEdits);
  }
  const tinyBrands = phrases.filter((phrase) => phrase.brandOf.length > 0 && phrase.length < TRIGRAM);
  return { phrases, filed, votesNeeded, tinyBrands };
}

function promiseOf(phrase, votes) {
  const count = trigramCount(phrase);
  const present = Math.min(count, votes[phrase.order]);
  return VOTE_WEIGHT * present - (count - present);
}

function mostPromising(items, promise) {
  if (items.length <= SHORTLIST_LENGTH) return items;
  const ranks = items.map((item) => item.order - promise(item) * MAX_ORDER);
  const cutOff = new Float64Array(ranks).sort()[SHORTLIST_LENGTH];
  return items.filter((_, at) => ranks[at] < cutOff);
}

/** Each phrase's `votes` in these lines, and the brands and distinctive models that they may hold. */
export function countVotes({ phrases, filed, votesNeeded, tinyBrands }, lines) {
  const votes = new Uint16Array(phrases.length);
  const brands = [...tinyBrands];
  const models = [];
  for (const { shape } of lines) {
    for (let at = 0; at + TRIGRAM <= shape.length; at += 1) {
      const orders = filed.get(trigramAt(shape, at));
      if (!orders) continue;
      for (let next = 0; next < orders.length; next += 1) {
        const order = orders[next];
        if (++votes[order] !== votesNeeded[order]) continue;
        (phrases[order].brandOf.length > 0 ? brands : models).push(phrases[order]);
      }
    }
  }
  return { votes, likelyPhrases: brands.concat(mostPromising(models, (phrase) => promiseOf(phrase, votes))) };
}

/** The entries whose model and version share most with the frames. */
export function shortlistEntries(entries, frames) {
  return mostPromising(entries, ({ models, versions }) => {
    let model = -MAX_ORDER;
    let version = 0;
    // Counted loops: this runs for every vehicle of a large brand, and iterators are slow without a JIT.
    for (let frame = 0; frame < frames.length; frame += 1) {
      const { votes } = frames[frame];
      for (let at = 0; at < models.length; at += 1)
        model = Math.max(model, promiseOf(models[at].whole, votes));
      for (let at = 0; at < versions.length; at += 1)
        version = Math.max(version, promiseOf(versions[at], votes));
    }
    return model + version;
  });
}
