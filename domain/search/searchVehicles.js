import { oncePer } from '../../utils/oncePer.js';
import { compareKeys, fold } from '../../utils/text.js';

// Letters and digits part ways, so `4Pro` and `4 Pro` give the same tokens. Other symbols stand for themselves.
const TOKEN = /[a-z]+|\d+|[^\s\-–.,:;/()'"’“”]/g;
const MIN_LENGTH_INSIDE_WORD = 3;
const LONGEST_FRAGMENT = 4;

// The official list types a lower-case L for a one, as in `Kl` and `PRO-ll`.
const TYPED_ONES = /(?<=\b[A-Z]|-)l[lI]*\b/g;

const RANK = { certificate: 0, wholeName: 1, wholeWords: 2, wordStarts: 3, anywhere: 4 };

const tokenise = (text) => fold(text).match(TOKEN) ?? [];

const alphabetical = oncePer((vehicles) =>
  vehicles
    .map((vehicle) => ({ vehicle, key: fold(`${vehicle.brand} ${vehicle.model}`) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ vehicle }) => vehicle),
);

function respellings(name) {
  if (name.search(TYPED_ONES) < 0) return [];
  return ['1', 'I'].map((one) => name.replace(TYPED_ONES, (run) => one.repeat(run.length)));
}

function toEntry(vehicle) {
  const { brand, model, version, aliases, certificateNo } = vehicle;
  const [brandTokens, modelTokens] = [tokenise(brand), tokenise(model)];
  const otherNames = [
    version,
    ...aliases.map((alias) => alias.name),
    ...respellings(`${model} ${version ?? ''}`),
  ];
  const otherTokens = tokenise(otherNames.join(' '));
  const tokens = brandTokens.concat(modelTokens, otherTokens);
  const certificate = tokenise(certificateNo ?? '').join('');
  const joinedModel = modelTokens.join('');
  return {
    vehicle,
    certificate,
    joinedModel,
    joinedName: brandTokens.join('') + joinedModel,
    joined: `${tokens.join('')} ${certificate}`,
    spaced: ` ${tokens.join(' ')} `,
  };
}

/** From a fragment of text to the entries that contain it. It starts with all, and grows as fragments are asked for. */
export const searchIndex = oncePer((vehicles) => new Map([['', alphabetical(vehicles).map(toEntry)]]));

function entriesContaining(index, fragment) {
  if (!index.has(fragment)) {
    const wider = entriesContaining(index, fragment.slice(0, -1));
    index.set(
      fragment,
      wider.filter((entry) => entry.joined.includes(fragment)),
    );
  }
  return index.get(fragment);
}

/** A match holds every token, so the rarest token gives all the entries worth ranking. */
const candidatesFor = (index, tokens) =>
  tokens
    .map((token) => entriesContaining(index, token.slice(0, LONGEST_FRAGMENT)))
    .reduce((fewest, entries) => (entries.length < fewest.length ? entries : fewest));

const toTerm = (tokens) => ({
  joined: tokens.join(''),
  start: ` ${tokens.join(' ')}`,
  whole: ` ${tokens.join(' ')} `,
  tokenStarts: tokens.length > 1 ? tokens.map((token) => ` ${token}`) : null,
});

function rankTerm({ spaced, joined, certificate }, term) {
  if (spaced.includes(term.start)) return spaced.includes(term.whole) ? RANK.wholeWords : RANK.wordStarts;
  if (certificate.startsWith(term.joined)) return RANK.anywhere;
  if (term.joined.length < MIN_LENGTH_INSIDE_WORD) return null;
  const isInside = joined.includes(term.joined) || term.tokenStarts?.every((start) => spaced.includes(start));
  return isInside ? RANK.anywhere : null;
}

function rankEntry(entry, terms, joinedQuery) {
  if (entry.certificate === joinedQuery) return RANK.certificate;
  if (entry.joinedModel === joinedQuery || entry.joinedName === joinedQuery) return RANK.wholeName;
  let worst = RANK.wholeWords;
  for (const term of terms) {
    const rank = rankTerm(entry, term);
    // A name may also have been typed with spaces that it does not have.
    if (rank === null) return terms.length > 1 && entry.joined.includes(joinedQuery) ? RANK.anywhere : null;
    if (rank > worst) worst = rank;
  }
  const usesWholeName = worst === RANK.wholeWords && joinedQuery.length === entry.joinedName.length;
  return usesWholeName ? RANK.wholeName : worst;
}

/** The vehicles that match every word of the query, closest first and then alphabetically. */
export function searchVehicles(vehicles, query) {
  const words = query.split(/\s+/).map(tokenise);
  const terms = words.filter((tokens) => tokens.length > 0).map(toTerm);
  if (terms.length === 0) return alphabetical(vehicles);

  const joinedQuery = words.flat().join('');
  const byRank = Object.values(RANK).map(() => []);
  for (const entry of candidatesFor(searchIndex(vehicles), words.flat())) {
    byRank[rankEntry(entry, terms, joinedQuery)]?.push(entry.vehicle);
  }
  return [].concat(...byRank);
}
