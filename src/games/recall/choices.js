import { shuffleItems } from '../../utils/random';

/**
 * Returns the answer of `record`, then distractors that cannot be true, up to
 * `choiceCount` in all. Saved answers come before built-in ones.
 */
export const selectChoices = (
  { getAnswer, fitsCue, areAnswersSimilar, builtInRecords },
  record,
  { records, choiceCount, random },
) => {
  const trueAnswers = [
    ...new Set(records.filter(other => fitsCue(record, other)).map(getAnswer)),
  ];
  const choices = [getAnswer(record)];
  const isDistractor = candidate => {
    const isSimilar = answer => areAnswersSimilar(answer, getAnswer(candidate));
    return !(
      fitsCue(record, candidate) ||
      choices.some(isSimilar) ||
      trueAnswers.some(isSimilar)
    );
  };

  for (const candidates of [records, builtInRecords]) {
    for (const candidate of shuffleItems(candidates, random)) {
      if (choices.length === choiceCount) {
        return choices;
      }
      if (isDistractor(candidate)) {
        choices.push(getAnswer(candidate));
      }
    }
  }
  return choices;
};
