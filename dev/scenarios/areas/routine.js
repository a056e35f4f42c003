import { createRange } from '../../../src/utils/arrays';
import {
  buildRoutineItem,
  buildRoutineTick,
  getRelativeDate,
} from '../records';
import {
  createText,
  DECADE_DAY_COUNT,
  listPastDates,
  padRecords,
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

export const buildLarge = () => {
  const { routineItems, routineTicks } = buildSample();
  const dates = listPastDates(DECADE_DAY_COUNT);
  const removedItems = createRange(9).map(index =>
    buildRoutineItem({ label: `Stretch ${index + 1}`, active: false }),
  );
  return {
    routineItems: [...routineItems, ...removedItems],
    routineTicks: padRecords(routineTicks, 30_000, index =>
      buildRoutineTick({
        itemId: removedItems[Math.floor(index / DECADE_DAY_COUNT)].id,
        date: dates[index % DECADE_DAY_COUNT],
      }),
    ),
  };
};
