import { shuffleItems } from '../../utils/random';

/**
 * Returns the answer of `record`, then distractors that cannot be true, up to
 * `choiceCount` in all. Saved answers come before built-in ones.
 */
export const selectChoices = (
  { getAnswer, createCueMatcher, areAnswersSimilar, builtInRecords },
  record,
  { records, savedAnswers, choiceCount, random },
) => {
  const fitsCue = createCueMatcher(record);
  const trueAnswers = new Set(records.filter(fitsCue).map(getAnswer));
  const candidateLists = [
    savedAnswers.filter(answer => !trueAnswers.has(answer)),
    builtInRecords.filter(other => !fitsCue(other)).map(getAnswer),
  ];

  const choices = [getAnswer(record)];
  for (const candidate of candidateLists.flatMap(list =>
    shuffleItems(list, random),
  )) {
    const isSimilar = answer => areAnswersSimilar(answer, candidate);
    if (!choices.some(isSimilar) && ![...trueAnswers].some(isSimilar)) {
      choices.push(candidate);
    }
    if (choices.length === choiceCount) {
      break;
    }
  }
  return choices;
};
