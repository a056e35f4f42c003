import { sumBy } from '../../utils/arrays';
import { correctSpelling } from './correctSpelling';
import { parseQuery } from './parseQuery';
import { STOP_WORDS } from './queryWords';
import { rankMatches } from './rankMatches';
import { findMatchType, isShortText } from './terms';

const NAME_SCORES = { whole: 12, prefix: 10, infix: 6 };
const BODY_SCORES = { whole: 8, prefix: 4, infix: 2 };
const KEYWORD_SCORES = { whole: 8, prefix: 4 };

const mayMatch = (entry, term) =>
  term.spellings.some(spelling => entry.joinedText.includes(spelling));

const scoreName = (entry, term) =>
  NAME_SCORES[findMatchType(term, entry.nameText)] ??
  // The start of a joined spelling: "checkb" for "Check book".
  (entry.joinedText.startsWith(term.text) ? NAME_SCORES.prefix : 0);

const scoreUserText = (entry, term) =>
  scoreName(entry, term) ||
  (BODY_SCORES[findMatchType(term, entry.bodyText)] ?? 0);

const scoreKeywords = (entry, term) => {
  const matchType = findMatchType(term, entry.keywordText);
  return matchType === 'prefix' && isShortText(term.text)
    ? 0
    : (KEYWORD_SCORES[matchType] ?? 0);
};

const scoreTerm = (entry, term) =>
  mayMatch(entry, term)
    ? Math.max(scoreUserText(entry, term), scoreKeywords(entry, term))
    : 0;

const scoreEveryTerm = (entry, terms) => {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(entry, term);
    if (score === 0) {
      return 0;
    }
    totalScore += score;
  }
  return totalScore;
};

/** Counts only the user's own words: a type, a date or a number alone is no answer. */
const scoreSomeTerms = (entry, terms) =>
  sumBy(terms, term => {
    const isWord = !isShortText(term.text) && !/\d/.test(term.text);
    const score =
      isWord && mayMatch(entry, term) ? scoreUserText(entry, term) : 0;
    return score >= BODY_SCORES.whole ? score : 0;
  });

const scoreNameStart = (entry, [term]) =>
  entry.nameText.startsWith(` ${term.text}`) ? scoreName(entry, term) : 0;

const findMatches = (entries, terms, scoreEntry) =>
  entries
    .map((entry, index) => ({ entry, index, score: scoreEntry(entry, terms) }))
    .filter(({ score }) => score > 0);

/** Returns the first of the attempts, from strict to lenient, that has a match. */
const findBestAttempt = (
  { entries, listWords },
  { terms, hasOnlyStopWords },
) => {
  const runAttempt = (status, attemptTerms, scoreEntry) => {
    const matches = findMatches(entries, attemptTerms, scoreEntry);
    return matches.length > 0 ? { status, terms: attemptTerms, matches } : null;
  };
  const incompleteAttempt = { status: 'incomplete', terms, matches: [] };

  if (terms.length === 0) {
    return incompleteAttempt;
  }
  if (hasOnlyStopWords) {
    return runAttempt('exact', terms, scoreNameStart) ?? incompleteAttempt;
  }
  const exactAttempt = runAttempt('exact', terms, scoreEveryTerm);
  if (exactAttempt) {
    return exactAttempt;
  }
  // A half-typed "where" is neither a misspelling nor a failed search.
  if (
    terms.every(term => STOP_WORDS.some(word => word.startsWith(term.text)))
  ) {
    return incompleteAttempt;
  }
  // A word that occurs in any record is never corrected: drug names differ by few letters.
  const correctedTerms = terms.map(term =>
    entries.some(entry => scoreTerm(entry, term) > 0)
      ? term
      : correctSpelling(term, listWords),
  );
  return (
    runAttempt('similar', correctedTerms, scoreEveryTerm) ??
    runAttempt('partial', terms, scoreSomeTerms) ??
    runAttempt('similar', correctedTerms, scoreSomeTerms) ?? {
      status: 'none',
      terms,
      matches: [],
    }
  );
};

/**
 * Returns the `matches` of `query`, each with its `table` and `record`, best
 * first, and the `terms` that found them. `status` is:
 * - 'exact' if they match every term, or 'partial' if they match only some.
 * - 'similar' if they match after a spelling correction.
 * - 'incomplete' if the query has no word to search for yet, or else 'none'.
 */
export const searchRecords = (searchIndex, query, currentDateTime) => {
  const parsedQuery = parseQuery(query, searchIndex.listWords);
  const { status, terms, matches } = findBestAttempt(searchIndex, parsedQuery);
  return {
    status,
    terms,
    matches: rankMatches(matches, parsedQuery.preferredTables, currentDateTime),
  };
};
