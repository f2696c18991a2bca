import { getWordStem, splitSearchWords } from './searchWords';

/** The substrings of an indexed text that one query word matches. */
interface SearchTerm {
  wholeWord: string;
  partialWord: string;
  wordEnding: string;
}

/** These match only at the start of a word, so that "ice" does not find rice. */
const SHORT_WORD_PATTERN = /^[a-z]{1,3}$/;

/** Returns the normalized words of text and their stems, with a space on both sides of each. */
export function createIndexText(text: string): string {
  const words = splitSearchWords(text);
  return ` ${[...new Set([...words, ...words.map(getWordStem)])].join(' ')} `;
}

export function createSearchTerms(queryText: string): SearchTerm[] {
  return splitSearchWords(queryText).map(createSearchTerm);
}

export function includesTerms(text: string, terms: SearchTerm[]): boolean {
  return terms.every((term) => text.includes(term.partialWord) || text.includes(term.wordEnding));
}

export function includesWholeWords(text: string, terms: SearchTerm[]): boolean {
  return terms.every((term) => text.includes(term.wholeWord));
}

function createSearchTerm(word: string): SearchTerm {
  const stem = getWordStem(word);
  const boundary = SHORT_WORD_PATTERN.test(word) ? ' ' : '';
  return {
    wholeWord: ` ${stem} `,
    partialWord: `${boundary}${word}`,
    wordEnding: `${boundary}${stem} `,
  };
}
