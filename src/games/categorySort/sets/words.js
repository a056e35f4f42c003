/** Tier 4. Each bin lists the words on its cards. */
export const WORD_SETS = [
  {
    bins: {
      Fabrics: 'Chiffon, Corduroy, Denim, Flannel, Linen, Satin, Tweed, Velvet',
      Dances: 'Ballet, Foxtrot, Jitterbug, Polka, Rumba, Samba, Tango, Waltz',
      Herbs: 'Basil, Chives, Dill, Oregano, Parsley, Rosemary, Tarragon, Thyme',
      Gems: 'Amethyst, Diamond, Emerald, Garnet, Opal, Ruby, Sapphire, Topaz',
    },
  },
  {
    bins: {
      Rivers: 'Amazon, Danube, Ganges, Nile, Rhine, Seine, Thames, Volga',
      Cities: 'Cairo, Dublin, London, Madrid, Paris, Rome, Sydney, Tokyo',
      Countries: 'Brazil, Canada, Egypt, Italy, Japan, Norway, Peru, Spain',
      Mountains:
        'Alps, Andes, Everest, Fuji, Himalayas, Matterhorn, Pyrenees, Rockies',
    },
  },
  {
    bins: {
      Trees: 'Birch, Cedar, Elm, Maple, Oak, Redwood, Spruce, Sycamore',
      Flowers:
        'Carnation, Daffodil, Marigold, Orchid, Pansy, Peony, Petunia, Zinnia',
      Birds: 'Falcon, Finch, Heron, Oriole, Pelican, Robin, Sparrow, Wren',
      Fish: 'Cod, Haddock, Halibut, Herring, Salmon, Sardine, Trout, Tuna',
    },
  },
  {
    question: 'Who was this?',
    bins: {
      Composers:
        'Bach, Beethoven, Brahms, Chopin, Handel, Mozart, Verdi, Vivaldi',
      Painters:
        'Degas, Matisse, Monet, Picasso, Rembrandt, Renoir, Van Gogh, Vermeer',
      Novelists:
        'Alcott, Austen, Dickens, Hemingway, Melville, Steinbeck, Tolstoy, Twain',
      Scientists:
        'Curie, Darwin, Einstein, Faraday, Galileo, Newton, Pasteur, Salk',
    },
  },
  {
    bins: {
      Cheeses:
        'Brie, Cheddar, Colby, Feta, Gouda, Parmesan, Provolone, Ricotta',
      Pasta:
        'Lasagna, Linguine, Macaroni, Penne, Ravioli, Rigatoni, Spaghetti, Ziti',
      Breads:
        'Bagel, Baguette, Brioche, Challah, Ciabatta, Pita, Rye, Sourdough',
      Spices:
        'Cardamom, Cloves, Coriander, Cumin, Nutmeg, Paprika, Saffron, Turmeric',
    },
  },
  {
    bins: {
      Dogs: 'Beagle, Collie, Dachshund, Dalmatian, Poodle, Pug, Spaniel, Terrier',
      Horses:
        'Appaloosa, Bronco, Clydesdale, Colt, Mare, Mustang, Palomino, Stallion',
      Cats: 'Calico, Cheetah, Kitten, Lynx, Ocelot, Persian, Siamese, Tabby',
      Cattle:
        'Angus, Guernsey, Heifer, Hereford, Holstein, Jersey, Longhorn, Steer',
    },
  },
  {
    question: 'Which sport is it from?',
    bins: {
      Baseball:
        'Bullpen, Bunt, Catcher, Home run, Inning, Outfield, Shortstop, Strikeout',
      Golf: 'Bogey, Bunker, Caddie, Divot, Fairway, Nine iron, Par, Putter',
      Tennis:
        'Deuce, Forehand, Love-all, Racket, Serve, Set point, Volley, Wimbledon',
      Football:
        'End zone, Field goal, Halfback, Kickoff, Linebacker, Punt, Tackle, Touchdown',
    },
  },
  {
    question: 'What does it measure?',
    bins: {
      Length:
        'Centimeter, Foot, Furlong, Inch, Kilometer, Light-year, Mile, Yard',
      Weight: 'Carat, Gram, Kilogram, Milligram, Pound, Ton',
      Time: 'Century, Decade, Fortnight, Hour, Minute, Month, Second, Week',
      Volume: 'Cup, Gallon, Liter, Pint, Quart, Tablespoon, Teaspoon',
    },
  },
  {
    bins: {
      Planets: 'Earth, Jupiter, Mars, Neptune, Saturn, Uranus, Venus',
      Metals: 'Bronze, Copper, Iron, Nickel, Pewter, Platinum, Tin, Zinc',
      Shapes:
        'Cone, Cube, Cylinder, Hexagon, Octagon, Oval, Pentagon, Triangle',
      'Star signs':
        'Aquarius, Aries, Gemini, Leo, Libra, Pisces, Taurus, Virgo',
    },
  },
  {
    question: 'Where is this country?',
    bins: {
      Europe:
        'Austria, Belgium, France, Greece, Ireland, Poland, Portugal, Sweden',
      Asia: 'Cambodia, China, India, Japan, Mongolia, Nepal, Thailand, Vietnam',
      Africa:
        'Ethiopia, Ghana, Kenya, Morocco, Nigeria, Senegal, Tanzania, Uganda',
      Americas:
        'Argentina, Bolivia, Brazil, Canada, Chile, Mexico, Panama, Peru',
    },
  },
  {
    bins: {
      Hats: 'Beanie, Beret, Bonnet, Bowler, Fedora, Fez, Sombrero, Stetson',
      Shoes:
        'Clog, Espadrille, Loafer, Moccasin, Sandal, Slipper, Sneaker, Wingtip',
      Jackets: 'Anorak, Blazer, Mackinaw, Parka, Slicker, Tuxedo',
      Jewelry:
        'Bangle, Bracelet, Brooch, Cameo, Earring, Locket, Necklace, Pendant',
    },
  },
  {
    bins: {
      Boats: 'Canoe, Catamaran, Dinghy, Ferry, Kayak, Schooner, Skiff, Trawler',
      Cars: 'Coupe, Hatchback, Jeep, Limousine, Minivan, Roadster, Sedan, Taxi',
      Homes:
        'Bungalow, Chalet, Cottage, Duplex, Igloo, Mansion, Penthouse, Villa',
      Furniture:
        'Armoire, Bookcase, Dresser, Futon, Loveseat, Ottoman, Recliner, Sideboard',
    },
  },
  {
    bins: {
      Relatives:
        'Aunt, Cousin, Daughter, Grandson, Nephew, Niece, Sibling, Uncle',
      Trades:
        'Baker, Barber, Butcher, Carpenter, Mason, Plumber, Tailor, Welder',
      Languages:
        'Arabic, Dutch, Hebrew, Hindi, Latin, Mandarin, Spanish, Swahili',
      'Card games':
        'Bridge, Canasta, Cribbage, Euchre, Pinochle, Poker, Rummy, Solitaire',
    },
  },
  {
    bins: {
      Soups: 'Bisque, Borscht, Chowder, Gazpacho, Gumbo, Minestrone',
      Desserts:
        'Brownie, Cobbler, Eclair, Macaroon, Shortcake, Strudel, Sundae, Tiramisu',
      Nuts: 'Almond, Cashew, Filbert, Macadamia, Pecan, Pistachio',
      Drinks:
        'Cider, Espresso, Ginger ale, Iced tea, Lemonade, Root beer, Seltzer',
    },
  },
];
