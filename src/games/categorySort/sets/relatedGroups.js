/** Tier 2. Each bin lists picture names. */
export const RELATED_GROUP_SETS = [
  {
    bins: {
      Fruit: 'Apple, Banana, Cherries, Grapes, Pear, Pineapple, Strawberry',
      Vegetables: 'Broccoli, Carrot, Lettuce, Onion, Potato',
      Bakery: 'Baguette, Bread, Cookie, Croissant, Cupcake, Doughnut',
    },
  },
  {
    bins: {
      Birds: 'Cardinal, Crow, Eagle, Owl, Parrot',
      Insects: 'Ant, Bee, Butterfly, Ladybug',
      'Sea life': 'Crab, Dolphin, Jellyfish, Octopus, Shark, Whale',
    },
  },
  {
    bins: {
      Headwear: 'Cap, Crown, Sun hat, Top hat',
      Footwear: 'Boot, High heel, Dress shoe, Sneaker',
      Bags: 'Backpack, Briefcase, Handbag, Suitcase',
    },
  },
  {
    bins: {
      Flowers: 'Daisy, Rose, Sunflower, Tulip',
      Trees: 'Oak, Palm, Pine',
      Vegetables: 'Carrot, Corn, Lettuce, Onion, Potato',
    },
  },
  {
    bins: {
      'By water': 'Canoe, Sailboat, Ship',
      'By air': 'Airplane, Helicopter',
      'By land': 'Bicycle, Bus, Car, Fire engine, Subway, Train',
    },
  },
  {
    bins: {
      Strings: 'Banjo, Guitar, Violin',
      Winds: 'Horn, Saxophone, Trumpet',
      Percussion: 'Bell, Conga, Drum',
    },
  },
  {
    bins: {
      'Main dish': 'Hamburger, Hot dog, Pizza, Spaghetti, Stew, Taco',
      Dessert: 'Cake, Cookie, Cupcake, Doughnut, Ice cream',
      Drink: 'Coffee, Juice, Soda, Tea',
    },
  },
  {
    bins: {
      Cooking: 'Frying pan, Spoon, Stew, Teapot',
      Needlework: 'Needle, Thread, Yarn',
      Carpentry: 'Clamp, Hammer, Saw, Screwdriver',
    },
  },
  {
    bins: {
      Mammals: 'Beaver, Dolphin, Elephant, Monkey, Rhino, Seal, Whale',
      Birds: 'Duck, Flamingo, Hen, Penguin, Swan, Turkey',
      Reptiles: 'Lizard, Snake, Turtle',
    },
  },
  {
    bins: {
      Sports: 'Baseball, Bowling, Golf, Ping-pong, Tennis',
      Music: 'Banjo, Drum, Piano, Trumpet, Violin',
      Crafts: 'Crayon, Paints, Thread, Yarn',
    },
  },
];
