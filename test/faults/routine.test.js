import {
  addRoutineSuggestion,
  setRoutineTick,
} from '../../src/operations/routine';
import { describeWriteFaults } from './describeWriteFaults';
import { TICKED_ITEM, UNTICKED_ITEM } from './scenario';

describeWriteFaults({
  'adding a suggestion': addRoutineSuggestion({
    label: 'Nap',
    category: 'rest',
  }),
  'ticking an item': setRoutineTick({ itemId: UNTICKED_ITEM.id }, true),
  'unticking an item': setRoutineTick({ itemId: TICKED_ITEM.id }, false),
});
