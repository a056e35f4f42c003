import { sumBy } from '../../utils/arrays';
import { listEmergencyCardLines } from './searchIndex';
import { createSearchText } from './searchText';
import { findMatchType } from './terms';

// Up to 45 characters that end with a word, or exactly 45 in text without spaces.
const CHUNK = /\S[^]{0,44}(?:\s+|$)|\S{45}/gu;
const EXCERPT_CHUNK_COUNT = 4;
const MATCH_SCORES = { whole: 3, prefix: 2, infix: 1 };

const scoreText = (text, terms) => {
  const searchText = createSearchText(text);
  return sumBy(
    terms,
    term => MATCH_SCORES[findMatchType(term, searchText)] ?? 0,
  );
};

/**
 * Returns a short `text` whole. Of a longer one it returns the best match of
 * `terms` with the text on both sides, or else the start. "…" marks each cut.
 */
export const createExcerpt = (text, terms) => {
  const chunks = text.match(CHUNK) ?? [];
  if (chunks.length <= EXCERPT_CHUNK_COUNT) {
    return text;
  }
  // A match can span two chunks, so each is scored with the next.
  const scores = chunks.map((chunk, index) =>
    scoreText(chunk + (chunks[index + 1] ?? ''), terms),
  );
  const startIndex = Math.max(scores.indexOf(Math.max(...scores)) - 1, 0);
  const endIndex = startIndex + EXCERPT_CHUNK_COUNT;
  const excerpt = chunks.slice(startIndex, endIndex).join('').trim();
  return `${startIndex > 0 ? '… ' : ''}${excerpt}${endIndex < chunks.length ? ' …' : ''}`;
};

/** Returns the fields of the emergency card that match `terms`, or else its allergies. */
export const createEmergencyCardExcerpt = (card, terms, currentDate) => {
  const lines = listEmergencyCardLines(card, currentDate);
  const matchingLines = lines.filter(line => scoreText(line, terms) > 0);
  return (matchingLines.length > 0 ? matchingLines : lines.slice(0, 1))
    .map(line => createExcerpt(line, terms))
    .join('\n');
};
