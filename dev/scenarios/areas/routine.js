import { createRange } from '../../../src/utils/arrays';
import {
  buildRoutineItem,
  buildRoutineTick,
  getRelativeDate,
} from '../records';
import {
  createText,
  listPastDates,
  padRecords,
  scaleCount,
} from './generators';

const ROUTINE = [
  ['Take a short walk', 'movement'],
  ['Eat a good meal', 'meals'],
  ['Drink some water', 'hydration'],
  ['Water the ferns', 'other'],
];

export const buildSample = () => {
  const routineItems = ROUTINE.map(([label, category]) =>
    buildRoutineItem({ label, category, createdDate: getRelativeDate(-29) }),
  );
  const routineTicks = createRange(30).flatMap(age =>
    routineItems
      .slice(0, 1 + (age % 4))
      .map(item =>
        buildRoutineTick({ itemId: item.id, date: getRelativeDate(-age) }),
      ),
  );
  return { routineItems, routineTicks };
};

export const buildLongest = () => ({
  routineItems: [buildRoutineItem({ label: createText(60) })],
});

export const buildHeavyUse = dayCount => {
  const { routineItems, routineTicks } = buildSample();
  const dates = listPastDates(dayCount);
  const removedItems = createRange(9).map(index =>
    buildRoutineItem({ label: `Stretch ${index + 1}`, active: false }),
  );
  return {
    routineItems: [...routineItems, ...removedItems],
    routineTicks: padRecords(
      routineTicks,
      scaleCount(30_000, dayCount),
      index =>
        buildRoutineTick({
          itemId: removedItems[Math.floor(index / dayCount)].id,
          date: dates[index % dayCount],
        }),
    ),
  };
};
