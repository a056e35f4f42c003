/** Tier 3, and tier 5 if a set has an `alternateSet`. Each bin lists picture names. */
export const PROPERTY_SETS = [
  {
    question: 'Where does it live?',
    bins: {
      Farm: 'Cow, Hen, Pig, Rooster, Sheep',
      Sea: 'Dolphin, Jellyfish, Octopus, Shark, Whale',
      Forest: 'Bear, Beaver, Chipmunk, Deer',
      Desert: 'Cactus, Camel',
    },
    alternateSet: {
      question: 'How many legs?',
      bins: {
        None: 'Dolphin, Shark, Whale',
        Two: 'Hen, Rooster',
        Four: 'Beaver, Camel, Chipmunk, Cow, Deer, Pig, Sheep',
      },
    },
  },
  {
    question: 'Where does it travel?',
    bins: {
      Road: 'Bicycle, Bus, Car, Fire engine, Taxi',
      Rails: 'Subway, Train',
      Water: 'Canoe, Sailboat, Ship',
      Air: 'Airplane, Helicopter, Kite',
    },
    alternateSet: {
      question: 'Does it have a motor?',
      bins: {
        Motor:
          'Airplane, Bus, Car, Fire engine, Helicopter, Subway, Taxi, Train',
        'No motor': 'Bicycle, Canoe, Kite',
      },
    },
  },
  {
    question: 'Where is it worn?',
    bins: {
      Head: 'Cap, Crown, Sun hat, Top hat',
      Neck: 'Medal, Necktie',
      Hands: 'Gloves, Ring',
      Feet: 'Boot, High heel, Ice skate, Dress shoe, Sneaker, Socks',
    },
    alternateSet: {
      question: 'Does it come in pairs?',
      bins: {
        'In pairs':
          'Boot, Gloves, High heel, Ice skate, Dress shoe, Sneaker, Socks',
        'Just one': 'Cap, Crown, Medal, Necktie, Sun hat, Top hat',
      },
    },
  },
  {
    question: 'What color is it?',
    bins: {
      Red: 'Cardinal, Cherries, Fire engine, Ladybug, Strawberry',
      Yellow: 'Banana, Chick, Lemon, Taxi',
      Green: 'Broccoli, Cactus, Lettuce, Peas',
      Gray: 'Elephant, Rhino, Seal, Shark',
    },
    alternateSet: {
      question: 'What kind is it?',
      bins: {
        Fruit: 'Banana, Cherries, Lemon, Strawberry',
        Vegetable: 'Broccoli, Lettuce',
        Animal: 'Cardinal, Chick, Elephant, Rhino, Seal, Shark',
        Vehicle: 'Fire engine, Taxi',
      },
    },
  },
  {
    question: 'What is it made of?',
    bins: {
      Metal: 'Crown, Key, Saxophone, Trumpet, Wrench',
      Wood: 'Log, Violin',
      Cloth: 'Dress, Jeans, Scarf, Socks',
      Paper: 'Books, Envelope, Newspaper',
    },
    alternateSet: {
      question: 'What do you do with it?',
      bins: {
        'Play it': 'Saxophone, Trumpet, Violin',
        'Wear it': 'Crown, Dress, Jeans, Scarf, Socks',
        'Read it': 'Books, Newspaper',
      },
    },
  },
  {
    question: 'Which room is it for?',
    bins: {
      Kitchen: 'Frying pan, Knife, Spoon, Teapot',
      Bathroom: 'Bathtub, Razor, Toothbrush',
      Office: 'Briefcase, Envelope, Folder, Pushpin',
      Garage: 'Bicycle, Car, Ladder, Wrench',
    },
    alternateSet: {
      question: 'Does it fit a drawer?',
      bins: {
        'It fits': 'Envelope, Knife, Pushpin, Razor, Spoon, Toothbrush, Wrench',
        'Too big': 'Bathtub, Bicycle, Car, Ladder',
      },
    },
  },
  {
    question: 'What covers it?',
    bins: {
      Fur: 'Fox, Rabbit, Skunk, Tiger, Wolf',
      Feathers: 'Duck, Flamingo, Owl, Parrot, Penguin',
      Scales: 'Fish, Lizard, Snake',
      Shell: 'Crab, Snail',
    },
    alternateSet: {
      question: 'How many legs?',
      bins: {
        None: 'Fish, Snail, Snake',
        Two: 'Duck, Flamingo, Owl, Parrot, Penguin',
        Four: 'Fox, Lizard, Rabbit, Skunk, Tiger, Wolf',
        'Over four': 'Crab',
      },
    },
  },
  {
    question: 'What is it for?',
    bins: {
      Cutting: 'Axe, Knife, Saw, Scissors',
      Writing: 'Crayon, Pen, Pencil',
      Cleaning: 'Broom, Soap, Sponge, Toothbrush',
      Lighting: 'Candle, Flashlight, Light bulb',
    },
  },
  {
    question: 'Which season is it?',
    bins: {
      Winter: 'Ice skate, Sled, Snowflake',
      Spring: 'Chick, Seedling, Tulip',
      Summer: 'Shorts, Swimsuit, Watermelon',
      Fall: 'Pumpkin, Red leaf',
    },
  },
  {
    question: 'What gives us this?',
    bins: {
      Wheat: 'Baguette, Bread, Spaghetti',
      Milk: 'Butter, Cheese, Ice cream',
      'A tree': 'Apple, Cherries, Lemon, Orange, Pear',
      'A vine': 'Grapes, Pumpkin, Watermelon',
    },
  },
];
