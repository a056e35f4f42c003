import { splitIntoWords } from '../../domain/search';
import { shuffleItems } from '../../utils/random';

const MIN_STEM_LENGTH = 3;

/** Matches a plural or a compound: "aid" and "aids", "glasses" and "eyeglasses". */
const isSimilarWord = (first, second) =>
  first === second ||
  (Math.min(first.length, second.length) >= MIN_STEM_LENGTH &&
    (first.includes(second) || second.includes(first)));

const containsWords = (words, searchedWords) =>
  searchedWords.length > 0 &&
  searchedWords.every(searchedWord =>
    words.some(word => isSimilarWord(word, searchedWord)),
  );

/** Tells whether one list has all the words of the other, as "reading glasses" and "glasses". */
export const areWordsSimilar = (first, second) =>
  containsWords(first, second) || containsWords(second, first);

const haveSimilarAnswers = (first, second) =>
  first.answer === second.answer ||
  areWordsSimilar(first.answerWords, second.answerWords);

/**
 * Returns `selectChoices(record)`, which lists the record's answer and then
 * distractors that are not also true, up to `choiceCount` in all.
 */
export const createChoiceSelector = (
  subject,
  { records, choiceCount, random },
) => {
  const { getAnswer, getCue, areCuesSimilar, paddingRecords } = subject;
  const createCandidate = record => {
    const answer = getAnswer(record);
    return { answer, answerWords: splitIntoWords(answer), cue: getCue(record) };
  };
  const savedCandidates = records.map(createCandidate);
  const paddingCandidates = paddingRecords.map(createCandidate);

  return record => {
    const target = createCandidate(record);
    const fitsCue = candidate => areCuesSimilar(target.cue, candidate.cue);
    const candidates = [
      ...shuffleItems(savedCandidates, random),
      ...shuffleItems(paddingCandidates, random),
    ];
    const trueCandidates = candidates.filter(fitsCue);

    const choices = [target];
    const isDistractor = candidate =>
      !fitsCue(candidate) &&
      ![...choices, ...trueCandidates].some(other =>
        haveSimilarAnswers(other, candidate),
      );
    for (const candidate of candidates) {
      if (choices.length < choiceCount && isDistractor(candidate)) {
        choices.push(candidate);
      }
    }
    return choices.map(choice => choice.answer);
  };
};
