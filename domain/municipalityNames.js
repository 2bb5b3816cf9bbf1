import { foldedWords } from '../utils/text.js';

export const ARTICLES = 'el|la|los|las|l|els|les|es|sa|ses|o|a|os|as|illes';
const TRAILING_ARTICLE = new RegExp(`^(.+), (${ARTICLES})(['’]?)$`, 'i');
const LEADING_ARTICLE = new RegExp(`^(?:${ARTICLES}) `);

function leadWithArticle(name) {
  const [, noun, article, apostrophe] = TRAILING_ARTICLE.exec(name) ?? [];
  return noun ? `${article}${apostrophe || ' '}${noun}` : name;
}

export const inReadingOrder = (name) =>
  name.includes(',') ? name.split('/').map(leadWithArticle).join('/') : name;

/** A municipality or province as a heading shows it: `Coruña, A` gives `A Coruña`. */
export function municipalityDisplayName(name) {
  const ordered = inReadingOrder(name);
  return ordered.charAt(0).toUpperCase() + ordered.slice(1);
}

/** The folded ways to write a name: each language's, with and without its article and apostrophes. */
export function nameSpellings(name) {
  const spellings = [];
  for (const half of inReadingOrder(name).split('/')) {
    const spelling = foldedWords(half).join(' ');
    spellings.push(spelling);
    if (LEADING_ARTICLE.test(spelling)) spellings.push(spelling.slice(spelling.indexOf(' ') + 1));
    if (half.includes("'")) spellings.push(foldedWords(half.replaceAll("'", '')).join(' '));
  }
  return spellings;
}

export const shareSpelling = (left, right) =>
  nameSpellings(left).some((spelling) => nameSpellings(right).includes(spelling));

/** The first two digits of an INE code. */
export const provinceCode = (ineCode) => ineCode.slice(0, 2);

/** `Coruña, A` gives `/ a coruna / coruna /`, and other names follow. Keys sort as the names that are shown do. */
export function municipalitySearchKey(name, otherNames) {
  const spellings = otherNames ? [name, ...otherNames].flatMap(nameSpellings) : nameSpellings(name);
  return `/ ${spellings.join(' / ')} /`;
}

export const spellingsInKey = (searchKey) => searchKey.slice(2, -2).split(' / ');

/** What a search key contains when the name equals, starts with, or has a word that starts or ends with some text. */
export const keyFragment = {
  wholeName: (text) => `/ ${text} /`,
  nameStart: (text) => `/ ${text}`,
  wordStart: (text) => ` ${text}`,
  wordEnd: (text) => `${text} `,
};
