import { createRange } from '../../utils/arrays';
import { scheduleSteps, STUDY_INDEX } from './schedule';

// Every mix of studied and known records that a game can have.
const SCHEDULES = [2, 3, 4, 5, 6, 7, 8].flatMap(entryCount =>
  createRange(entryCount + 1).map(studyCount => {
    const entries = createRange(entryCount).map(index => ({
      needsStudy: index >= entryCount - studyCount,
    }));
    return { entries, steps: scheduleSteps(entries) };
  }),
);

/** Returns the step indexes and question indexes of each matching entry. */
const listTimelines = needsStudy =>
  SCHEDULES.flatMap(({ entries, steps }) =>
    entries
      .filter(entry => entry.needsStudy === needsStudy)
      .map(entry => {
        const stepIndexes = createRange(steps.length).filter(
          index => steps[index].entry === entry,
        );
        return {
          stepIndexes,
          questionIndexes: stepIndexes
            .map(index => steps[index].questionIndex)
            .join(),
        };
      }),
  );

test('a studied record has its study card, then two or three questions', () => {
  const patterns = listTimelines(true).map(
    timeline => timeline.questionIndexes,
  );

  expect(new Set(patterns)).toEqual(new Set(['-1,0,1', '-1,0,1,2']));
});

test('a known record has one or two questions and no study card', () => {
  const patterns = listTimelines(false).map(
    timeline => timeline.questionIndexes,
  );

  expect(new Set(patterns)).toEqual(new Set(['0', '0,1']));
});

test('the gaps of a studied record start at one turn and grow', () => {
  for (const { stepIndexes } of listTimelines(true)) {
    const gaps = stepIndexes
      .slice(1)
      .map((stepIndex, index) => stepIndex - stepIndexes[index]);

    expect(gaps[0]).toBe(1);
    expect(gaps.filter((gap, index) => gap <= gaps[index - 1])).toEqual([]);
  }
});

test('a game ends on a question', () => {
  expect(
    SCHEDULES.map(({ steps }) => steps.at(-1).questionIndex),
  ).not.toContain(STUDY_INDEX);
});
