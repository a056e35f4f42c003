// Each item of a set must fit exactly one of its bins, in everyday speech too.
import { PICTURE_CATEGORIES } from '../../pictureCategories';
import { PROPERTY_SETS } from './properties';
import { RELATED_GROUP_SETS } from './relatedGroups';
import { UNRELATED_GROUP_SETS } from './unrelatedGroups';
import { WORD_SETS } from './words';

const listCategoryItems = key => Object.keys(PICTURE_CATEGORIES[key]);

const splitItems = text => text.split(', ');

const parseSet = (
  { question = 'Where does this go?', bins, alternateSet },
  listItems,
) => ({
  question,
  bins: Object.entries(bins).map(([name, value]) => ({
    name,
    items: listItems(value),
  })),
  alternateSet: alternateSet && parseSet(alternateSet, listItems),
});

const propertySets = PROPERTY_SETS.map(set => parseSet(set, splitItems));

export const WORD_TIER = 4;
export const SWITCHING_TIER = 5;

/**
 * A set is `{ question, bins: [{ name, items }], alternateSet }`. The optional
 * `alternateSet` sorts some of the same items by a second question.
 */
export const SETS_BY_TIER = {
  1: UNRELATED_GROUP_SETS.map(set => parseSet(set, listCategoryItems)),
  2: RELATED_GROUP_SETS.map(set => parseSet(set, splitItems)),
  3: propertySets,
  [WORD_TIER]: WORD_SETS.map(set => parseSet(set, splitItems)),
  [SWITCHING_TIER]: propertySets.filter(set => set.alternateSet),
};
