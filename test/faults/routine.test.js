import {
  addRoutineSuggestion,
  setRoutineTick,
} from '../../src/operations/routine';
import { describeWriteFaults } from './describeWriteFaults';
import { TICKED_ITEM, UNTICKED_ITEM } from './scenario';

const date = '2027-01-08';

describeWriteFaults({
  'adding a suggestion': addRoutineSuggestion({
    label: 'Nap',
    category: 'rest',
  }),
  'ticking an item': setRoutineTick({ itemId: UNTICKED_ITEM.id, date }, true),
  'unticking an item': setRoutineTick({ itemId: TICKED_ITEM.id, date }, false),
});
