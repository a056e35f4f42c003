import Couch from 'fluentui-emoji/icons/flat/couch-and-lamp.svg';
import Droplet from 'fluentui-emoji/icons/flat/droplet.svg';
import Pill from 'fluentui-emoji/icons/flat/pill.svg';
import PotOfFood from 'fluentui-emoji/icons/flat/pot-of-food.svg';
import RunningShoe from 'fluentui-emoji/icons/flat/running-shoe.svg';
import Star from 'fluentui-emoji/icons/flat/star.svg';

export const ROUTINE_CATEGORY_STYLES = {
  movement: { label: 'Movement', picture: RunningShoe, accent: 'primary' },
  medication: { label: 'Medication', picture: Pill, accent: 'rose' },
  meals: { label: 'Meals', picture: PotOfFood, accent: 'amber' },
  hydration: { label: 'Hydration', picture: Droplet, accent: 'blue' },
  rest: { label: 'Rest', picture: Couch, accent: 'violet' },
  other: { label: 'Other', picture: Star, accent: 'teal' },
};
