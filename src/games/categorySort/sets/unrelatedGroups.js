/** Tier 1. Each bin takes a whole picture category. */
export const UNRELATED_GROUP_SETS = [
  { bins: { Fruit: 'fruit', Tools: 'tools' } },
  { bins: { Birds: 'birds', Vehicles: 'vehicles' } },
  { bins: { Clothes: 'clothes', Vegetables: 'vegetables' } },
  { bins: { Music: 'instruments', 'Sea life': 'seaLife' } },
  { bins: { Bakery: 'bakery', Sports: 'sports' } },
  { bins: { Plants: 'plants', Vehicles: 'vehicles' } },
  { bins: { Animals: 'farmAnimals', Office: 'office' } },
  { bins: { Food: 'meals', Sky: 'sky' } },
  { bins: { Wildlife: 'zooAnimals', Household: 'furnishings' } },
  { bins: { Animals: 'forestAnimals', Housewares: 'housewares' } },
  { bins: { Creatures: 'smallAnimals', Music: 'instruments' } },
  { bins: { Plants: 'plants', Clothes: 'clothes' } },
];
